import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import type { TrailStop } from '@/domain/trail';
import { useTimeWords } from '@/hooks/useTimeWords';

interface StopRowProps {
  stop: TrailStop;
  note?: string | null;
  isTop: boolean;
  /** For the owner alone. */
  onDismiss?: (activityId: string) => void;
}

export function StopRow({ stop, note, isTop, onDismiss }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dayAndClock } = useTimeWords();
  const { activityId, number, latest } = stop;

  return (
    <Row style={styles.row}>
      <Column align="center" style={styles.rail}>
        <View style={[styles.line, !isTop && styles.drawn]} />
        <View style={[styles.disc, latest && styles.drawn]}>
          <Text variant="badge" colour={latest ? 'onFill' : 'missing'}>
            {number}
          </Text>
        </View>
        <View style={[styles.line, activityId !== null && styles.drawn]} />
      </Column>
      <Column fill style={styles.words}>
        <Text variant="strong">{stop.barangay}</Text>
        <Text variant="caption" colour="muted">
          {[dayAndClock(stop.at), !activityId && t('sighting.trail.start')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {note ? <Text variant="caption" numberOfLines={2}>{`“${note}”`}</Text> : null}
      </Column>
      {onDismiss && activityId !== null && (
        <Button
          small
          look="quiet"
          label={t('sighting.dismiss.action')}
          aria-label={t('sighting.dismiss.actionFor', { number })}
          onPress={() => onDismiss(activityId)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingLeft: space.sm, paddingRight: space.xs },
  rail: { minWidth: 40, alignSelf: 'stretch' },
  line: { flex: 1, width: 2 },
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: colours.missing,
  },
  drawn: { backgroundColor: colours.missing },
  words: { gap: 2, paddingVertical: 10 },
}));
