import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { useUnreadCount } from '@/hooks/alerts/useInbox';

const MOST_COUNTED = 9;

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        look="tinted"
        icon={unread > 0 ? 'notifications' : 'notifications-outline'}
        label={unread > 0 ? t('alerts.bellUnread', { unread }) : t('alerts.title')}
        onPress={() => router.navigate('/inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" colour="onFill" allowFontScaling={false} centred>
            {unread > MOST_COUNTED ? `${MOST_COUNTED}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.missing,
    pointerEvents: 'none',
  },
}));
