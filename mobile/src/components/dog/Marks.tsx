import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** What tells this dog from others of the same coat. */
export function Marks({ marks }: { marks: string | null }): ReactElement | null {
  if (!marks) return null;
  return (
    <Row align="flex-start">
      <Icon name="finger-print" size={20} colour="primary" />
      <Text selectable fill>
        {marks}
      </Text>
    </Row>
  );
}
