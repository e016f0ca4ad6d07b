import { randomUUID } from 'node:crypto';

import { Person } from '../../test/support/person';
import { describe, type Life, logEntry } from './life';
import type { MissingPetStory } from './story';
import { type Happening, momentAgo } from './timeline';

export async function missingPetLife(life: Life<MissingPetStory>): Promise<Happening[]> {
  const { dev, story, id, began, now, neighbours, chance } = life;
  const { name, description, found, entries = [] } = story;
  const owner = await new Person(dev).signIn(dev, story.owner);
  const report = {
    ...(await describe(life, owner)),
    kind: 'missingPet',
    name,
    description,
    ownerPetId: randomUUID(),
    lastSeenAt: began,
  };
  const happenings: Happening[] = await Promise.all(
    entries.map((entry) =>
      logEntry(life, entry[1] === 'tagNote' ? owner : chance.pick(neighbours), entry),
    ),
  );
  happenings.push({ at: began, happen: () => owner.post('/dogs', report) });
  if (found)
    happenings.push({
      at: momentAgo(now, found, chance),
      happen: () => owner.post(`/dogs/${id}/found`),
    });
  return happenings;
}
