import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { space } from '@/design/tokens';

import { Button, type ButtonProps } from './Button';
import { Illustration, type PictureName } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

const WIDEST_PICTURE = 240;

interface EmptyStateProps {
  picture: PictureName;
  title: string;
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ picture, title, body, action }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm" pad="lg" align="center" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Illustration name={picture} width={Math.min(WIDEST_PICTURE, height * 0.28)} />
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      <Text colour="muted" centred style={{ maxWidth: 340 }}>
        {body}
      </Text>
      {action && (
        <Button {...action} style={{ marginTop: space.sm, minWidth: 180, paddingHorizontal: 20 }} />
      )}
    </Column>
  );
}
