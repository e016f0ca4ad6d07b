import type { Strings } from '@/i18n/pairs';

export const profile = {
  title: ['Dog profile', 'Profile ng aso'],
  feedings_one: ['feeding', 'beses pinakain'],
  feedings_other: ['feedings', 'beses pinakain'],
  vetVisits_one: ['vet visit', 'beses na-vet'],
  vetVisits_other: ['vet visits', 'beses na-vet'],
  carers_one: ['carer', 'nag-aalaga'],
  carers_other: ['carers', 'nag-aalaga'],
  firstNote: ['First note', 'Unang note'],
  knownSince: ['Known since {{date}}', 'Kilala mula {{date}}'],
  miniMap: [
    'Map of {{place}}. Long-press to open in a maps app',
    'Mapa ng {{place}}. Pindutin nang matagal para buksan sa maps app',
  ],
  openInMaps: ['Open in maps', 'Buksan sa maps'],
  mapApps: {
    apple: ['Apple Maps', 'Apple Maps'],
    google: ['Google Maps', 'Google Maps'],
    waze: ['Waze', 'Waze'],
    openStreetMap: ['OpenStreetMap', 'OpenStreetMap'],
    system: ['Maps app', 'Maps app'],
  },
  noMapApp: ['No maps app is installed on this phone.', 'Walang maps app sa phone na ito.'],
  shareStray: [
    'Meet {{name}} of {{place}} on Kapitaso.',
    'Kilalanin si {{name}} ng {{place}} sa Kapitaso.',
  ],
  shareUnnamed: [
    'Help name this aspin of {{place}} on Kapitaso.',
    'Tulungan kaming pangalanan ang aspin ng {{place}} sa Kapitaso.',
  ],
  report: ['Report', 'I-report'],
  reportHint: ['Incorrect info, fraud or abuse', 'Maling detalye, scam o pang-aabuso'],
  markDeceased: ['Mark as deceased', 'Markahang pumanaw na'],
  goneTitle: ['This dog isn’t here any more', 'Wala na rito ang profile niya'],
  goneBody: [
    'The profile was withdrawn or hidden, or the link is wrong.',
    'Binawi o itinago ang profile, o mali ang link.',
  ],
  waiting: [
    'Saved on this device. Neighbours will see it once it’s sent.',
    'Naka-save sa device mo. Makikita ng mga kapitbahay kapag naipadala na.',
  ],
} as const satisfies Strings;
