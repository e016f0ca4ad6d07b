import type { Bbox, Point } from '@kapitaso/contract/geo';
import type { BarangayOutline } from '@kapitaso/contract/places';
import type { Ref } from 'react';

export interface MapMarker extends Point {
  id: string;
  /** Read out by screen readers. */
  label: string;
  selected?: boolean;
  look:
    | { kind: 'stray' }
    | { kind: 'missing' }
    | { kind: 'cluster'; count: number; hasMissing: boolean }
    | { kind: 'trailStop'; number: number; latest: boolean };
}

export interface Viewport {
  centre: Point;
  bbox: Bbox;
}

export interface MapHandle {
  /** Moves the view to fit the area, centred on it exactly. */
  show: (area: Bbox) => void;
}

/** What the phone's map and the browser's map both do. The map fills its parent. */
export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialArea: Bbox;
  markers?: MapMarker[];
  /** Drawn as a line, oldest first. */
  trail?: Point[];
  /** A picture of a place: takes no touches and no focus. */
  still?: boolean;
  onMarkerPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  /** The user, not `show`, began to move the map. */
  onGesture?: () => void;
  /** Once the map is laid out, and whenever it comes to rest. */
  onSettle?: (viewport: Viewport) => void;
  /** For the browser's map; a phone's own map has streets already. */
  backdrop?: { tileUrl: string | null; tileCredit: string | null; outlines: BarangayOutline[] };
}
