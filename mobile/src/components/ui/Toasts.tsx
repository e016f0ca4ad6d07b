import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadow, size, space } from '@/design/tokens';
import type { ToastContent } from '@/platform/toast';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { useToastFloor } from './toastFloor';

const ICONS = {
  good: 'checkmark-circle',
  missing: 'alert-circle',
  primary: 'information-circle',
} as const;

function ToastCard({ title, message, tone = 'good', action }: ToastContent): ReactElement {
  return (
    <Card role="alert" gap="sm" align="center" style={styles.card}>
      <Icon name={title ? 'notifications' : ICONS[tone]} colour={tone} />
      <Column fill style={{ paddingVertical: space.md }}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'label'}>{message}</Text>
      </Column>
      {action && (
        <Button
          small
          look="quiet"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const config: ToastConfig = {
  kapitaso: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const floor = Math.max(bottom, useToastFloor());
  return (
    <View style={[styles.layer, { marginBottom: floor }]}>
      <Toast config={config} position="bottom" bottomOffset={space.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests below the screen. Unclipped, it lets a browser scroll the whole app up.
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    width: '92%',
    minHeight: size.button,
    paddingLeft: space.md,
    paddingRight: space.sm,
    boxShadow: shadow.floating,
  },
});
