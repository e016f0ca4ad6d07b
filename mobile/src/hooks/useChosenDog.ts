import type { TrailPoint } from '@kapitaso/contract/dogs';
import { bboxAround, type Bbox } from '@kapitaso/contract/geo';
import type { MapPin } from '@kapitaso/contract/map';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areInTheClear, viewFraming } from '@/domain/mapAreas';
import { isOnTheMap, mapPinOf } from '@/domain/mapMarkers';
import type { MaybePending } from '@/domain/outbox/pending';
import { showToast } from '@/platform/toast';

import { useProfile } from './useProfile';

const STREET_RADIUS_M = 200;
const NO_TRAIL: TrailPoint[] = [];

/** The dog that the map was opened for, if any. */
export interface DogLink {
  dogId: string | null;
  onFollowed: () => void;
}

interface ChosenDog {
  chosen: MaybePending<MapPin> | undefined;
  trail: TrailPoint[];
  choose: (dogId: string | null) => void;
}

/** The dog whose preview is open. Brings it into view, and says so when it leaves the map. */
export function useChosenDog(
  pins: MapPin[],
  link: DogLink,
  camera: { view: Bbox; show: (area: Bbox) => void },
): ChosenDog {
  const { t } = useTranslation();
  const [dogId, setDogId] = useState(link.dogId);
  if (link.dogId && link.dogId !== dogId) setDogId(link.dogId);

  const { dog, gone } = useProfile(dogId);
  const status = gone ? 'hidden' : dog?.status;
  const departure = status && !isOnTheMap(status) ? status : null;
  const chosen = useMemo(
    () => (departure ? undefined : (pins.find(({ id }) => id === dogId) ?? (dog && mapPinOf(dog)))),
    [departure, pins, dogId, dog],
  );
  const trail = chosen?.status === 'missing' && dog ? dog.trail : NO_TRAIL;

  const bringIntoView = useEffectEvent(() => {
    if (!chosen) return;
    const points = [chosen, ...trail];
    if (link.dogId) {
      camera.show(viewFraming(points, bboxAround(chosen, STREET_RADIUS_M)));
      link.onFollowed();
    } else if (!areInTheClear(points, camera.view)) {
      camera.show(viewFraming(points, camera.view));
    }
  });
  useEffect(() => bringIntoView(), [chosen?.id, trail.length]);
  useEffect(() => void (link.dogId && bringIntoView()), [link.dogId]);

  const sayGoodbye = useEffectEvent(() => {
    if (!departure) return;
    showToast({
      message: t(`map.left.${departure}`, { name: dog?.name ?? '' }),
      tone: departure === 'found' ? 'good' : 'primary',
    });
    if (link.dogId) link.onFollowed();
  });
  useEffect(() => sayGoodbye(), [departure, dogId, link.dogId]);

  function choose(next: string | null): void {
    if (link.dogId) link.onFollowed();
    setDogId(next);
  }

  return { chosen, trail, choose };
}
