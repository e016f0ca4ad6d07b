import type { Bbox, Point } from '@kapitaso/contract/geo';
import L from 'leaflet';

import type { MapCanvasProps, MapHandle } from '@/platform/map/types';
import { centreOf, restingOn } from '@/platform/map/viewport';

const STEERING_KEYS = /^(Arrow.+|[-+=_])$/;

export interface Camera extends MapHandle {
  remove: () => void;
}

/** Moves the view, tells of the user's moves, and keeps the centre through hiding and resizing. */
export function attachCamera(map: L.Map, props: () => MapCanvasProps): Camera {
  const element = map.getContainer();
  const prefersStillness = window.matchMedia('(prefers-reduced-motion: reduce)');
  // Leaflet cannot fit an area while it is hidden, and ignores a move while it zooms.
  let waiting: Bbox | null = props().initialArea;
  let aim: Point | null = null;
  let visible = false;
  let zooming = false;

  function goToWaiting(animate: boolean): void {
    if (!waiting || !visible || zooming) return;
    const [west, south, east, north] = waiting;
    aim = centreOf(waiting);
    waiting = null;
    const zoom = map.getBoundsZoom(L.latLngBounds([south, west], [north, east]));
    // Left to itself, Leaflet glides over short distances and jumps over long ones.
    map.setView(aim, zoom, animate && !prefersStillness.matches ? {} : { animate: false });
  }

  function beginGesture(): void {
    aim = null;
    waiting = null;
    props().onGesture?.();
  }

  function settle(): void {
    zooming = false;
    if (waiting) return goToWaiting(false);
    const { lat, lng } = map.getCenter();
    const bounds = map.getBounds();
    const bbox: Bbox = [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()];
    const viewport = restingOn(aim, { centre: { lat, lng }, bbox });
    aim ??= viewport.centre;
    props().onSettle?.(viewport);
  }

  map.setView(centreOf(waiting), map.getMinZoom());
  map.on({ dragstart: beginGesture, dblclick: beginGesture, moveend: settle });
  map.on('zoomstart', () => (zooming = true));

  const listening = new AbortController();
  const steersWhen = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    steers: (event: HTMLElementEventMap[Type]) => boolean,
  ): void =>
    element.addEventListener(type, (event) => steers(event) && beginGesture(), {
      capture: true,
      passive: true,
      signal: listening.signal,
    });
  steersWhen('wheel', () => true);
  steersWhen('touchstart', ({ touches }) => touches.length > 1);
  steersWhen('keydown', ({ key }) => STEERING_KEYS.test(key));
  steersWhen(
    'click',
    ({ target }) => target instanceof Element && target.closest('.leaflet-control-zoom') !== null,
  );

  const resizes = new ResizeObserver(() => {
    visible = element.clientWidth > 0 && element.clientHeight > 0;
    if (!visible) return;
    map.invalidateSize();
    goToWaiting(false);
  });
  resizes.observe(element);

  return {
    show(area) {
      waiting = area;
      goToWaiting(true);
    },
    remove() {
      resizes.disconnect();
      listening.abort();
      map.off('moveend', settle);
      // Leaflet throws if it is removed in the middle of a zoom.
      if (zooming) map.once('moveend', () => setTimeout(() => map.remove()));
      else map.remove();
    },
  };
}
