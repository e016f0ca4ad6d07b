import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { brand } from '@/design/tokens';

const KEYS = [
  { status: 'active', emblem: 'paw' },
  { status: 'missing', emblem: 'alert' },
] as const;

const SIDE = 14;

/** The two pins in miniature: a drop and a warning sign, each a square stood on its corner. */
export function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap aria-hidden gap="md" style={{ rowGap: 0 }}>
      {KEYS.map(({ status, emblem }) => (
        <Row key={status} style={{ gap: 6 }}>
          <View style={styles.pin}>
            <View style={[styles.shape, styles[status]]} />
            <Icon name={emblem} size={9} colour="onPhoto" />
          </View>
          <Text variant="caption" colour="muted">
            {t(`dog.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pin: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  shape: {
    position: 'absolute',
    transform: [{ rotate: '45deg' }],
    boxShadow: `0 0 0 1px ${brand.white}`,
  },
  active: {
    inset: 0,
    borderRadius: SIDE / 2,
    borderBottomRightRadius: 1,
    backgroundColor: brand.teal,
  },
  missing: { inset: 1, borderRadius: 2, backgroundColor: brand.missing },
});
