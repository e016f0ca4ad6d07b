import { manilaDate } from '@kapitaso/contract/manila';
import type { FullMemorial, Memorial } from '@kapitaso/contract/memorials';
import type { TFunction } from 'i18next';

import type { PetFarewell, PrivatePet } from '@/domain/pets';

import { placeName } from './placeWords';
import type { TimeWords } from './timeWords';

/** Who is remembered, ready to show: a dog of the street, or the user's own pet. */
export interface Epitaph {
  name: string;
  photo: string | null | undefined;
  dates: string[];
  /** Null for the user's own pet. */
  place: string | null;
}

export interface Chapter {
  kind: 'tagged' | 'lost' | 'named' | 'fed' | 'vet' | 'found' | 'passed';
  title: string;
  caption?: string;
  quote?: string | null;
}

export interface LifeWords {
  ofDog: (memorial: Memorial) => Epitaph;
  ofPet: (pet: PrivatePet, farewell: PetFarewell) => Epitaph;
  /** Only what the records hold: a dog that nobody fed has no line about feeding. */
  chapters: (memorial: FullMemorial) => Chapter[];
  /** "once", "3 times" */
  times: (count: number) => string;
}

export function lifeWords(t: TFunction, date: TimeWords['date']): LifeWords {
  const times = (count: number): string => t('alaala.life.times', { count });
  const ending = (passedOn: string | null, toldAt: string): string =>
    passedOn
      ? t('alaala.passed', { date: date(passedOn) })
      : t('alaala.rememberedSince', { date: date(toldAt) });

  function ofDog({ dog, passedOn, createdAt }: Memorial): Epitaph {
    // Some dogs are tagged after their death, so that they can be remembered.
    const knownAlive = !passedOn || manilaDate(new Date(dog.createdAt)) <= passedOn;
    const beginning = knownAlive ? [t('profile.knownSince', { date: date(dog.createdAt) })] : [];
    return {
      name: dog.name ?? t('alaala.nameless'),
      photo: dog.photoKeys[0],
      dates: [...beginning, ending(passedOn, createdAt)],
      place: placeName(dog),
    };
  }

  function ofPet({ name, photo, birthday }: PrivatePet, { passedOn, at }: PetFarewell): Epitaph {
    const beginning = birthday ? [t('alaala.born', { date: date(birthday) })] : [];
    return { name, photo, dates: [...beginning, ending(passedOn, at)], place: null };
  }

  function chapters(memorial: FullMemorial): Chapter[] {
    const { dog, firstTagged, naming, life, passedOn } = memorial;
    const first = dog.kind === 'stray' ? 'tagged' : 'lost';
    const all: (Chapter | false)[] = [
      {
        kind: first,
        title: t(`alaala.life.${first}`, { place: placeName(firstTagged) }),
        caption: date(firstTagged.at),
        quote: memorial.firstNote,
      },
      naming !== null &&
        dog.name !== null && {
          kind: 'named',
          title: t('alaala.life.named', { name: dog.name }),
          caption: `${date(naming.at)} · ${t('alaala.life.votes', { votes: naming.votes, count: naming.voters })}`,
        },
      life.feedings > 0 && {
        kind: 'fed',
        title:
          memorial.feeders > 0
            ? t('alaala.life.fedBy', { times: times(life.feedings), count: memorial.feeders })
            : t('alaala.life.fed', { times: times(life.feedings) }),
      },
      life.vetVisits > 0 && {
        kind: 'vet',
        title: t('alaala.life.vet', { times: times(life.vetVisits) }),
      },
      dog.foundAt !== null && {
        kind: 'found',
        title: t('alaala.life.found'),
        caption: date(dog.foundAt),
      },
      {
        kind: 'passed',
        title: t(passedOn ? 'alaala.life.passed' : 'alaala.life.goodbye'),
        caption: date(passedOn ?? memorial.createdAt),
      },
    ];
    return all.filter((chapter) => chapter !== false);
  }

  return { ofDog, ofPet, chapters, times };
}
