import type { ReactElement } from 'react';

import { space, tones, type Tone } from '@/design/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface Stat {
  icon: IconName;
  value: string;
  label: string;
  tone?: Tone;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row align="stretch">
      {stats.map(({ icon, value, label, tone = 'primary' }) => (
        <Card
          key={label}
          fill
          accessible
          align="center"
          style={{ gap: 2, paddingVertical: space.md, paddingHorizontal: space.xs }}
        >
          <Icon name={icon} size={20} colour={tones[tone].ink} />
          <Text variant="subheading" centred>
            {value}
          </Text>
          <Text variant="caption" colour="muted" centred>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
