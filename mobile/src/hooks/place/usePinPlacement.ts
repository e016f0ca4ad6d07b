import { bboxAround, bboxCentre, type Bbox, type Point } from '@kapitaso/contract/geo';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { FIX_TIMEOUT_MS, takeFix, type Fix } from '@/platform/location';
import type { MapHandle, Viewport } from '@/platform/map/types';
import { lastViewedArea } from '@/stores/preferences';

const STREET_RADIUS_M = 150;

interface PinPlacement {
  initialArea: Bbox;
  /** The pin is always at the centre of the view. */
  view: Viewport;
  fix: Fix['status'] | 'locating';
  locate: () => void;
  moveTo: (point: Point) => void;
  onGesture: () => void;
  onSettle: (view: Viewport) => void;
}

const streetView = (centre: Point): Viewport => ({
  centre,
  bbox: bboxAround(centre, STREET_RADIUS_M),
});

function lastView(): Viewport {
  const bbox = lastViewedArea();
  return { bbox, centre: bboxCentre(bbox) };
}

function recentred({ centre, bbox: [west, south, east, north] }: Viewport, to: Point): Viewport {
  const [across, up] = [to.lng - centre.lng, to.lat - centre.lat];
  return { centre: to, bbox: [west + across, south + up, east + across, north + up] };
}

/** Places a pin from one GPS fix, unless the user has placed it first. */
export function usePinPlacement(
  map: RefObject<MapHandle | null>,
  earlierPin: Point | null,
): PinPlacement {
  const [initial] = useState(() => (earlierPin ? streetView(earlierPin) : lastView()));
  const [view, setView] = useState(initial);
  const [fix, setFix] = useState<PinPlacement['fix']>(earlierPin ? 'ready' : 'locating');
  const placedByHand = useRef(false);

  function show(next: Viewport): void {
    setView(next);
    map.current?.show(next.bbox);
  }

  function applyFix(result: Fix): void {
    if (placedByHand.current) return;
    setFix(result.status);
    if (result.status === 'ready') show(streetView(result.point));
  }

  function onGesture(): void {
    placedByHand.current = true;
    setFix('ready');
  }

  const takeFirstFix = useEffectEvent(() => !earlierPin && takeFix().then(applyFix));
  useEffect(() => void takeFirstFix(), []);

  // A permission prompt can go unanswered for ever.
  useEffect(() => {
    if (fix !== 'locating') return;
    const timer = setTimeout(() => setFix('unavailable'), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  return {
    initialArea: initial.bbox,
    view,
    fix,
    onGesture,
    onSettle: setView,
    locate: () => {
      placedByHand.current = false;
      setFix('locating');
      void takeFix().then(applyFix);
    },
    moveTo: (point) => {
      onGesture();
      show(recentred(view, point));
    },
  };
}
