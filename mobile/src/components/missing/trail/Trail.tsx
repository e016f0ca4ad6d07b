import type { Profile } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotMyDogDialog } from '@/components/missing/owner/NotMyDogDialog';
import { MiniMap } from '@/components/profile/MiniMap';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import type { MaybePending } from '@/domain/outbox/pending';
import { abridged, areaOfTrail, stopsOf, type TrailStop } from '@/domain/trail';
import { useTimeline } from '@/hooks/activity/useTimeline';

import { StopRow } from './StopRow';
import { WholeTrailSheet } from './WholeTrailSheet';

// The line runs through every stop; more markers than this would hide it.
const MOST_MARKERS = 10;
const MOST_ROWS = 4;
const MAP_HEIGHT = 220;

export function Trail({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showingAll, setShowingAll] = useState(false);
  const [doubted, setDoubted] = useState<string | null>(null);
  const stops = useMemo(() => stopsOf(dog), [dog]);
  // The notes of the newest stops come with Recent activity, at no extra request.
  const entries = useTimeline(dog.id, 'all').rows.filter((row) => row.kind === 'entry');
  const isSought = dog.status === 'missing' && !dog.pending;
  const more = stops.length - MOST_ROWS;

  const rowOf = (stop: TrailStop): ReactElement => (
    <StopRow
      stop={stop}
      note={entries.find(({ key }) => key === stop.activityId)?.entry.note}
      isTop={stop === stops.at(-1)}
      onDismiss={isSought && dog.mine ? setDoubted : undefined}
    />
  );
  const question = doubted && (
    <NotMyDogDialog dog={dog} activityId={doubted} onClose={() => setDoubted(null)} />
  );

  return (
    <Section title={t('sighting.trail.title')}>
      <MiniMap
        dog={dog}
        height={MAP_HEIGHT}
        initialArea={areaOfTrail(stops)}
        trail={dog.trail}
        markers={abridged(stops, MOST_MARKERS).map(({ lat, lng, number, latest, barangay }) => ({
          id: String(number),
          lat,
          lng,
          label: t('sighting.trail.stop', { number, barangay }),
          look: { kind: 'trailStop', number, latest },
        }))}
      >
        <Column role="list" aria-label={t('sighting.trail.title')} style={styles.ruled}>
          {abridged(stops, MOST_ROWS)
            .reverse()
            .map((stop) => (
              <Column key={stop.number} role="listitem">
                {rowOf(stop)}
              </Column>
            ))}
        </Column>
        {isSought && stops.length === 1 && (
          <Text variant="caption" colour="muted" style={styles.remark}>
            {t('sighting.trail.none')}
          </Text>
        )}
        {(isSought || more > 0) && (
          <Row style={styles.ruled}>
            {more > 0 && (
              <Button
                small
                fill
                look="quiet"
                icon="list"
                label={t('missing.showMore', { more })}
                onPress={() => setShowingAll(true)}
              />
            )}
            {isSought && (
              <Button
                small
                fill
                look="quiet"
                icon="map"
                label={t('sighting.trail.bigMap')}
                onPress={() => router.dismissTo({ pathname: '/map', params: { dog: dog.id } })}
              />
            )}
          </Row>
        )}
      </MiniMap>
      {/* iOS shows a second modal only from within the first. */}
      {showingAll ? (
        <WholeTrailSheet stops={stops} rowOf={rowOf} onClose={() => setShowingAll(false)}>
          {question}
        </WholeTrailSheet>
      ) : (
        question
      )}
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  ruled: { gap: 0, borderTopWidth: 1, borderTopColor: colours.border },
  remark: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
