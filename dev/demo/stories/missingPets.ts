import {
  days,
  hours,
  krusNaLigas,
  malaya,
  type MissingPetStory,
  sikatuna,
  teachersEast,
  teachersWest,
  upVillage,
} from '../story';

/** A `tagNote` here is an update from the owner. */
export const MISSING_PETS: MissingPetStory[] = [
  {
    name: 'Biscuit',
    owner: 'owner@kapitaso.test',
    sex: 'f',
    look: { coat: 'tan', ears: 'floppy', markings: ['blaze', 'bib', 'socks'], collar: '#D8433A' },
    shots: [
      ['gate', 'tilt', 'calm'],
      ['bougainvillea', 'standing', 'grin'],
    ],
    marks: 'Puting guhit sa noo, pulang collar na may bilog na tag.',
    description:
      'Nakalusot sa gate nang may nagpaputok. 3 years old, 12 kg, spayed. Mabait pero takot na takot ngayon, kaya huwag po siyang habulin. Lumalapit siya sa kaluskos ng plastic ng tinapay. Gabi-gabi siyang hinihintay ng anak ko sa pinto.',
    pin: teachersWest(14.64352, 121.05618),
    since: hours(29),
    entries: [
      [
        hours(24),
        'sighting',
        'Tumatakbo papuntang Maginhawa, nakababa ang buntot.',
        { pin: teachersWest(14.64478, 121.05702) },
      ],
      [
        hours(15),
        'sighting',
        'Uminom sa timba sa car wash. Suot pa ang pulang collar.',
        { pin: teachersEast(14.64431, 121.05925) },
      ],
      [
        hours(9),
        'tagNote',
        'Salamat po sa lahat ng tumitingin. Iniwan namin ang kumot niya sa labas ng gate.',
      ],
      [
        hours(1.1),
        'sighting',
        'Nasa pila ng tricycle, mukhang pagod pero walang sugat. Binigyan namin ng tubig.',
        { pin: teachersEast(14.64538, 121.06065), shot: ['tricycleStand', 'lying', 'hopeful'] },
      ],
    ],
  },
  {
    name: 'Bruno',
    owner: 'bruno@kapitaso.test',
    sex: 'm',
    look: {
      coat: 'black',
      ears: 'folded',
      markings: ['points'],
      build: 'stocky',
      bandana: '#2384BD',
    },
    shots: [
      ['bananaGrove', 'portrait', 'grin'],
      ['court', 'sitting', 'calm'],
    ],
    marks: 'Brown na kilay at dibdib. Asul na bandana.',
    description:
      'Sumunod sa delivery rider at hindi na nakabalik. 9 years old, 18 kg, medyo bingi. May maintenance siya para sa puso, kaya kailangan na niyang makauwi. Sasama siya sa kahit sinong may dalang pagkain.',
    pin: malaya(14.63572, 121.05528),
    since: days(4),
    entries: [
      [
        days(3),
        'sighting',
        'Nakaupo sa tapat ng ihawan, nakatitig sa isaw.',
        { pin: sikatuna(14.63668, 121.05795) },
      ],
      [
        hours(40),
        'sighting',
        'Mabagal na naglalakad sa gilid ng kalsada. Hindi lumingon nang tawagin.',
        { pin: sikatuna(14.63915, 121.06071) },
      ],
      [
        hours(6.5),
        'sighting',
        'Asong naka-asul na bandana, tulog sa tabi ng bigasan.',
        { pin: krusNaLigas(14.64172, 121.06215) },
      ],
    ],
  },
  {
    name: 'Mingming',
    owner: 'mingming@kapitaso.test',
    sex: 'f',
    look: {
      coat: 'white',
      ears: ['folded', 'pricked'],
      markings: ['eyePatch'],
      patches: 'brown',
      collar: '#8C5AA6',
    },
    shots: [['dusk', 'tilt', 'bliss']],
    marks: 'Brown ang tenga at isang mata. Violet na collar.',
    description:
      'Opo, aso siya. Si Lola ang nagpangalan. Nawala habang naglilipat kami ng bahay, at baka sinusubukan niyang bumalik sa dati naming tinitirhan.',
    pin: upVillage(14.64872, 121.05585),
    since: days(4),
    found: hours(5.5),
    entries: [
      [
        days(3),
        'sighting',
        'Tumawid sa pedestrian lane, in fairness.',
        { pin: upVillage(14.64691, 121.05562) },
      ],
      [
        hours(7),
        'sighting',
        'Nakahiga sa tapat ng apartment na may "For Rent". Ayaw umalis.',
        { pin: teachersWest(14.64462, 121.05541) },
      ],
      [
        hours(5.7),
        'tagNote',
        'Nasa lumang bahay nga namin siya! Yakap na siya ni Lola. Maraming salamat, mga kapitbahay.',
      ],
    ],
  },
];
