import type { ReactElement, ReactNode } from 'react';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/design/tokens';

export function ListHeading({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row style={{ minHeight: size.touch, paddingLeft: space.lg, paddingRight: space.xs }}>
      <Text role="heading" variant="subheading" fill>
        {title}
      </Text>
      {action}
    </Row>
  );
}
