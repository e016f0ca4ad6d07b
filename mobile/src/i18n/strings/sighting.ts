import type { Strings } from '@/i18n/pairs';

export const sighting = {
  action: ['I saw them', 'Nakita ko siya'],
  actionFor: ['I saw them: {{name}}', 'Nakita ko siya: {{name}}'],
  title: ['I saw {{name}}', 'Nakita ko si {{name}}'],
  where: ['Where?', 'Saan?'],
  when: ['When?', 'Kailan?'],
  times: {
    now: ['Just now', 'Ngayon lang'],
    halfHour: ['30 min ago', '30 min na'],
    hour: ['1 h ago', '1 oras na'],
    threeHours: ['3 h ago', '3 oras na'],
    day: ['Yesterday', 'Kahapon'],
    other: ['Another time', 'Ibang oras'],
  },
  exactTime: ['Date and time', 'Petsa at oras'],
  withMe: ['Safe with me', 'Nasa akin siya'],
  withMeHint: [
    'I have {{name}} now. Only the owner will see this.',
    'Kasama ko si {{name}} ngayon. May-ari lang ang makakakita nito.',
  ],
  noteExample: ['Heading to the market, looked scared', 'Papunta sa palengke, mukhang takot'],
  withMeExample: [
    'Ask for me at the barangay hall after 5 PM',
    'Hanapin ako sa barangay hall pagkalipas ng 5 PM',
  ],
  maskHint: [
    'Numbers, e-mails and links are hidden, to keep scammers away.',
    'Itinatago ang mga number, e-mail at link, para iwas-scam.',
  ],
  receipt: {
    title: ['Your sighting', 'Ang nakita mo'],
    sent: ['Owner notified', 'Nasabihan na ang may-ari'],
    sentBody: [
      'Salamat! Your pin is on the trail. Please don’t chase {{name}}: a scared dog runs further.',
      'Salamat! Nasa mapa na ang pin mo. Huwag habulin si {{name}}: lalong lumalayo ang asong takot.',
    ],
    sentWithMe: [
      'Salamat! Only the owner sees your pin and note. Keep {{name}} somewhere shaded, with water.',
      'Salamat! May-ari lang ang nakakakita ng pin at note mo. Isilong muna si {{name}} at painumin.',
    ],
    waiting: ['Sighting pending', 'Ipapadala pa'],
    waitingBody: [
      'The owner hasn’t been told yet. It’s saved here, and goes out once Kapitaso is open with a signal.',
      'Hindi pa nasasabihan ang may-ari. Naka-save ito, at maipapadala kapag bukas ang Kapitaso at may signal.',
    ],
    refused: ['Not sent', 'Hindi naipadala'],
  },
  trail: {
    title: ['Sighting trail', 'Mga dinaanan niya'],
    stop: ['Point {{number}}: {{barangay}}', 'Punto {{number}}: {{barangay}}'],
    start: ['Went missing here', 'Dito siya nawala'],
    none: [
      'No sightings yet. Each one will be drawn here.',
      'Wala pang nakakakita. Dito lalabas ang bawat isa.',
    ],
    older: [
      'Older sightings are under Recent activity.',
      'Nasa Mga huling ganap ang mas lumang mga tala.',
    ],
    bigMap: ['Big map', 'Malaking mapa'],
  },
  dismiss: {
    action: ['Not my dog', 'Hindi siya'],
    actionFor: ['Not my dog: point {{number}}', 'Hindi siya: punto {{number}}'],
    title: ['Not {{name}}?', 'Hindi si {{name}}?'],
    body: [
      'This sighting, with its note and photo, is removed for good.',
      'Mabubura nang tuluyan ang talang ito, pati ang note at litrato.',
    ],
    confirm: ['Remove the sighting', 'Alisin ang tala'],
  },
} as const satisfies Strings;
