import { Person } from '../../test/support/person';
import type { DevServer } from '../server';

const DISPLAY_NAMES = [
  'Ate Luz',
  'Mang Ben',
  'Joy',
  'Kuya Dodong',
  'Tita Baby',
  'Migs',
  'Aling Nena',
  'Teacher Anne',
  'Jun sa TODA',
  'Bea',
  'Lolo Iking',
  'Niña',
  'Paolo',
  'Kag. Tess',
  'Marco',
  'Ella',
];

/** Enough for the busiest poll. Those past the list of names post as "a community member". */
const POPULATION = 24;

export function gatherNeighbours(dev: DevServer): Promise<Person[]> {
  return Promise.all(
    Array.from({ length: POPULATION }, async (_, index) => {
      const neighbour = await Person.anonymous(dev);
      await neighbour.patch('/account', { displayName: DISPLAY_NAMES[index] ?? null });
      return neighbour;
    }),
  );
}

/** With no name, somebody who has given none. */
export function neighbourCalled(neighbours: Person[], name: string | null): Person {
  const neighbour = neighbours[name ? DISPLAY_NAMES.indexOf(name) : POPULATION - 1];
  if (!neighbour) throw new Error(`No neighbour is called ${name}.`);
  return neighbour;
}
