import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/design/theme';
import { size, space, tones, type Tone } from '@/design/tokens';
import { useIsOnline } from '@/stores/connection';
import { useStorageTrouble } from '@/stores/deviceStore';
import { useOutboxStore } from '@/stores/outbox';

interface StripProps {
  icon: IconName;
  tone: Tone;
  text: string;
  action?: { icon: IconName; onPress: () => void };
}

function Strip({ icon, tone, text, action }: StripProps): ReactElement {
  const { ink, tint } = tones[tone];
  const strip = (
    <Row
      aria-live="polite"
      style={{
        minHeight: action && size.touch,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        backgroundColor: usePalette()[tint],
      }}
    >
      <Icon name={icon} size={18} colour={ink} />
      <Text variant="badge" colour={ink} fill>
        {text}
      </Text>
      {action && <Icon name={action.icon} size={size.smallIcon} colour={ink} />}
    </Row>
  );
  return action ? <Touchable onPress={action.onPress}>{strip}</Touchable> : strip;
}

/** Says when the device is offline, or holds something that the server does not have yet. */
export function SignalStrip(): ReactElement | null {
  const { t } = useTranslation();
  const online = useIsOnline();
  const storage = useStorageTrouble();
  const { items, refused } = useOutboxStore();
  const action: StripProps['action'] =
    usePathname() === '/outbox'
      ? undefined
      : { icon: 'chevron-forward', onPress: () => router.navigate('/outbox') };
  const count = items.length;
  const stuck = refused.length + items.filter(({ objection }) => objection?.photo).length;

  if (storage.unwritable.length > 0)
    return <Strip icon="warning" tone="missing" text={t('common.storage.unwritable')} />;
  if (storage.unreadable) {
    const onPress = (): void => useStorageTrouble.setState({ unreadable: false });
    return (
      <Strip
        icon="warning"
        tone="missing"
        text={t('common.storage.unreadable')}
        action={{ icon: 'close', onPress }}
      />
    );
  }
  if (stuck > 0 && action)
    return (
      <Strip
        icon="alert-circle"
        tone="missing"
        text={t('outbox.attention', { count: stuck })}
        action={action}
      />
    );
  if (!online && count === 0)
    return <Strip icon="cloud-offline" tone="accent" text={t('common.offlineStrip')} />;
  if (!online)
    return (
      <Strip
        icon="cloud-offline"
        tone="accent"
        text={t('outbox.offlineWaiting', { count })}
        action={action}
      />
    );
  // A post that goes straight through shows nothing, so the screen does not jump.
  if (action && items.some(({ failures }) => failures > 0))
    return (
      <Strip icon="time" tone="primary" text={t('outbox.waiting', { count })} action={action} />
    );
  return null;
}
