import type { Strings } from '@/i18n/pairs';

export const map = {
  label: ['Map of the community’s dogs', 'Mapa ng mga aso sa komunidad'],
  inView_one: ['1 dog in view', '{{count}} aso sa bahaging ito'],
  inView_other: ['{{count}} dogs in view', '{{count}} aso sa bahaging ito'],
  looking: ['Looking for dogs…', 'Hinahanap ang mga aso…'],
  unknown: ['Dogs not loaded', 'Hindi na-load ang mga aso'],
  listThem: ['{{tally}}. Show as a list', '{{tally}}. Ipakita ang listahan'],
  listTitle_one: ['1 dog here', '{{count}} aso rito'],
  listTitle_other: ['{{count}} dogs here', '{{count}} aso rito'],
  markers: {
    stray: ['{{name}}, {{barangay}}', '{{name}}, {{barangay}}'],
    missing: ['Missing: {{name}}, {{barangay}}', 'Nawawala: {{name}}, {{barangay}}'],
    pack: ['{{dogs}} dogs', '{{dogs}} aso'],
    packWithMissing: ['{{dogs}} dogs, {{missing}} missing', '{{dogs}} aso, {{missing}} nawawala'],
    stop: [
      'Trail point {{number}}: {{barangay}}, {{when}}',
      'Ika-{{number}} sa dinaanan: {{barangay}}, {{when}}',
    ],
  },
  latestNews: ['Active {{ago}}', 'Huling balita: {{ago}}'],
  closePreview: ['Close the preview', 'Isara ang preview'],
  empty: ['No dogs tagged here yet', 'Wala pang naka-tag na aso rito'],
  emptyBody: [
    'Zoom out to see more, or tag one you know.',
    'Mag-zoom out, o mag-tag ng asong kilala mo.',
  ],
  nothingSaved: ['No dogs saved for this area', 'Walang naka-save para sa lugar na ito'],
  left: {
    found: ['{{name}} is home!', 'Nakauwi na si {{name}}!'],
    deceased: [
      'This dog has passed away, and is remembered in Alaala.',
      'Pumanaw na siya. Nasa Alaala na ang kuwento niya.',
    ],
    hidden: ['This dog is no longer on the map.', 'Wala na siya sa mapa.'],
  },
  noFix: {
    denied: [
      'Kapitaso isn’t allowed to see your location. Allow it in your settings, or move the map yourself.',
      'Walang pahintulot ang Kapitaso sa lokasyon mo. Payagan sa settings, o ikaw na ang gumalaw ng mapa.',
    ],
    unavailable: [
      'No GPS signal. Check that location is switched on, then try again.',
      'Walang GPS signal. Tingnan kung naka-on ang lokasyon, at subukan ulit.',
    ],
    abroad: [
      'You seem to be outside the Philippines, where all our dogs are.',
      'Mukhang wala ka sa Pilipinas. Nandoon ang lahat ng aso natin.',
    ],
  },
} as const satisfies Strings;
