import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';

export function StepMeter({ step }: { step: 1 | 2 }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <View style={[styles.bar, styles.reached]} />
      <View style={[styles.bar, step === 2 && styles.reached]} />
      <Text variant="caption" colour="muted">
        {t('missing.form.step', { step })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flex: 1, height: 4, borderRadius: corner.pill, backgroundColor: colours.border },
  reached: { backgroundColor: colours.primary },
}));
