import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';

import { Marks } from '@/components/dog/Marks';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function PetDescription({ pet }: { pet: Pick<Dog, 'description' | 'marks'> }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="prose" selectable>
        {pet.description}
      </Text>
      <Marks marks={pet.marks} />
    </Column>
  );
}
