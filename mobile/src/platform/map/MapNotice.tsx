import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { themedStyles } from '@/design/theme';
import { corner, size, space, textStyles } from '@/design/tokens';

import { useMapColours } from './useMapColours';

interface Props {
  message: string;
  onRetry?: () => void;
}

/** Holds the map's place, in the colour of its land, while there is no map to show. */
export function MapNotice({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.ground, { backgroundColor: useMapColours().land }]}
    >
      <Text role="status" style={styles.message}>
        {message}
      </Text>
      {onRetry && (
        <Pressable
          role="button"
          onPress={onRetry}
          style={({ pressed }) => [styles.retry, pressed && styles.pressed]}
        >
          <Text style={styles.retryLabel}>{t('common.retry')}</Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  message: { ...textStyles.body, color: colours.muted, textAlign: 'center' },
  retry: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  pressed: { backgroundColor: colours.primarySoft },
  retryLabel: { ...textStyles.strong, color: colours.primary },
}));
