import { randomUUID } from 'node:crypto';

import type { CoatColour } from '@kapitaso/contract/vocabulary';

import type { Person } from '../../test/support/person';
import { type Chance, chanceFrom } from '../portraits/chance';
import { has, type Look } from '../portraits/looks';
import { paintPortrait, type Shot } from '../portraits/portrait';
import type { DevServer } from '../server';
import type { DogStory, Entry } from './story';
import { type Happening, momentAgo } from './timeline';

interface Neighbourhood {
  dev: DevServer;
  now: Date;
  neighbours: Person[];
}

/** What the happenings of one dog share. */
export interface Life<Story extends DogStory = DogStory> extends Neighbourhood {
  story: Story;
  id: string;
  began: Date;
  chance: Chance;
}

export function lifeOf<Story extends DogStory>(story: Story, around: Neighbourhood): Life<Story> {
  const chance = chanceFrom(story.name);
  return {
    ...around,
    story,
    chance,
    id: randomUUID(),
    began: momentAgo(around.now, story.since, chance),
  };
}

const photograph = async ({ story }: Life, by: Person, shot: Shot): Promise<string> =>
  by.upload(await paintPortrait(story.name, story.look, shot));

/** The colours that somebody looking at the portrait would tick. */
function coloursOf(look: Look): CoatColour[] {
  const colours = [look.coat];
  if (look.coat === 'spotted' || has(look, 'saddle') || has(look, 'eyePatch'))
    colours.push(look.patches ?? 'black');
  if (has(look, 'points')) colours.push('tan');
  if (has(look, 'blaze') || has(look, 'bib') || has(look, 'socks')) colours.push('white');
  return colours;
}

/** Uploads the dog's pictures, and gives the fields that strays and missing pets have in common. */
export async function describe(life: Life, by: Person): Promise<object> {
  const { shots, pin, sex, marks, look } = life.story;
  const photoKeys = await Promise.all(shots.map((shot) => photograph(life, by, shot)));
  return { clientId: life.id, photoKeys, ...pin, sex, marks, colours: coloursOf(look) };
}

export async function logEntry(
  life: Life,
  by: Person,
  [ago, type, note, extras = {}]: Entry,
): Promise<Happening & { id: string }> {
  const { conditions, pin, shot } = extras;
  const id = randomUUID();
  const at = momentAgo(life.now, ago, life.chance);
  const photoKey = shot && (await photograph(life, by, shot));
  const entry = { clientId: id, note, conditions, photoKey, at, ...pin };
  return { id, at, backdated: true, happen: () => by.log(life, type, entry) };
}
