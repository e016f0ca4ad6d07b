import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration, type PictureName } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/design/tokens';

interface SignInIntroProps {
  picture: PictureName;
  title: string;
  body: string;
  email?: string;
}

export function SignInIntro({ picture, title, body, email }: SignInIntroProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column gap="xs">
      <Illustration name={picture} width={height < size.shortScreen ? 150 : 230} />
      <Text role="heading" variant="heading" centred style={{ marginTop: space.xs }}>
        {title}
      </Text>
      <Text colour="muted" centred>
        {body}
      </Text>
      {email ? (
        <Text variant="button" colour="primary" centred>
          {email}
        </Text>
      ) : null}
    </Column>
  );
}
