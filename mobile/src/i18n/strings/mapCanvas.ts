import type { Strings } from '@/i18n/pairs';

export const mapCanvas = {
  loading: ['Loading the map…', 'Nilo-load ang mapa…'],
  failed: [
    'The map needs a connection the first time.',
    'Kailangan ng koneksyon sa unang bukas ng mapa.',
  ],
  unavailable: [
    'This version of the app can’t show the map.',
    'Hindi maipakita ang mapa sa bersyong ito ng app.',
  ],
  zoomIn: ['Zoom in', 'I-zoom in'],
  zoomOut: ['Zoom out', 'I-zoom out'],
} as const satisfies Strings;
