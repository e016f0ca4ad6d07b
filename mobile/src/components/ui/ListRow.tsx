import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/design/theme';
import { space, type Tone } from '@/design/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  tone,
  onPress,
  trailing,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" pad="md">
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text variant="strong" colour={tone === 'missing' ? 'missing' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} colour="muted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

/** Rows in one card, with a line between each and the next. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const line = { height: 1, marginHorizontal: space.md, backgroundColor: usePalette().border };
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={line} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
