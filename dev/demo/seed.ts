import type { Dog } from '@kapitaso/contract/dogs';

import { Person } from '../../test/support/person';
import type { DevServer } from '../server';
import { lifeOf } from './life';
import { missingPetLife } from './missingPetLife';
import { gatherNeighbours } from './people';
import { rememberedLife } from './rememberedLife';
import { MEMORIALS } from './stories/memorials';
import { MISSING_PETS } from './stories/missingPets';
import { NEAR_THE_CAMPUS } from './stories/nearTheCampus';
import { SIKATUNA_AND_MALAYA } from './stories/sikatunaAndMalaya';
import { TEACHERS_VILLAGE } from './stories/teachersVillage';
import { strayLife } from './strayLife';
import { relive } from './timeline';

const STRAYS = [...TEACHERS_VILLAGE, ...NEAR_THE_CAMPUS, ...SIKATUNA_AND_MALAYA];

/** Fills the Followed filter of the carer's test login. */
async function followDogsInNeed(dev: DevServer): Promise<void> {
  const carer = await new Person(dev).signIn(dev, 'carer@kapitaso.test');
  const dogs: Dog[] = await carer.list('/dogs');
  const inNeed = dogs.filter(({ conditions }) => conditions.length > 0);
  await Promise.all(inNeed.map(({ id }) => carer.put(`/dogs/${id}/follow`)));
}

/** Winds the clock back, and lives the neighbourhood's last two years through the API. */
export async function seedDemo(dev: DevServer): Promise<void> {
  const around = { dev, now: new Date(), neighbours: await gatherNeighbours(dev) };
  const lives = await Promise.all([
    ...STRAYS.map((story) => strayLife(lifeOf(story, around))),
    ...MISSING_PETS.map((story) => missingPetLife(lifeOf(story, around))),
    ...MEMORIALS.map((story) => rememberedLife(lifeOf(story, around))),
  ]);
  try {
    await relive(lives.flat(), (time) => {
      dev.clock.aheadMs = time.getTime() - Date.now();
      return dev.jobs.runDue();
    });
  } finally {
    dev.clock.aheadMs = 0;
  }
  await followDogsInNeed(dev);
  // No alert is left waiting to land in the next server's mailbox.
  await dev.jobs.runDue();
}
