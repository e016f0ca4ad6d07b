import type { Strings } from '@/i18n/pairs';

export const signIn = {
  title: ['Sign in', 'Mag-sign in'],
  reasons: {
    general: {
      title: ['Welcome, neighbour', 'Tuloy ka, kapitbahay'],
      body: [
        'Follow dogs, report a missing pet and keep your posts on any phone.',
        'Mag-follow ng aso, mag-report ng nawawala, at dalhin ang mga post mo sa kahit anong phone.',
      ],
    },
    follow: {
      title: ['Sign in to follow', 'Mag-sign in para mag-follow'],
      body: [
        'We’ll tell you when a neighbour feeds this dog, sees them or takes them to the vet.',
        'Sasabihan ka namin kapag may nagpakain, nakakita o nagdala sa kanya sa vet.',
      ],
    },
    reportMissing: {
      title: ['One last step', 'Huling hakbang na'],
      body: [
        'Sign in so that every sighting reaches you. Your report is saved, and goes out right after.',
        'Mag-sign in para umabot sa iyo ang bawat balita. Naka-save ang report mo, at ipo-post agad.',
      ],
    },
  },
  email: ['E-mail address', 'E-mail address'],
  emailExample: ['juan@example.com', 'juan@example.com'],
  promises: {
    noPassword: [
      'No password. New here? This signs you up.',
      'Walang password, bago ka man o hindi.',
    ],
    private: ['Your address is never shown to anyone.', 'Walang makakakita ng e-mail mo.'],
    kept: ['All that you’ve posted stays yours.', 'Sa iyo pa rin ang lahat ng na-post mo.'],
  },
  sendCode: ['Send me a code', 'Padalhan ako ng code'],
  checkMail: ['Check your e-mail', 'Tingnan ang e-mail mo'],
  sentTo: ['We sent a code and a link to', 'Nagpadala kami ng code at link sa'],
  code: ['6-digit code', '6-digit na code'],
  codeHint: [
    'Type the code or open the link within {{minutes}} minutes. Not there? Look in Spam.',
    'I-type ang code o buksan ang link sa loob ng {{minutes}} minuto. Wala? Tingnan sa Spam.',
  ],
  wrongCode: [
    'That code is wrong, used or expired. After {{tries}} wrong tries you need a new one.',
    'Mali, nagamit na o expired ang code. Pagkatapos ng {{tries}} mali, kailangan na ng bago.',
  ],
  resend: ['Send again', 'Ipadala ulit'],
  resendIn: ['Send again in {{seconds}} s', 'Ipadala ulit sa {{seconds}} s'],
  resent: ['A new code is on its way', 'Parating na ang bagong code'],
  changeAddress: ['Change address', 'Palitan ang e-mail'],
  done: ['You’re signed in', 'Naka-sign in ka na'],
  link: {
    title: ['Is this you?', 'Ikaw ba ito?'],
    body: ['This link signs you in as', 'Isa-sign in ka ng link na ito bilang'],
    joins: [
      'What you’ve posted from this device joins that account. Go on only if the address is yours.',
      'Mapupunta sa account na iyon ang mga na-post mo sa device na ito. Tumuloy lang kung sa iyo ang e-mail.',
    ],
    elsewhere: [
      'Started in the app or another browser? Type the mail’s code there instead, so that your posts come along.',
      'Sa app o ibang browser ka nagsimula? Doon i-type ang code sa e-mail, para kasama ang mga post mo.',
    ],
    replaces: [
      'You’re signed in as {{email}}. Going on signs that account out on this device.',
      'Naka-sign in ka bilang {{email}}. Kapag tumuloy, masa-sign out iyon sa device na ito.',
    ],
    goOn: ['Yes, sign me in', 'Oo, i-sign in ako'],
    switch: ['Switch account', 'Lumipat ng account'],
    notNow: ['Not now', 'Hindi muna'],
    already: ['You’re already signed in', 'Naka-sign in ka na'],
    alreadyBody: [
      'This device is signed in as {{email}}.',
      'Naka-sign in ang device na ito bilang {{email}}.',
    ],
    carryOn: ['Continue', 'Magpatuloy'],
    spent: ['This link no longer works', 'Hindi na gumagana ang link'],
    spentBody: [
      'A link works once, for {{minutes}} minutes.',
      'Isang beses lang gumagana ang link, sa loob ng {{minutes}} minuto.',
    ],
    newLink: ['Get a new link', 'Kumuha ng bagong link'],
  },
} as const satisfies Strings;
