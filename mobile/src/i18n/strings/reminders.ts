import type { Strings } from '@/i18n/pairs';

export const reminders = {
  title: ['Reminders', 'Mga paalala'],
  add: ['Add a reminder', 'Magdagdag ng paalala'],
  none: ['No reminders coming up', 'Walang paparating na paalala'],
  emptyBody: [
    'Vaccines, deworming, the evening walk: set it once and this device will remind you.',
    'Bakuna, purga, pasyal sa hapon: i-set nang isang beses at ipapaalala na ito sa iyo.',
  ],
  standings: {
    overdue: ['Overdue', 'Lampas na'],
    upcoming: ['Upcoming', 'Paparating'],
    done: ['Done', 'Tapos na'],
  },
  overdueCount: ['{{amount}} overdue', '{{amount}} lampas na'],
  showAll: ['Show all {{amount}}', 'Ipakita lahat ({{amount}})'],
  next: ['Next: {{when}}', 'Susunod: {{when}}'],
  ticked: ['Done: {{title}}', 'Tapos na: {{title}}'],
  newTitle: ['New reminder', 'Bagong paalala'],
  editTitle: ['Edit reminder', 'I-edit ang paalala'],
  forPet: ['For {{name}}', 'Para kay {{name}}'],
  fields: {
    type: ['Type', 'Para saan?'],
    title: ['Title', 'Ano ang ipapaalala?'],
    firstAt: ['First date and time', 'Unang petsa at oras'],
    repeat: ['Repeat', 'Ulitin'],
  },
  types: {
    vet: ['Vet', 'Vet'],
    medication: ['Medication', 'Gamot'],
    walk: ['Walk', 'Pasyal'],
    other: ['Other', 'Iba pa'],
  },
  ideas: {
    vet: ['Anti-rabies shot|5-in-1|Check-up', 'Anti-rabies|5-in-1|Check-up'],
    medication: ['Deworming|Tick and flea|Vitamins', 'Purga|Pangontra sa garapata|Vitamins'],
    walk: ['Morning walk|Evening walk', 'Pasyal sa umaga|Pasyal sa hapon'],
    other: ['Bath|Nail trim|Buy dog food', 'Ligo|Gupit ng kuko|Bumili ng dog food'],
  },
  repeats: {
    none: ['None', 'Hindi'],
    daily: ['Daily', 'Araw-araw'],
    weekly: ['Weekly', 'Linggo-linggo'],
    monthly: ['Monthly', 'Buwan-buwan'],
    yearly: ['Yearly', 'Taon-taon'],
  },
  weekdays: ['Sun Mon Tue Wed Thu Fri Sat', 'Lin Lun Mar Miy Huw Biy Sab'],
  comingUp: ['Coming up, at {{time}}', 'Mga susunod, tuwing {{time}}'],
  shortMonths: [
    'In a shorter month, it comes on the last day.',
    'Sa mas maikling buwan, sa huling araw ito darating.',
  ],
  save: ['Save reminder', 'I-save ang paalala'],
  saved: ['Reminder saved', 'Na-save ang paalala'],
  savedSilent: ['Saved, but notifications are off.', 'Na-save, pero naka-off ang notifications.'],
  delete: ['Delete reminder', 'Burahin ang paalala'],
  deleted: ['Reminder deleted', 'Nabura ang paalala'],
  alert: {
    vet: ['{{name}} is due at the vet.', 'Oras nang dalhin si {{name}} sa vet.'],
    medication: ['Time for {{name}}’s medication.', 'Oras na ng gamot ni {{name}}.'],
    walk: ['Time for {{name}}’s walk.', 'Oras nang ipasyal si {{name}}.'],
    other: ['A reminder for {{name}}.', 'Paalala para kay {{name}}.'],
    topUp: [
      'Open Kapitaso to keep your reminders coming.',
      'Buksan ang Kapitaso para magtuloy-tuloy ang mga paalala.',
    ],
  },
  due: ['Reminder for {{name}}: {{title}}', 'Paalala para kay {{name}}: {{title}}'],
  severalDue: ['{{amount}} reminders are due', 'Oras na ng {{amount}} paalala'],
  view: ['View', 'Tingnan'],
  notSet: [
    'This phone couldn’t set some reminders. Reopen the app to try again.',
    'May mga paalalang hindi na-set sa phone. Buksan ulit ang app para subukan muli.',
  ],
  silentBody: [
    'Reminders are saved, but they won’t alert you.',
    'Naka-save ang mga paalala, pero hindi tutunog ang mga ito.',
  ],
  openSettings: ['Open Settings', 'Buksan ang Settings'],
  browser: [
    'In a browser, reminders alert only while Kapitaso is open.',
    'Sa browser, lalabas lang ang mga paalala habang bukas ang Kapitaso.',
  ],
  silentInBrowser: [
    'Reminders are saved, but they won’t alert you outside this tab.',
    'Naka-save ang mga paalala, pero sa tab na ito lang lalabas.',
  ],
  exactTitle: ['Get reminders on time', 'Para sakto sa oras ang paalala'],
  exactAgain: [
    'Arriving late? Check “Alarms & reminders”.',
    'Nahuhuli ba? Tingnan ang “Alarms & reminders”.',
  ],
  exactBody: [
    'Android can hold a reminder for up to an hour unless Kapitaso is allowed under “Alarms & reminders”.',
    'Puwedeng mahuli nang hanggang isang oras ang paalala kung hindi pinapayagan ang Kapitaso sa “Alarms & reminders”.',
  ],
} as const satisfies Strings;
