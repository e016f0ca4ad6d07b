import type { Strings } from '@/i18n/pairs';

export const form = {
  optional: ['Optional', 'Opsyonal'],
  counter: ['{{used}}/{{limit}}', '{{used}}/{{limit}}'],
  chooseDate: ['Choose a date', 'Pumili ng petsa'],
  done: ['Done', 'Tapos na'],
  unsavedDraft: ['You left these changes unsaved.', 'Hindi mo pa nase-save ang mga ito.'],
  discardDraft: ['Discard', 'Itapon'],
  problems: {
    required: ['This can’t be blank.', 'Hindi ito puwedeng blangko.'],
    tooLong: [
      'Too long. Use at most {{limit}} characters.',
      'Masyadong mahaba. Hanggang {{limit}} character lang.',
    ],
    email: [
      'Type an e-mail address, like juan@example.com.',
      'Mag-type ng e-mail address, gaya ng juan@example.com.',
    ],
    code: ['The code has 6 digits.', 'May 6 na numero ang code.'],
    pollName: ['Use 2 to 20 letters and spaces.', 'Gumamit ng 2 hanggang 20 letra at espasyo.'],
    futureDate: ['This can’t be in the future.', 'Hindi puwedeng petsa na hindi pa dumarating.'],
    pastMoment: [
      'That time has passed. Choose a later one.',
      'Lumipas na ang oras na iyan. Pumili ng iba.',
    ],
    photo: ['Add at least one photo.', 'Maglagay ng kahit isang litrato.'],
    pin: ['Confirm the spot on the map.', 'Kumpirmahin ang puwesto sa mapa.'],
    choice: ['Choose one.', 'Pumili ng isa.'],
    invalid: ['Check this field.', 'Pakitingnan ulit ito.'],
  },
} as const satisfies Strings;
