import type { Account } from '@kapitaso/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';
import { useIsSignedIn } from '@/stores/session';

export function IdentityCard({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const signedIn = useIsSignedIn();
  const initial = account?.displayName?.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <Card gap="md" pad="lg">
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          {initial ? (
            <Text variant="title" colour="onFill" allowFontScaling={false}>
              {initial}
            </Text>
          ) : (
            <Icon name="person" size={28} colour="onFill" />
          )}
        </View>
        <Column fill gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {account?.displayName ?? t('account.neighbour')}
          </Text>
          <Text colour="muted">{signedIn ? account?.email : t('account.anonymous')}</Text>
          {account?.role === 'moderator' && (
            <Row>
              <Pill tone="good" icon="shield-checkmark" label={t('account.moderator')} />
            </Row>
          )}
        </Column>
      </Row>
      {!signedIn && (
        <>
          <Text>{t('signIn.reasons.general.body')}</Text>
          <Button label={t('signIn.title')} onPress={() => router.navigate('/sign-in')} />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colours.primary,
  },
}));
