import type { Profile } from '@kapitaso/contract/dogs';

import { TAGLINE } from '../../mail/letter';
import type { Subject } from '../dog/subject';
import {
  callToAction,
  inMemory,
  lastSeenOf,
  lifeDatesOf,
  namelessOf,
  placeOf,
  statusOf,
} from '../dog/wording';
import { otherVoice, type Voice } from '../voice';
import { drawable } from './drawable';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

/** All that a link's picture shows, so that its fingerprint changes exactly when the picture does. */
export interface Preview {
  look: 'missing' | 'found' | 'stray' | 'memorial';
  photoKey: string | undefined;
  badge: string;
  name: string;
  lead: string;
  detail: string;
  action: string;
}

function wordsFor({ dog, memorial }: Subject, voice: Voice): Omit<Preview, 'photoKey' | 'name'> {
  const { say } = voice;
  const badge = statusOf(dog, voice);
  const place = placeOf({ ...dog, city: dog.city.replace(/ City$/, '\u00a0City') });

  if (memorial) {
    const detail = lifeDatesOf(memorial, voice).join('\n');
    return {
      look: 'memorial',
      badge: inMemory(voice),
      lead: place,
      detail,
      action: callToAction(dog, voice),
    };
  }
  if (dog.status === 'missing') {
    return {
      look: 'missing',
      badge: `${badge} · ${statusOf(dog, otherVoice(voice))}`,
      lead: say(`Last seen in ${place}`, `Huling nakita sa ${place}`),
      detail: lastSeenOf(dog, voice),
      action: say('Seen them? Tell the owner here', 'Nakita mo siya? Sabihin dito'),
    };
  }
  if (dog.status === 'found') {
    return {
      look: 'found',
      badge,
      lead: say('Safe at home again!', 'Ligtas na siyang nakauwi!'),
      detail: say('Salamat, neighbours.', 'Salamat, mga kapitbahay.'),
      action: TAGLINE[voice.language],
    };
  }
  return {
    look: 'stray',
    badge,
    lead: place,
    detail: dog.name
      ? say('Looked after by neighbours', 'Alaga ng mga kapitbahay')
      : say('The neighbours are choosing a name', 'Pumipili na ang mga kapitbahay'),
    action: dog.name ? TAGLINE[voice.language] : callToAction(dog, voice),
  };
}

/** A name with nothing in it that our fonts can draw gives way to a few words. */
export function drawnName(dog: Profile, voice: Voice): string {
  if (!dog.name) return namelessOf(dog, voice);
  const standIn =
    dog.status === 'missing'
      ? voice.say('Have you seen me?', 'Nakita mo ba ako?')
      : voice.say('A good dog', 'Mabait na aso');
  return drawable(dog.name) || standIn;
}

export function previewOf(subject: Subject, voice: Voice): Preview {
  const { dog } = subject;
  return { photoKey: dog.photoKeys[0], name: drawnName(dog, voice), ...wordsFor(subject, voice) };
}
