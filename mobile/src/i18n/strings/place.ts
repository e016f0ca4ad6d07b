import type { Strings } from '@/i18n/pairs';

export const place = {
  label: ['Location', 'Lokasyon'],
  choose: ['Set the pin on the map', 'Ilagay ang pin sa mapa'],
  privacy: ['Only the pin you confirm is shared.', 'Ang kinumpirma mong pin lang ang makikita.'],
  confirmed: ['{{city}} · pin confirmed', '{{city}} · kumpirmado ang pin'],
  movePin: ['Move the pin', 'Ilipat ang pin'],
  changeBarangay: ['Change barangay', 'Palitan ang barangay'],
  title: ['Where exactly?', 'Saan mismo?'],
  map: ['Map for placing the pin', 'Mapa para sa paglalagay ng pin'],
  confirm: ['Confirm pin', 'Dito nga'],
  myLocation: ['My location', 'Lokasyon ko'],
  fix: {
    locating: ['Finding where you are…', 'Hinahanap kung nasaan ka…'],
    ready: [
      'Drag the pin or the map to the exact spot.',
      'I-drag ang pin o ang mapa sa mismong puwesto.',
    ],
    denied: [
      'Location is off. Move the map to place the pin.',
      'Naka-off ang lokasyon. Igalaw ang mapa para ilagay ang pin.',
    ],
    unavailable: [
      'No GPS signal yet. Move the map to place the pin.',
      'Wala pang GPS signal. Igalaw ang mapa para ilagay ang pin.',
    ],
    abroad: [
      'You seem to be outside the Philippines. Move the map to place the pin.',
      'Mukhang wala ka sa Pilipinas. Igalaw ang mapa para ilagay ang pin.',
    ],
  },
  whichBarangay: ['Which barangay is this?', 'Anong barangay ito?'],
  search: ['Search barangay or city', 'Hanapin ang barangay'],
  searchHint: [
    'Type a few letters, like “sto nino” or “brgy 76 pasay”.',
    'Mag-type ng ilang letra, gaya ng “sto nino” o “brgy 76 pasay”.',
  ],
  likely: ['Likely nearby', 'Baka isa sa mga ito'],
  results: ['Results', 'Mga resulta'],
  noMatch: [
    'No barangay matches that. Try fewer letters, or add the city.',
    'Walang tugmang barangay. Bawasan ang letra, o idagdag ang lungsod.',
  ],
} as const satisfies Strings;
