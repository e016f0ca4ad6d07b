import { randomInt, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { TEXT_LIMITS } from '@kapitaso/contract/limits';

import { printPdf, readPage } from '../support/pages';
import { Person } from '../support/person';
import { barangayName, freshPlace } from '../support/places';
import { openTown, times } from '../support/town';

const { server, nobody, passerBy, passersBy, member, moderator, secondServer } = await openTown();

const pageOf = (dog: { id: string }, query = '') => readPage(nobody, `/d/${dog.id}${query}`);
const PARTS = ['', '/preview.jpg', '/poster.pdf'];

describe("a missing pet's page", () => {
  it('gives the trail in Manila time, and leads to a sighting and the poster', async () => {
    const owner = await member();
    const pet = await owner.reportMissing({ lastSeenAt: '2025-12-31T16:30:00Z', colours: ['tan'] });
    const elsewhere = freshPlace();
    await (
      await passerBy()
    ).see(pet, { ...elsewhere, at: '2026-01-02T09:05:00Z', note: 'Sa palengke' });
    await owner.log(pet, 'tagNote', { note: 'Still looking' });

    const page = await pageOf(pet);
    expect(page.text).toContain(
      `Last seen ${barangayName(elsewhere)}, Quezon City Fri, Jan 2, 2026, 5:05 PM`,
    );
    expect(page.text).toContain(
      `2 ${barangayName(elsewhere)} Fri, Jan 2, 2026, 5:05 PM Sa palengke 1 ${pet.barangay} Thu, Jan 1, 2026, 12:30 AM`,
    );
    expect(page.text).toContain('Update from the owner Still looking');
    expect(page.text).toContain('Tan Red collar');
    expect(page.links).toContain(`/app/dogs/${pet.id}/sighting`);
    expect(page.links).toContain(`/d/${pet.id}/poster.pdf?lang=en`);
    expect(page.openGraph).toMatchObject({
      title: 'Bantay is missing',
      description: expect.stringContaining('Red collar'),
      url: `${server.url}/d/${pet.id}`,
      image: expect.stringContaining(`${server.url}/d/${pet.id}/preview.jpg?v=`),
      'image:width': '1200',
      'image:height': '630',
    });
  });

  it('holds nothing that leads to a person, even when the owner asks for it', async () => {
    const [owner, sighter] = [await member(), await member()];
    await owner.patch('/account', { displayName: 'Aling Nena' });
    await sighter.patch('/account', { displayName: 'Mang Ben' });
    const pet = await owner.reportMissing({ description: 'Itim. Text 0917 123 4567' });
    await owner.log(pet, 'tagNote', { note: 'Write to nena@example.com' });
    await sighter.see(pet, { note: 'Sa kanto' });

    const { email } = await owner.get('/account');
    const [page, picture, poster] = await Promise.all(
      PARTS.map((part) => owner.get(`/d/${pet.id}${part}`)),
    );
    await owner.reportDeath(pet);
    await sighter.add(pet, 'memorial/messages', { text: 'Paalam' });
    const everything = [
      page,
      picture,
      poster,
      (await printPdf(poster)).text,
      await owner.get(`/d/${pet.id}`),
    ].join();

    expect(everything).toContain('Itim. Text •••');
    for (const secret of [
      email,
      owner.id,
      sighter.id,
      pet.ownerPetId,
      'Aling Nena',
      'Mang Ben',
      '123 4567',
      'nena@',
    ]) {
      expect(everything.includes(secret), secret).toBe(false);
    }
  });

  it('does not change by a byte for "Safe with me", and nor do its picture and poster', async () => {
    const [owner, finder] = [await member(), await passerBy()];
    const pet = await owner.reportMissing();
    const look = () =>
      Promise.all(
        PARTS.map(async (part) => (await owner.get(`/d/${pet.id}${part}`)).toString('latin1')),
      );

    const before = await look();
    await finder.see(pet, {
      ...freshPlace(),
      withMe: true,
      note: 'Nasa amin',
      photoKey: await finder.upload(),
    });
    expect(await look()).toEqual(before);
  });

  it('turns into good news once the pet is found, also for an old poster link', async () => {
    const owner = await member();
    const pet = await owner.reportMissing();
    await owner.post(`/dogs/${pet.id}/found`);

    const page = await pageOf(pet);
    expect(page.openGraph.title).toBe('Bantay is home!');
    expect(page.links.join()).not.toMatch(/sighting|poster/);
    expect(await pageOf(pet, '/poster.pdf')).toMatchObject({ status: 404, text: page.text });
  });
});

describe("a stray's page", () => {
  it('shows its notes, care and poll, and asks for a vote until it has a name', async () => {
    const tagger = await passerBy();
    const dog = await tagger.tag({ note: 'Natutulog sa bakery', conditions: ['thin'] });
    await tagger.log(dog, 'feeding');
    for (const step of ['options', 'votes'])
      await tagger.post(`/polls/${dog.poll?.id}/${step}`, { name: 'Tala' });

    const { text, links } = await pageOf(dog);
    for (const words of [
      'Natutulog sa bakery',
      'Thin',
      '1 Feedings',
      'Tala 1 vote',
      'Vote for a name',
    ]) {
      expect(text).toContain(words);
    }
    expect(links).toContain(`/app/dogs/${dog.id}`);
    expect((await pageOf(await tagger.tag({ name: 'Tagpi' }))).text).toMatch(
      /Tagpi.*Open in Kapitaso/,
    );
  });

  it('becomes a keepsake when the dog has died', async () => {
    const [tagger, friend] = [await passerBy(), await passerBy()];
    const dog = await tagger.tag({ name: 'Tagpi' });
    for (const feeder of [tagger, friend, friend]) await feeder.log(dog, 'feeding');
    await tagger.reportDeath(dog, { passedOn: '2026-01-01' });
    await friend.add(dog, 'memorial/messages', { text: 'Paalam, kaibigan' });
    await friend.post(`/dogs/${dog.id}/memorial/candles`);

    const { text, links, openGraph } = await pageOf(dog);
    expect(openGraph).toMatchObject({
      title: 'Remembering Tagpi',
      description: 'Mabait siya sa lahat.',
    });
    for (const words of [
      'Passed away Jan 1, 2026',
      '1 candle lit',
      'Fed 3 times by 2 neighbours',
      'Paalam, kaibigan',
    ]) {
      expect(text).toContain(words);
    }
    expect(links).toContain(`/app/dogs/${dog.id}/memorial`);
  });
});

describe('a link', () => {
  it('to a hidden, withdrawn, unknown or misspelt dog gets the same friendly page', async () => {
    const [owner, judge] = [await member(), await moderator()];
    const [stray, hidden, withdrawn] = [
      await owner.tag(),
      await owner.reportMissing(),
      await owner.reportMissing(),
    ];
    const { headers } = await nobody.send('GET', `/d/${hidden.id}/preview.jpg`);
    await nobody.get(`/d/${hidden.id}/poster.pdf`);

    for (const reporter of await passersBy(3)) await reporter.report(stray);
    await judge.post(`/moderation/dogs/${hidden.id}`, { action: 'hide' });
    await owner.delete(`/dogs/${withdrawn.id}`);

    const { html, text } = await pageOf({ id: randomUUID() });
    expect(text).toContain('This dog isn’t here any more');
    for (const id of [
      stray.id,
      hidden.id,
      withdrawn.id,
      'nope',
      '',
      '%E0%A4%A',
      'x'.repeat(300),
      'a/b',
    ]) {
      for (const part of PARTS) {
        const reply = await readPage(judge, `/d/${id}${part}`, {
          'if-none-match': headers.get('etag'),
        });
        expect([reply.status, reply.html], id + part).toEqual([404, html]);
        expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
      }
    }
  });

  it('that cannot be served just now gets a page that says to try again', async () => {
    const visitor = new Person(await secondServer({ limits: { ipRequestsPerMinute: 1 } }));
    await visitor.get('/rules');
    const { status, text, headers } = await readPage(visitor, `/d/${randomUUID()}?lang=fil`);
    expect([status, headers.has('retry-after')]).toEqual([429, true]);
    expect(text).toContain('Subukan ulit');
  });

  it('works as people paste it', async () => {
    const dog = await (await passerBy()).tag();
    const { html } = await pageOf(dog);
    for (const tail of ['/', '.', ').', '%20', '?fbclid=IwAR0', '?lang=de', '?lang=a&lang=b']) {
      expect((await pageOf({ id: dog.id.toUpperCase() }, tail)).html, tail).toBe(html);
    }
  });
});

describe('every shared page', () => {
  /** One dog of each kind, with every text that people can write filled by `write`. */
  async function pagesWritten(write: (limit: number) => string) {
    const author = await member();
    await author.patch('/account', { displayName: write(TEXT_LIMITS.displayName) });
    const photoKeys = await times(4, () => author.upload());
    const note = () => ({ note: write(TEXT_LIMITS.note) });
    const fields = () => ({
      photoKeys,
      name: write(TEXT_LIMITS.dogName),
      marks: write(TEXT_LIMITS.marks),
    });

    const [missing, found] = await times(2, () =>
      author.reportMissing({ ...fields(), description: write(TEXT_LIMITS.description) }),
    );
    const [stray, remembered] = await times(2, () => author.tag({ ...fields(), ...note() }));
    await author.post(`/dogs/${found.id}/found`);
    await author.reportDeath(remembered, { story: write(TEXT_LIMITS.story) });
    await times(21, async () => {
      await author.see(missing, note());
      for (const dog of [missing, stray]) await author.log(dog, 'tagNote', note());
      await author.add(remembered, 'memorial/messages', { text: write(TEXT_LIMITS.remembrance) });
    });
    return Promise.all([missing, found, stray, remembered].map((dog) => pageOf(dog, '?lang=fil')));
  }

  it("keeps people's text as text, and needs no script", async () => {
    for (const { html, openGraph } of await pagesWritten(() => `"'></title><script>x</script>&`)) {
      expect(html).not.toContain('<script');
      expect(html).not.toContain(`"'>`);
      expect(openGraph.title).toContain(
        '&quot;&#39;&gt;&lt;/title&gt;&lt;script&gt;x&lt;/script&gt;&amp;',
      );
    }
  });

  it.each([
    ['letters, even uncompressed', 0x70, 3, (bytes: Buffer) => bytes],
    ['random emoji, as sent', 0x1f400, 256, gzipSync],
  ])(
    'weighs under 30 KB with its font, with every text full of %s',
    async (_, first, kinds, pack) => {
      const write = (length: number) =>
        String.fromCodePoint(...Array.from({ length }, () => first + randomInt(kinds)));
      for (const { body, assets } of await pagesWritten(write)) {
        expect(assets).toHaveLength(2);
        const files = [pack(body), ...(await Promise.all(assets.map(nobody.get)))];
        expect(Buffer.concat(files).length).toBeLessThan(30_000);
      }
    },
  );
});
