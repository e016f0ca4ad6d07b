import type { Strings } from '@/i18n/pairs';

export const tagCorrection = {
  nameAndDetails: ['Edit name and details', 'I-edit ang pangalan at detalye'],
  details: ['Edit details', 'I-edit ang detalye'],
  nameInPoll: [
    'The neighbours are choosing the name in a poll.',
    'Pinagbobotohan pa ng mga kapitbahay ang pangalan niya.',
  ],
  saved: ['Changes saved', 'Naka-save na ang mga binago'],
} as const satisfies Strings;
