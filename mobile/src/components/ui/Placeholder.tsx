import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';

import { Card } from './Card';
import { Column } from './Stack';

/** The outline of cards that are on their way. */
export function Placeholder({ withPhoto }: { withPhoto?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" pad="lg" role="progressbar" aria-label={t('common.loading')}>
      {[0, 1].map((card) => (
        <Card key={card}>
          {withPhoto && <View style={styles.photo} />}
          <Column gap="md" pad="lg">
            <View style={[styles.line, { width: '45%' }]} />
            <View style={[styles.line, { width: '85%' }]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  photo: { aspectRatio: 4 / 3, backgroundColor: colours.well },
  line: { height: 14, borderRadius: corner.pill, backgroundColor: colours.well },
}));
