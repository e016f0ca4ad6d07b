import type { Strings } from '@/i18n/pairs';

export const poll = {
  title: ['Naming poll', 'Botohan ng pangalan'],
  question: ['What shall we call this aspin?', 'Ano ang itatawag natin sa kanya?'],
  left: {
    days_one: ['1 day left', '{{count}} araw pa'],
    days_other: ['{{count}} days left', '{{count}} araw pa'],
    hours_one: ['1 hour left', '{{count}} oras na lang'],
    hours_other: ['{{count}} hours left', '{{count}} oras na lang'],
    minutes_one: ['1 minute left', '{{count}} minuto na lang'],
    minutes_other: ['{{count}} minutes left', '{{count}} minuto na lang'],
  },
  closing: ['Closing now', 'Magsasara na'],
  votes_one: ['1 vote', '{{count}} boto'],
  votes_other: ['{{count}} votes', '{{count}} boto'],
  leading: ['{{name}} is in the lead', 'Nangunguna ang {{name}}'],
  noVotes: ['No votes yet', 'Wala pang boto'],
  progress: ['{{votes}} of {{goal}} votes', '{{votes}} sa {{goal}} boto'],
  names: ['Names so far', 'Mga pagpipilian'],
  noNames: ['No names yet', 'Wala pang mungkahi'],
  noNamesBody: [
    'Be the first. Pick a Filipino favourite, or think of your own.',
    'Mauna ka na. Pumili sa mga paboritong pangalan, o mag-isip ng sarili mo.',
  ],
  voteNow: ['Vote now', 'Bumoto na'],
  standings: ['See the votes', 'Tingnan ang mga boto'],
  pick: ['Pick a name to vote', 'Pumili ng iboboto'],
  voteFor: ['Vote for {{name}}', 'Iboto ang {{name}}'],
  final: [
    'You have one vote, and it can’t be changed.',
    'Isa lang ang boto mo, at wala nang bawian.',
  ],
  voted: ['You voted for {{name}}', 'Ibinoto mo ang {{name}}'],
  yourVote: ['Your vote', 'Boto mo'],
  yourIdea: ['Your idea', 'Mungkahi mo'],
  invite: ['Ask neighbours to vote', 'Yayaing bumoto ang iba'],
  needsConnection: [
    'Voting needs a connection. Try again when you’re online.',
    'Kailangan ng koneksyon para bumoto. Subukan ulit kapag online ka na.',
  ],
  rules: [
    'The first name to reach {{goal}} votes wins, or the one in the lead when time is up. A tie goes to the earlier suggestion. The name stays for good.',
    'Panalo ang unang umabot sa {{goal}} boto, o ang nangunguna pag-ubos ng oras. Kapag tabla, panalo ang naunang mungkahi. Hindi na mababago ang pangalan.',
  ],
  suggest: {
    title: ['Suggest a name', 'Magmungkahi'],
    example: ['Type one, or pick below', 'Mag-type o pumili'],
    hint: ['You have one suggestion.', 'Isang beses ka lang makakapagmungkahi.'],
    ideas: ['Filipino favourites', 'Mga paboritong pangalan'],
    surprise: ['Surprise me', 'Bahala na'],
    ownIdea: [
      'That one isn’t on our list, and your own is welcome.',
      'Wala iyan sa listahan, pero puwedeng-puwede ang sarili mong ideya.',
    ],
    send: ['Add to the poll', 'Isali sa botohan'],
    added: ['{{name}} is in the poll.', 'Kasali na ang {{name}}.'],
    alreadyThere: [
      '{{name}} was already in the poll. You still have your suggestion.',
      'Kasali na pala ang {{name}}. Puwede ka pang magmungkahi ng iba.',
    ],
  },
  winner: ['Winner', 'Panalo'],
  meet: ['Meet {{name}}!', 'Siya na si {{name}}!'],
  namedByNeighbours: ['Named by the neighbours', 'Pinangalanan ng mga kapitbahay'],
  forGood: ['This name stays for good.', 'Habambuhay na niyang pangalan iyan.'],
  result: ['How the street voted', 'Resulta ng botohan'],
  toProfile: ['Go to the profile', 'Pumunta sa profile'],
  absent: {
    unsent: {
      title: ['The poll opens soon', 'Malapit nang magbotohan'],
      body: [
        'Neighbours can suggest names and vote as soon as your tag is sent.',
        'Makakapagmungkahi at makakaboto na ang mga kapitbahay pagka-send ng tag mo.',
      ],
    },
    stopped: {
      title: ['This poll has stopped', 'Itinigil na ang botohan'],
      body: ['It ended before a name was chosen.', 'Natapos ito bago pa may mapiling pangalan.'],
    },
    named: {
      title: ['Already called {{name}}', '{{name}} na ang tawag sa kanya'],
      body: [
        'Only a dog tagged without a name gets a poll.',
        'May botohan lang kapag walang pangalan ang aso nang i-tag.',
      ],
    },
  },
} as const satisfies Strings;
