import type { Strings } from '@/i18n/pairs';

export const missing = {
  reportAgain: ['Report missing again', 'I-report ulit na nawawala'],
  form: {
    step: ['Step {{step}} of 2', 'Hakbang {{step}} sa 2'],
    lastSeen: ['Where did you last see {{name}}?', 'Saan mo huling nakita si {{name}}?'],
    pinHint: [
      'Lost from home? Pin the corner, not your gate.',
      'Sa bahay nawala? Kanto ang i-pin, huwag ang gate.',
    ],
    when: ['Last seen', 'Huling nakita'],
    looks: ['What should neighbours look for?', 'Paano siya makikilala?'],
    photoHint: ['The first one goes on the poster.', 'Ang una ang ilalagay sa poster.'],
    description: ['Description', 'Itsura at ugali'],
    descriptionHint: [
      'Size, collar, and how to approach them.',
      'Laki, collar, at paano siya lalapitan.',
    ],
    descriptionExample: [
      'Knee-high, red collar. Ran from fireworks. Comes for pandesal.',
      'Hanggang tuhod, pula ang collar. Natakot sa paputok. Lumalapit sa pandesal.',
    ],
    maskTitle: ['No phone number needed', 'Hindi kailangan ang number mo'],
    maskBody: [
      'Scammers call the owners of missing pets, so numbers, e-mail addresses and links are hidden. Every sighting reaches you here and by e-mail.',
      'Tinatawagan ng mga scammer ang nawawalan ng alaga, kaya itinatago ang mga number, e-mail at link. Makakarating sa iyo rito at sa e-mail ang bawat balita.',
    ],
    review: ['Review report', 'I-review ang report'],
    refused: ['Your report wasn’t published', 'Hindi na-publish ang report mo'],
  },
  review: {
    heading: ['This is what everyone will see', 'Ito ang makikita ng lahat'],
    masked: [
      'We hid the contact details you typed, to keep scammers away.',
      'Itinago namin ang contact details na isinulat mo, para iwas-scam.',
    ],
    privateTitle: ['Stays private', 'Mananatiling pribado'],
    privateBody: [
      'Your name and e-mail address, and {{name}}’s birthday, notes and reminders.',
      'Ang pangalan at e-mail mo, at ang birthday, notes at mga paalala ni {{name}}.',
    ],
    signInNext: [
      'Next you’ll sign in, so sightings can reach you.',
      'Magsa-sign in ka muna, para mabalitaan ka.',
    ],
    publish: ['Publish report', 'I-publish ang report'],
    published: [
      'Published. Neighbours can now look out for {{name}}.',
      'Naka-publish na. Maaabangan na ng mga kapitbahay si {{name}}.',
    ],
  },
  shareMissing: [
    '{{name}} is missing, last seen in {{place}}. If you see them, tell the owner here:',
    'Nawawala si {{name}}, huling nakita sa {{place}}. Kung makita mo siya, sabihan dito ang may-ari:',
  ],
  shareLink: ['Share link', 'I-share ang link'],
  showMore: ['Show {{more}} more', 'Ipakita ang {{more}} pa'],
  poster: ['Print poster', 'I-print ang poster'],
  update: {
    post: ['Post an update', 'Mag-post ng update'],
    example: [
      'Still missing. We search near the market every evening.',
      'Nawawala pa rin. Gabi-gabi kaming naghahanap sa may palengke.',
    ],
  },
  correct: {
    title: ['Correct the report', 'Itama ang report'],
    done: ['Report corrected', 'Naitama na ang report'],
  },
  withdraw: {
    action: ['Withdraw the report', 'Bawiin ang report'],
    title: ['Withdraw this report?', 'Bawiin ang report na ito?'],
    body: [
      'Its page, photos and sightings are removed for good, and posters stop working.',
      'Mabubura nang tuluyan ang page, litrato at mga tala, at hindi na gagana ang mga poster.',
    ],
    ifHome: [
      'If {{name}} is home, use “Mark as Found” instead.',
      'Kung kasama mo na si {{name}}, “Nakauwi na” ang piliin.',
    ],
    confirm: ['Withdraw', 'Bawiin'],
    done: ['Report withdrawn', 'Nabawi na ang report'],
  },
  steps: {
    title: ['What to do first', 'Mga dapat unahin'],
    progress: ['{{done}} of {{total}} done', '{{done}} sa {{total}} ang tapos'],
    streets: {
      title: ['Walk the nearest streets', 'Ikutin ang mga kalapit na kalye'],
      body: [
        'Call calmly, and leave their bedding by your gate.',
        'Tawagin siya nang mahinahon, at iwan sa gate ang higaan niya.',
      ],
    },
    pound: {
      title: ['Visit the city pound today', 'Puntahan agad ang city pound'],
      body: [
        'Some hold a dog for only 3 days. Bring a photo and the anti-rabies card.',
        'May pound na 3 araw lang ang palugit. Magdala ng litrato at anti-rabies card.',
      ],
    },
    barangay: {
      title: ['Tell the barangay hall', 'Ipaalam sa barangay hall'],
      body: [
        'Have it put in the blotter, and ask about the tanods’ rounds and CCTV.',
        'Ipa-blotter, magtanong sa mga tanod, at ipasilip ang CCTV.',
      ],
    },
    groups: {
      title: ['Spread the link', 'Ikalat ang link'],
      body: [
        'In your barangay’s Facebook groups and group chats.',
        'Sa mga Facebook group at GC ng barangay ninyo.',
      ],
    },
    posters: {
      title: ['Put up posters', 'Magpaskil ng poster'],
      body: [
        'At sari-sari stores, tricycle terminals, guardhouses and vets.',
        'Sa sari-sari store, terminal ng tricycle, guardhouse at vet.',
      ],
    },
  },
  lookAlikes: {
    title: ['Strays that look alike', 'Mga aspin na kahawig niya'],
    none: [
      'None tagged within 2 km. We’ll tell you when one is.',
      'Wala pang na-tag sa loob ng 2 km. Sasabihan ka namin kapag mayroon na.',
    ],
    needColours: [
      'Add {{name}}’s colours to the report, and we’ll watch for strays that match.',
      'Ilagay sa report ang kulay ni {{name}}, at aabangan namin ang mga kahawig niya.',
    ],
    addColours: ['Add colours', 'Ilagay ang kulay'],
    tagged: ['Tagged {{ago}}', 'Na-tag: {{ago}}'],
  },
  finder: {
    title: ['Someone says {{name}} is safe with them', 'May nagsabing nasa kanya si {{name}}'],
    another: ['Another finder’s report', 'May iba pang nagsabi'],
    scamTitle: ['Before you go', 'Bago ka pumunta'],
    scamBody: [
      'Never send money, load or a code first. Meet by day in a public place, like the barangay hall, and bring someone along.',
      'Huwag munang magpadala ng pera, load o code. Makipagkita nang may araw sa mataong lugar, gaya ng barangay hall, at magsama ng kakilala.',
    ],
  },
  found: {
    action: ['Mark as Found', 'Nakauwi na'],
    ask: ['Is {{name}} back with you?', 'Kasama mo na ba si {{name}}?'],
    askBody: [
      'The search ends, and everyone who sent a sighting gets the good news.',
      'Matatapos ang paghahanap, at mababalitaan ang lahat ng nakakita sa kanya.',
    ],
    confirm: ['Yes, back home', 'Oo, nakauwi na'],
    title: ['{{name}} is home!', 'Nakauwi na si {{name}}!'],
    thanks: [
      'Salamat to every neighbour who kept an eye out.',
      'Salamat sa bawat kapitbahay na nag-abang.',
    ],
    since: ['Found {{when}}', 'Nahanap: {{when}}'],
    feedLine: ['Home again. Salamat, neighbours!', 'Nakauwi na. Salamat, mga kapitbahay!'],
    minutes_one: ['minute away', 'minutong nawala'],
    minutes_other: ['minutes away', 'minutong nawala'],
    hours_one: ['hour away', 'oras na nawala'],
    hours_other: ['hours away', 'oras na nawala'],
    days_one: ['day away', 'araw na nawala'],
    days_other: ['days away', 'araw na nawala'],
    sightings_one: ['sighting', 'beses nakita'],
    sightings_other: ['sightings', 'beses nakita'],
    barangays_one: ['barangay', 'barangay'],
    barangays_other: ['barangays', 'barangay'],
    share: ['Share the good news', 'I-share ang magandang balita'],
  },
  own: {
    view: ['View the report', 'Tingnan ang report'],
    waiting: ['The report is waiting to be sent.', 'Ipapadala pa ang report.'],
    elsewhere: ['Your reports', 'Mga report mo'],
    hiddenTitle: [
      'A moderator hid {{name}}’s report',
      'Itinago ng moderator ang report kay {{name}}',
    ],
    hiddenBody: [
      'Neighbours can’t see it. Withdraw it if you want to make a new one.',
      'Hindi ito nakikita ng mga kapitbahay. Bawiin ito kung gagawa ka ng bago.',
    ],
    fateTitle: ['What about the missing report?', 'Paano ang report na nawawala siya?'],
    fateBody: [
      '{{name}}’s report is still open. If you keep it, you’ll find it in My Aspins. Withdrawing removes it for good.',
      'Bukas pa ang report kay {{name}}. Kung itutuloy mo, makikita ito sa Mga Aspin Ko. Mabubura ito nang tuluyan kapag binawi.',
    ],
    keep: ['Keep the report', 'Ituloy ang report'],
  },
} as const satisfies Strings;
