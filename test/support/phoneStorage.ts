import type { Person } from './person';

/** What a browser has stored once this person has pressed Start, or signed in. */
export async function phoneStorageOf(person: Person, origin: string) {
  const { isAnonymous } = await person.get('/account');
  const state = { stage: 'started', session: { ...person.session, isAnonymous } };
  const localStorage = [
    { name: 'kapitaso.store.session', value: JSON.stringify({ state, version: 1 }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
