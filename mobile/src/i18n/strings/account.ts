import type { Strings } from '@/i18n/pairs';

export const account = {
  title: ['Account', 'Account'],
  neighbour: ['Neighbour', 'Kapitbahay'],
  anonymous: ['Not signed in', 'Hindi naka-sign in'],
  moderator: ['Moderator', 'Moderator'],
  sections: {
    you: ['About you', 'Tungkol sa iyo'],
    community: ['Community', 'Komunidad'],
    help: ['Help', 'Tulong'],
  },
  name: {
    title: ['Display name', 'Pangalang ipapakita'],
    none: ['Shown as “a community member”', 'Lalabas bilang “isang kapitbahay”'],
    example: ['Ate Nena', 'Ate Nena'],
    question: ['What do we call you?', 'Ano’ng tawag sa iyo?'],
    hint: [
      'Shown beside your notes and feedings, but never on a missing pet.',
      'Makikita sa mga note at pagpapakain mo, pero hindi sa nawawalang alaga.',
    ],
  },
  home: {
    title: ['Home barangay', 'Barangay mo'],
    none: ['Not chosen yet', 'Wala pang napili'],
  },
  choices: {
    followedDogs: {
      title: ['Dogs you follow', 'Mga fina-follow mo'],
      subtitle: ['Feedings, vet visits and sightings', 'Kapag pinakain, na-vet o nakita'],
    },
    pollResults: {
      title: ['Naming polls', 'Botohan ng pangalan'],
      subtitle: ['When the winning name is in', 'Kapag may nanalo nang pangalan'],
    },
    lookAlikes: {
      title: ['Look-alikes', 'Mga kamukha'],
      subtitle: ['New strays like your missing pet', 'Aspin na kahawig ng nawawala mo'],
    },
    sightingEmails: {
      title: ['Sightings by e-mail', 'Balita sa e-mail'],
      subtitle: ['When someone sees your missing pet', 'Kapag may nakakita sa nawawala mo'],
    },
  },
  alwaysAlerted: [
    'A sighting of your missing pet always reaches your Alerts.',
    'Laging darating sa Mga alert kapag may nakakita sa nawawala mong alaga.',
  ],
  moderation: {
    title: ['Moderation', 'Moderation'],
    subtitle: ['Review what neighbours reported', 'Suriin ang mga ini-report ng kapitbahay'],
  },
  hidden: {
    title: ['Hidden people', 'Mga itinagong tao'],
    none: ['You see everyone’s posts', 'Kita mo ang post ng lahat'],
    some_one: ['Posts by {{count}} person are hidden', 'Nakatago ang post ng {{count}} tao'],
    some_other: ['Posts by {{count}} people are hidden', 'Nakatago ang post ng {{count}} tao'],
    question: ['Show their posts again?', 'Ipakita ulit ang mga post nila?'],
    body: [
      'Kapitaso never tells you who they are, so they all come back together.',
      'Hindi sinasabi ng Kapitaso kung sino sila, kaya sabay-sabay silang babalik.',
    ],
    confirm: ['Show again', 'Ipakita ulit'],
    done: ['Their posts are back', 'Kita na ulit ang mga post nila'],
  },
  rules: ['Community rules', 'Mga patakaran'],
  privacy: ['Privacy', 'Privacy'],
  support: ['Contact support', 'Humingi ng tulong'],
  noMailApp: ['Write to us at {{email}}', 'Sumulat sa amin sa {{email}}'],
  version: ['Kapitaso {{version}}', 'Kapitaso {{version}}'],
  unsent_one: [
    '{{count}} post hasn’t been sent yet. It stays on this device, and goes out under whoever uses Kapitaso here next.',
    '{{count}} post ang hindi pa naipapadala. Maiiwan sa device na ito, at ipapadala sa pangalan ng susunod na gagamit ng Kapitaso rito.',
  ],
  unsent_other: [
    '{{count}} posts haven’t been sent yet. They stay on this device, and go out under whoever uses Kapitaso here next.',
    '{{count}} post ang hindi pa naipapadala. Maiiwan sa device na ito, at ipapadala sa pangalan ng susunod na gagamit ng Kapitaso rito.',
  ],
  signOut: {
    title: ['Sign out', 'Mag-sign out'],
    question: ['Sign out?', 'Mag-sign out?'],
    body: [
      'Your alerts stop on this device. Your pets and their reminders stay here.',
      'Titigil ang mga alert mo sa device na ito. Maiiwan dito ang mga alaga mo at mga paalala nila.',
    ],
    anyway: ['Sign out anyway', 'Mag-sign out pa rin'],
    seeWaiting: ['See what’s waiting', 'Tingnan muna'],
    done: ['You’re signed out', 'Naka-sign out ka na'],
  },
  deletion: {
    title: ['Delete account', 'Burahin ang account'],
    question: ['Delete your account?', 'Burahin ang account mo?'],
    final: ['This can’t be undone.', 'Hindi na ito mababawi.'],
    goes: ['What goes', 'Ang mabubura'],
    address: [
      'Your e-mail address, and your sign-in on every device',
      'Ang e-mail mo, at ang sign-in mo sa lahat ng device',
    ],
    reports: [
      'Your follows and your open missing-pet reports',
      'Ang mga follow mo at mga bukas mong report ng nawawala',
    ],
    details: [
      'Your display name, barangay, votes and alerts',
      'Ang pangalan, barangay, mga boto at alert mo',
    ],
    stays: ['What stays', 'Ang maiiwan'],
    posts: [
      'Your tags, notes and feedings, from “a community member”. You can’t edit them afterwards',
      'Ang mga tag, note at pagpapakain mo, mula sa “isang kapitbahay”. Hindi mo na mae-edit ang mga iyon',
    ],
    pets: [
      'Your own pets and their reminders, on this device',
      'Ang mga alaga mo at mga paalala nila, sa device na ito',
    ],
    confirm: ['Delete my account', 'Burahin ang account ko'],
    done: ['Your account is deleted', 'Nabura na ang account mo'],
  },
} as const satisfies Strings;
