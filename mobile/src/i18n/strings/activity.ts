import type { Strings } from '@/i18n/pairs';

export const activity = {
  title: ['Recent activity', 'Mga huling ganap'],
  filter: ['Show activity', 'Ipakita'],
  filters: {
    all: ['All', 'Lahat'],
    notes: ['Notes', 'Notes'],
    care: ['Care', 'Alaga'],
    sightings: ['Sightings', 'Nakita'],
  },
  empty: {
    all: ['Nothing logged yet.', 'Wala pang naitatala.'],
    notes: [
      'No notes yet. Tell the next neighbour what you know.',
      'Wala pang note. Ikuwento sa susunod na kapitbahay ang alam mo.',
    ],
    care: [
      'No feedings or vet visits logged yet.',
      'Wala pang naitalang pagpapakain o pagpapa-vet.',
    ],
    sightings: ['No sightings logged yet.', 'Wala pang nagtatala na nakita siya.'],
  },
  taggedIn: ['Tagged in {{barangay}}', 'Na-tag sa {{barangay}}'],
  seenIn: ['Seen in {{barangay}}', 'Nakita sa {{barangay}}'],
  namedAs: ['Named {{name}} by the neighbours', 'Pinangalanang {{name}} ng mga kapitbahay'],
  ownerUpdate: ['Update from the owner', 'Update mula sa may-ari'],
  withMe: ['Safe with a finder', 'Ligtas sa nakapulot'],
  private: [
    'Only the owner and the finder see this',
    'May-ari at nakapulot lang ang nakakakita nito',
  ],
  types: {
    tagNote: ['Note', 'Note'],
    feeding: ['Feeding', 'Pagpapakain'],
    vetVisit: ['Vet visit', 'Pagpapa-vet'],
    sighting: ['Sighting', 'Nakita'],
    named: ['Named', 'Pinangalanan'],
    found: ['Back home', 'Nakauwi na'],
    deceased: ['Passed away', 'Pumanaw na'],
  },
  fedTimes: ['Fed {{times}} times', 'Pinakain nang {{times}} beses'],
  edited: ['edited', 'na-edit'],
  entryOptions: ['Options for this entry', 'Mga opsyon para rito'],
  logCare: ['Log care', 'Itala ang alaga'],
  careType: ['What did you do?', 'Ano ang ginawa mo?'],
  careExample: ['Rice and sardines, ate it all', 'Kanin at sardinas, naubos lahat'],
  iFed: ['I fed them', 'Pinakain ko'],
  iFedDog: ['I fed them: {{name}}', 'Pinakain ko: {{name}}'],
  addNote: ['Add note', 'Mag-note'],
  noteNeeded: [
    'Write a note, or add a photo or a condition.',
    'Sumulat ng note, o maglagay ng litrato o kalagayan.',
  ],
  conditionHint: ['Shown as a badge for 14 days.', 'Makikita bilang badge nang 14 na araw.'],
  seenHere: ['Seen here', 'Nakita rito'],
  seenExample: ['By the tricycle stand, looks well', 'Sa may TODA, mukhang maayos naman'],
  logged: {
    tagNote: ['Note added', 'Naidagdag ang note'],
    feeding: ['Feeding logged. Salamat!', 'Naitala ang pagpapakain. Salamat!'],
    vetVisit: ['Vet visit logged. Salamat!', 'Naitala ang pagpapa-vet. Salamat!'],
    sighting: ['Sighting logged', 'Naitala na nakita mo siya'],
  },
  editNote: ['Edit note', 'I-edit ang note'],
  deleteTitle: ['Delete this entry?', 'Burahin ito?'],
  deleteBody: [
    'Its note and photos are removed for everyone.',
    'Mawawala para sa lahat ang note at litrato nito.',
  ],
  deleteFirstBody: [
    'The note is removed for everyone. The dog stays tagged.',
    'Mawawala para sa lahat ang note. Mananatili siyang naka-tag.',
  ],
} as const satisfies Strings;
