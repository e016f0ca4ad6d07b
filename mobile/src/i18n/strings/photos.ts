import type { Strings } from '@/i18n/pairs';

export const photos = {
  label: ['Photos', 'Mga litrato'],
  labelOne: ['Photo', 'Litrato'],
  camera: ['Camera', 'Camera'],
  gallery: ['Gallery', 'Gallery'],
  numbered: ['Photo {{number}} of {{total}}', 'Litrato {{number}} sa {{total}}'],
  remove: ['Remove photo {{number}}', 'Alisin ang litrato {{number}}'],
  previous: ['Previous photo', 'Naunang litrato'],
  next: ['Next photo', 'Susunod na litrato'],
  report: ['Report this photo', 'I-report ang litratong ito'],
  problems: {
    cameraDenied: [
      'The camera isn’t allowed, so choose from your gallery.',
      'Hindi pinayagan ang camera, kaya pumili na lang sa gallery.',
    ],
    unreadable: [
      'That file isn’t a photo we can read. Choose another.',
      'Hindi mabasa ang file na iyon bilang litrato. Pumili ng iba.',
    ],
    unsaved: [
      'There’s no room on this device to keep the photo.',
      'Wala nang espasyo sa device para sa litrato.',
    ],
    tooMany: [
      'Only {{most}} fit, so the rest were left out.',
      'Hanggang {{most}} lang, kaya hindi naisama ang iba.',
    ],
  },
} as const satisfies Strings;
