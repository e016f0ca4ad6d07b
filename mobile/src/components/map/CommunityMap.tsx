import { bboxAround, bboxHolds, type Bbox } from '@kapitaso/contract/geo';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDockHeight } from '@/components/frame/TabDock';
import { DogMap } from '@/components/place/DogMap';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { useToastsAbove } from '@/components/ui/toastFloor';
import { corner, shadow, size, space } from '@/design/tokens';
import { widthOf } from '@/domain/map/mapAreas';
import { closerView, countTogether, gatherPacks, type Headcount } from '@/domain/map/packs';
import { useChosenDog, type DogLink } from '@/hooks/map/useChosenDog';
import { useLiveMarkers } from '@/hooks/map/useLiveMarkers';
import { useMyLocation } from '@/hooks/map/useMyLocation';
import { useTimeWords } from '@/hooks/useTimeWords';
import type { MapHandle } from '@/platform/map/types';
import { showToast } from '@/platform/toast';
import { lastViewedArea, prefer } from '@/stores/preferences';

import { HeadcountSheet } from './HeadcountSheet';
import { MapTally } from './MapTally';
import { dogMarker, packMarker, stopMarkers } from './markers';
import { NoDogsCard } from './NoDogsCard';
import { PinRow } from './PinRow';

const NEIGHBOURHOOD_RADIUS_M = 400;
const CARD_BOTTOM = size.floatingClearance - space.xs;

export function CommunityMap({ link }: { link: DogLink }): ReactElement {
  const { t } = useTranslation();
  const timeWords = useTimeWords();
  const map = useRef<MapHandle>(null);
  const show = (area: Bbox): void => map.current?.show(area);
  const [initialArea] = useState(lastViewedArea);
  const [view, setView] = useState(initialArea);
  const [listed, setListed] = useState<Headcount | null>(null);
  const { markers, query } = useLiveMarkers(view);
  const { chosen, trail, choose } = useChosenDog(markers.pins, link, { view, show });
  const location = useMyLocation((point) => show(bboxAround(point, NEIGHBOURHOOD_RADIUS_M)));

  const keepToastsAbove = useToastsAbove(useDockHeight() + CARD_BOTTOM);
  const fingersAcross = Math.min(useWindowDimensions().width, size.column) / size.touch;
  // Rounded, since a phone's map reports a slightly different width after every pan.
  const reach = Number((widthOf(view) / fingersAcross).toPrecision(2));
  const packs = useMemo(() => gatherPacks(markers, reach), [markers, reach]);
  const inView = countTogether(packs.filter((pack) => bboxHolds(view, pack)));
  const unanswered = inView.count === 0 && !query.data && (query.error ? 'unknown' : 'looking');

  const drawn = useMemo(
    () => [
      ...packs.filter(({ id }) => id !== chosen?.id).map((pack) => packMarker(t, pack)),
      ...stopMarkers(t, timeWords, trail),
      ...(chosen ? [{ ...dogMarker(t, chosen), selected: true }] : []),
    ],
    [t, timeWords, packs, chosen, trail],
  );

  function pressMarker(markerId: string): void {
    location.dismiss();
    const pack = packs.find(({ id }) => id === markerId);
    const marker = drawn.find(({ id }) => id === markerId);
    if (marker?.look.kind === 'trailStop') showToast({ message: marker.label, tone: 'primary' });
    if (!pack) return;
    if (pack.count === 1) return choose(pack.id);
    const closer = closerView(pack, view);
    if (closer) show(closer);
    else setListed(pack);
  }

  function openProfile(dogId: string): void {
    setListed(null);
    router.push(`/dogs/${dogId}`);
  }

  return (
    <>
      <DogMap
        ref={map}
        label={t('map.label')}
        initialArea={initialArea}
        markers={drawn}
        trail={trail}
        onMarkerPress={pressMarker}
        onGesture={location.dismiss}
        onPress={() => {
          location.dismiss();
          choose(null);
        }}
        onSettle={({ bbox }) => {
          setView(bbox);
          prefer({ lastArea: bbox });
        }}
      />
      <Column gap="sm" style={[styles.overlay, styles.top]}>
        <Row style={styles.controls}>
          <MapTally count={unanswered || inView.count} onList={() => setListed(inView)} />
          <IconButton
            look="solid"
            icon="locate"
            label={t('place.myLocation')}
            busy={location.locating}
            onPress={location.locate}
          />
        </Row>
        {location.problem && (
          <Card>
            <Notice role="alert" icon="locate" text={t(`map.noFix.${location.problem}`)} />
          </Card>
        )}
      </Column>
      <Column aria-live="polite" onLayout={keepToastsAbove} style={[styles.overlay, styles.bottom]}>
        {chosen && (
          <Column style={styles.preview}>
            <PinRow
              pin={chosen}
              onPress={() => openProfile(chosen.id)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('map.closePreview')}
                  onPress={() => choose(null)}
                />
              }
            />
          </Column>
        )}
        {!chosen && inView.count === 0 && unanswered !== 'looking' && (
          <NoDogsCard error={query.error} onRetry={query.refetch} />
        )}
      </Column>
      {listed && (
        <HeadcountSheet headcount={listed} onOpen={openProfile} onClose={() => setListed(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  top: { top: space.md },
  bottom: { bottom: CARD_BOTTOM },
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  preview: { borderRadius: corner.card, boxShadow: shadow.floating },
});
