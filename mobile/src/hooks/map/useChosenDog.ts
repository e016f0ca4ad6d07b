import { bboxAround, type Bbox } from '@kapitaso/contract/geo';
import type { MapPin } from '@kapitaso/contract/map';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areInTheClear, viewFraming } from '@/domain/map/mapAreas';
import { isOnTheMap, mapPinOf } from '@/domain/map/mapMarkers';
import type { MaybePending } from '@/domain/outbox/pending';
import { stopsOf, type TrailStop } from '@/domain/trail';
import { useProfile } from '@/hooks/dogs/useProfile';
import { showToast, type ToastContent } from '@/platform/toast';

const STREET_RADIUS_M = 200;

/** The dog that the map was opened for, if any. */
export interface DogLink {
  dogId: string | null;
  onFollowed: () => void;
}

interface ChosenDog {
  chosen: MaybePending<MapPin> | undefined;
  trail: TrailStop[];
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
  const pin = pins.find(({ id }) => id === dogId);
  // A pin outranks a saved profile, since a moderator may have restored the dog.
  const departure = !pin && status && !isOnTheMap(status) ? status : null;
  const chosen = useMemo(
    () => (departure ? undefined : (pin ?? (dog && mapPinOf(dog)))),
    [departure, pin, dog],
  );
  const trail = useMemo(() => (dog && status === 'missing' ? stopsOf(dog) : []), [dog, status]);

  function choose(next: string | null): void {
    if (link.dogId) link.onFollowed();
    setDogId(next);
  }

  const bringIntoView = useEffectEvent(() => {
    if (link.dogId && (chosen ?? departure)) link.onFollowed();
    if (!chosen) return;
    const points = [chosen, ...trail];
    if (link.dogId) camera.show(viewFraming(points, bboxAround(chosen, STREET_RADIUS_M)));
    else if (!areInTheClear(points, camera.view)) camera.show(viewFraming(points, camera.view));
  });
  useEffect(() => bringIntoView(), [chosen?.id, trail.length, departure]);
  useEffect(() => void (link.dogId && bringIntoView()), [link.dogId]);

  const [goodbye, setGoodbye] = useState<ToastContent>();
  useEffect(() => goodbye && showToast(goodbye), [goodbye]);
  if (departure && !link.dogId) {
    setDogId(null);
    setGoodbye({
      message: t(`map.left.${departure}`, { name: dog?.name ?? '' }),
      tone: departure === 'found' ? 'good' : 'primary',
    });
  }

  return { chosen, trail, choose };
}
