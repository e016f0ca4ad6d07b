import { describe, expect, it } from 'vitest';

import type { Profile } from '@kapitaso/contract/dogs';
import { DAY_MS, MINUTE_MS } from '@kapitaso/contract/limits';
import { sql } from '@kapitaso/server/db/database';
import { closeDuePolls } from '@kapitaso/server/polls/lifecycle';

import type { Person } from '../support/person';
import { openTown, times } from '../support/town';

const { server, nobody, passersBy, member, pushesTo } = await openTown();

const suggest = (person: Person, dog: Profile, name: string) =>
  person.post(`/polls/${dog.poll?.id}/options`, { name });
const vote = (person: Person, dog: Profile, name: string) =>
  person.post(`/polls/${dog.poll?.id}/votes`, { name });

/** An unnamed dog, and a neighbour for each name who suggests it and votes for it. */
async function dogWithVotes(...names: string[]) {
  const tagger = await member();
  const dog = await tagger.tag();
  const voters = await passersBy(names.length);
  for (const [index, name] of names.entries()) {
    await suggest(voters[index], dog, name);
    await vote(voters[index], dog, name);
  }
  return { tagger, dog, voters };
}

describe('an open poll', () => {
  it('treats names that differ in case, spacing or accents as one option', async () => {
    const { dog, voters } = await dogWithVotes('Niño Bonito', ' NIN\u0303O  bonito', 'ninobonito');
    expect((await voters[2].profile(dog)).poll).toMatchObject({
      options: [{ name: 'Niño Bonito', votes: 3 }],
      myVote: 'Niño Bonito',
      mySuggestion: null,
    });
  });

  it('gives each person one suggestion and one vote, and takes a resend of either', async () => {
    const { dog, tagger } = await dogWithVotes('Tala');
    await times(3, () => suggest(tagger, dog, 'Ulap'));
    await expect(vote(tagger, dog, 'Wala')).rejects.toThrow('422 invalid');
    const [poll] = await times(3, () => vote(tagger, dog, 'Ulap'));

    expect(poll.options).toEqual([
      { name: 'Tala', votes: 1 },
      { name: 'Ulap', votes: 1 },
    ]);
    await expect(suggest(tagger, dog, 'Sinag')).rejects.toThrow('422 alreadySuggested');
    await expect(vote(tagger, dog, 'Tala')).rejects.toThrow('422 alreadyVoted');
  });

  it('holds five names, each of 2 to 20 letters and spaces, and none profane', async () => {
    const { dog, tagger } = await dogWithVotes('Puti', 'Puto', 'Cassie', 'Bobot', 'Batangas');
    for (const name of ['A', 'x'.repeat(21), 'R2D2', 'Tala!', '🐕🐕']) {
      await expect(suggest(tagger, dog, name)).rejects.toThrow('422 invalid: name');
    }
    await expect(suggest(tagger, dog, 'Gago')).rejects.toThrow('422 nameNotAllowed');
    await expect(suggest(tagger, dog, 'Sinag')).rejects.toThrow('422 pollFull');
  });
});

describe('a poll closes', () => {
  it('after 7 days with nobody looking, and the name can never change', async () => {
    const { dog, tagger, voters } = await dogWithVotes('Tala', 'Ulap', 'Ulap');
    await voters[2].patch('/account', { alerts: { pollResults: false } });
    await server.advance(7 * DAY_MS - 5 * MINUTE_MS);
    expect((await nobody.profile(dog)).name).toBeNull();
    await server.advance(5 * MINUTE_MS);

    const told = await Promise.all([tagger, ...voters].map(pushesTo));
    expect(told).toMatchObject([...Array(3).fill([{ title: 'Meet Ulap!' }]), []]);
    expect(await nobody.profile(dog)).toMatchObject({
      name: 'Ulap',
      nameLocked: true,
      latestNote: null,
      poll: { status: 'closed', winner: 'Ulap' },
    });
    expect((await nobody.activity(dog))[0]).toMatchObject({ type: 'named', note: 'Ulap' });

    await vote(voters[0], dog, 'Tala');
    await expect(vote(tagger, dog, 'Tala')).rejects.toThrow('422 pollClosed');
    await expect(tagger.patch(`/dogs/${dog.id}`, { name: 'Iba' })).rejects.toThrow(
      '422 nameLocked',
    );
    await expect(
      server.ctx.db.run(sql`update dogs set name = 'Iba' where id = ${dog.id}`),
    ).rejects.toThrow('never change');
  });

  it('a tie in favour of the earlier suggestion, once, though processes and a late vote race', async () => {
    const { dog, tagger } = await dogWithVotes('Ulap', 'Alon', 'Alon', 'Ulap');
    server.clock.aheadMs += 7 * DAY_MS;
    await Promise.all([
      expect(vote(tagger, dog, 'Alon')).rejects.toThrow('422 pollClosed'),
      times(3, () => closeDuePolls(server.ctx)),
    ]);

    expect(await nobody.activity(dog, '?type=named')).toMatchObject([{ note: 'Ulap' }]);
    expect(await pushesTo(tagger)).toHaveLength(1);
  });

  it('at the 20th vote, though it arrives with several others', async () => {
    const { dog, tagger } = await dogWithVotes('Tala');
    const votes = await Promise.allSettled(
      (await passersBy(24)).map((each) => vote(each, dog, 'Tala')),
    );

    expect(votes.filter(({ status }) => status === 'fulfilled')).toHaveLength(19);
    expect(await nobody.profile(dog)).toMatchObject({
      name: 'Tala',
      poll: { options: [{ votes: 20 }] },
    });
    expect(await nobody.activity(dog, '?type=named')).toHaveLength(1);
    expect(await pushesTo(tagger)).toHaveLength(1);
  });
});

describe('a poll gives no name', () => {
  it('with no votes, and reopens for 7 days at a time', async () => {
    const { dog, tagger } = await dogWithVotes();
    const { closesAt } = await suggest(tagger, dog, 'Tala');
    await server.advance(15 * DAY_MS);

    const { name, poll } = await nobody.profile(dog);
    expect([name, poll?.status]).toEqual([null, 'open']);
    expect(Date.parse(String(poll?.closesAt)) - Date.parse(closesAt)).toBe(14 * DAY_MS);
  });

  it('once the dog has died', async () => {
    const { dog, tagger } = await dogWithVotes('Tala');
    await tagger.reportDeath(dog);
    await expect(vote(tagger, dog, 'Tala')).rejects.toThrow('422 pollClosed');
    await server.advance(8 * DAY_MS);
    expect(await nobody.profile(dog)).toMatchObject({
      name: null,
      poll: { status: 'closed', winner: null },
    });
  });
});
