import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface TickRowProps {
  title: string;
  subtitle: string;
  ticked: boolean;
  onPress: () => void;
}

export function TickRow({ title, subtitle, ticked, onPress }: TickRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onPress}>
      <Row gap="md" pad="md">
        <Icon
          name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
          colour={ticked ? 'good' : 'outline'}
          size={28}
        />
        <Column fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
