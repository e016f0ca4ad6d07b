import type { ReactElement } from 'react';

import { size, type ColourName } from '@/design/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  text: string;
  /** Setting a colour also makes it bold. */
  colour?: ColourName;
  lines?: number;
}

/** A small line such as a place or a time, behind its icon. */
export function Fact({ icon, text, colour, lines }: FactProps): ReactElement {
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <Icon name={icon} size={size.smallIcon} colour={colour ?? 'muted'} />
      <Text variant={colour ? 'badge' : 'caption'} colour={colour ?? 'muted'} numberOfLines={lines}>
        {text}
      </Text>
    </Row>
  );
}
