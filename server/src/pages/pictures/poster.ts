import type { Profile } from '@kapitaso/contract/dogs';
import type { ServerInfo } from '@kapitaso/contract/serverInfo';
import type { Language } from '@kapitaso/contract/vocabulary';

import { lastSeenOf, placeOf, traitsOf } from '../dog/wording';
import type { Voice } from '../voice';
import { drawable } from './drawable';
import { drawnName } from './preview';

/** All that differs from one poster to the next. */
export interface Poster {
  look: 'poster';
  /** The one that comes first, where the poster speaks both. */
  language: Language;
  photoKey: string | undefined;
  name: string;
  place: string;
  time: string;
  traits: string;
  description: string;
  link: string;
}

export function posterOf(pet: Profile, voice: Voice, site: ServerInfo): Poster {
  return {
    look: 'poster',
    language: voice.language,
    photoKey: pet.photoKeys[0],
    name: drawnName(pet, voice),
    place: placeOf(pet),
    time: lastSeenOf(pet, voice),
    traits: [...traitsOf(pet, voice), drawable(pet.marks)].filter(Boolean).join(' · '),
    description: drawable(pet.description),
    link: `${site.publicUrl}/d/${pet.id}`,
  };
}
