import 'leaflet/dist/leaflet.css';
import './map.css';

import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/design/theme';
import { fonts, shadow } from '@/design/tokens';
import type { MapCanvasProps } from '@/platform/map/types';
import { useMapColours } from '@/platform/map/useMapColours';

import { createScene, type Scene } from './scene';

export function BrowserMap({ ref, ...props }: MapCanvasProps): ReactElement {
  const { label, markers, trail, backdrop, still = false } = props;
  const { t } = useTranslation();
  const colours = useMapColours();
  const { card, border, primary, primarySoft } = usePalette();
  const element = useRef<HTMLDivElement>(null);
  const scene = useRef<Scene>(null);
  const latest = useRef(props);

  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    if (!element.current) return;
    const created = createScene(element.current, still, () => latest.current);
    scene.current = created;
    return () => {
      scene.current = null;
      created.remove();
    };
  }, [still]);

  useImperativeHandle(ref, () => ({ show: (area) => scene.current?.show(area) }), []);

  const { tileUrl = null, tileCredit = null, outlines } = backdrop ?? {};
  useEffect(() => scene.current?.setStreets(tileUrl, tileCredit), [still, tileUrl, tileCredit]);
  useEffect(() => scene.current?.setColours(colours), [still, colours]);
  useEffect(() => scene.current?.setOutlines(outlines ?? []), [still, outlines]);
  useEffect(() => scene.current?.setTrail(trail ?? []), [still, trail]);
  useEffect(() => scene.current?.setMarkers(markers ?? []), [still, markers]);
  useEffect(
    () => scene.current?.nameZoomButtons(t('mapCanvas.zoomIn'), t('mapCanvas.zoomOut')),
    [still, t],
  );

  const theme = { ...colours, ...fonts, card, border, primary, primarySoft, shadow: shadow.card };
  const variables = Object.entries(theme).map(([name, value]) => [`--map-${name}`, value]);
  return (
    <div
      className="map"
      style={Object.fromEntries(variables)}
      role={still ? 'img' : undefined}
      aria-label={still ? label : undefined}
    >
      <div ref={element} inert={still} role="group" aria-label={still ? undefined : label} />
    </div>
  );
}
