import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxBell } from '@/components/inbox/InboxBell';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToastsAbove } from '@/components/ui/toastFloor';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import { useIsSignedIn } from '@/stores/session';

import { SignalStrip } from './SignalStrip';
import { useDockHeight } from './TabDock';
import { TagButton } from './TagButton';
import { TopBand } from './TopBar';
import { usePageTitle } from './usePageTitle';

interface TabScreenProps {
  title: string;
  withTagButton?: boolean;
  children: ReactNode;
}

export function TabScreen({ title, withTagButton, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signedIn = useIsSignedIn();
  const keepToastsAbove = useToastsAbove(useDockHeight() + (withTagButton ? space.lg : 0));
  usePageTitle(title);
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
      <View onLayout={keepToastsAbove} style={styles.floating}>
        {withTagButton && <TagButton />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
}));
