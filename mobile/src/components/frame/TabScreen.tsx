import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxBell } from '@/components/inbox/InboxBell';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, shadow, space } from '@/design/tokens';
import { useIsSignedIn } from '@/stores/session';

import { SignalStrip } from './SignalStrip';
import { TopBand } from './TopBar';

interface TabScreenProps {
  title: string;
  withTagButton?: boolean;
  children: ReactNode;
}

export function TabScreen({ title, withTagButton, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signedIn = useIsSignedIn();
  return (
    <View style={styles.page}>
      <TopBand>
        <Row fill style={{ paddingLeft: space.xs }}>
          <Logo />
          <Text role="heading" variant="heading" colour="primary" numberOfLines={1}>
            {title}
          </Text>
        </Row>
        <InboxBell />
        <IconButton
          icon={signedIn ? 'person' : 'person-outline'}
          look="tinted"
          label={t('account.title')}
          onPress={() => router.navigate('/account')}
        />
      </TopBand>
      <SignalStrip />
      <View style={styles.page}>{children}</View>
      {withTagButton && (
        <Button
          look="accent"
          icon="camera"
          label={t('tagging.title')}
          onPress={() => router.navigate('/tag')}
          style={styles.tag}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  tag: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 54,
    paddingHorizontal: 20,
    borderRadius: corner.pill,
    boxShadow: shadow.floating,
  },
}));
