import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';

import { Ornament } from './Ornament';

/** One part of a memorial, under a sprig of sampaguita. */
export function Passage({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column style={{ paddingTop: space.xl }}>
      <Ornament name="sprig" />
      <Text
        role="heading"
        variant="heading"
        colour="primary"
        centred
        style={{ padding: space.lg, paddingTop: space.sm }}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}
