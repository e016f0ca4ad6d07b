import type { Dog } from '@kapitaso/contract/dogs';
import { DOG_WORDS } from '@kapitaso/contract/dogWords';
import type { FullMemorial } from '@kapitaso/contract/memorials';

import type { Voice } from '../voice';

// What a dog's page, picture and poster all say.

export function statusOf({ status }: Dog, { say }: Voice): string {
  const [english, filipino] = DOG_WORDS.status[status];
  return say<string>(english, filipino);
}

/** Stands in for the name of a dog that has none. */
export function namelessOf({ status }: Dog, { say }: Voice): string {
  if (status === 'deceased') return say('A beloved aspin', 'Mahal na aspin');
  return say('Unnamed aspin', 'Wala pang pangalan');
}

export function placeOf({ barangay, city }: { barangay: string; city: string }): string {
  return `${barangay}, ${city}`;
}

export function lastSeenOf(dog: Dog, { time }: Voice): string {
  return time(dog.lastSeenAt ?? dog.createdAt);
}

/** Sex, colours and temperament, as far as they are known. */
export function traitsOf({ sex, colours, temperament }: Dog, { say }: Voice): string[] {
  return [
    ...(sex === 'unknown' ? [] : [DOG_WORDS.sex[sex]]),
    ...colours.map((colour) => DOG_WORDS.colours[colour]),
    ...(temperament && temperament !== 'unknown' ? [DOG_WORDS.temperament[temperament]] : []),
  ].map(([english, filipino]) => say<string>(english, filipino));
}

export function timesOf(count: number, { say, number }: Voice): string {
  return say(count === 1 ? 'once' : `${number(count)} times`, `${number(count)} beses`);
}

export function lifeDatesOf(memorial: FullMemorial, { say, date }: Voice): [string, string] {
  const known = date(memorial.firstTagged.at);
  const ended = date(memorial.passedOn ?? memorial.createdAt);
  return [
    say(`Known since ${known}`, `Kilala mula ${known}`),
    memorial.passedOn
      ? say(`Passed away ${ended}`, `Pumanaw ${ended}`)
      : say(`Remembered since ${ended}`, `Inaalala mula ${ended}`),
  ];
}

export function inMemory({ say }: Voice): string {
  return say('In loving memory', 'Sa mapagmahal na alaala');
}

/** The one thing that a visitor is asked to do. */
export function callToAction({ status, name }: Dog, { say }: Voice): string {
  if (status === 'missing') return say('I saw them', 'Nakita ko siya');
  if (status === 'deceased') return say('Light a candle', 'Magsindi ng kandila');
  if (!name) return say('Vote for a name', 'Bumoto ng pangalan');
  return say('Open in Kapitaso', 'Buksan sa Kapitaso');
}
