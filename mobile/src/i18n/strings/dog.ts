import { DOG_WORDS } from '@kapitaso/contract/dogWords';

import type { Strings } from '@/i18n/pairs';

export const dog = {
  ...DOG_WORDS,
  unnamed: ['Unnamed', 'Wala pang pangalan'],
  unnamedVote: ['Unnamed – vote now', 'Wala pang pangalan – bumoto na'],
  photoOf: ['Photo of {{name}}', 'Litrato: {{name}}'],
  fed: ['Fed {{ago}}', 'Huling kain: {{ago}}'],
  notFed: ['No feeding logged yet', 'Wala pang tala ng kain'],
  lastSeen: ['Last seen {{ago}}', 'Huling nakita: {{ago}}'],
  fields: {
    name: ['Name', 'Pangalan'],
    sex: ['Sex', 'Kasarian'],
    colours: ['Colour', 'Kulay'],
    marks: ['Marks', 'Palatandaan'],
    temperament: ['Temperament', 'Ugali'],
    conditions: ['Condition', 'Kalagayan'],
    note: ['Note', 'Note'],
  },
  marksExample: ['White chest, torn left ear', 'Puting dibdib, punit na tainga'],
} as const satisfies Strings;
