import type { ReactElement } from 'react';

import { space } from '@/design/tokens';

import { Button, type ButtonProps } from './Button';
import { Illustration, type PictureName } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  picture: PictureName;
  title: string;
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ picture, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" pad="xl" align="center" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Illustration name={picture} />
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      <Text colour="muted" centred>
        {body}
      </Text>
      {action && (
        <Button {...action} style={{ marginTop: space.sm, paddingHorizontal: space.xl }} />
      )}
    </Column>
  );
}
