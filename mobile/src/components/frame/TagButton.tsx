import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { corner, shadow } from '@/design/tokens';

/** With less room than this, the whole label would hide the foot of the first card. */
const ROOM_FOR_LABEL = 375;

const openTagForm = (): void => router.navigate('/tag');

export function TagButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const label = t('tagging.title');
  if (width / fontScale >= ROOM_FOR_LABEL)
    return (
      <Button look="accent" icon="camera" label={label} onPress={openTagForm} style={styles.wide} />
    );
  return (
    <Touchable aria-label={label} onPress={openTagForm} style={styles.round}>
      <Icon name="camera" colour="onAccent" />
      <Text variant="badge" colour="onAccent" maxFontSizeMultiplier={1.3}>
        {t('tagging.brief')}
      </Text>
    </Touchable>
  );
}

const floating = { borderRadius: corner.pill, boxShadow: shadow.floating };

const useStyles = themedStyles((colours) => ({
  wide: { ...floating, minHeight: 54, paddingHorizontal: 20 },
  round: {
    ...floating,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
  },
}));
