import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { hirePainter } from '@kapitaso/server/pages/pictures/painterProcess';
import { posterOf } from '@kapitaso/server/pages/pictures/poster';
import { openStudio } from '@kapitaso/server/pages/pictures/studio';
import { VOICES } from '@kapitaso/server/pages/voice';

import { printPdf, readPage } from '../support/pages';
import { plainPhoto } from '../support/photos';
import { freshPlace } from '../support/places';
import { openTown, times } from '../support/town';

const { server, nobody, member } = await openTown();
const owner = await member();

const addressOf = async (dog: { id: string }, query = '') =>
  (await readPage(nobody, `/d/${dog.id}${query}`)).picturePath;
const posterFor = async (dog: { id: string }, query = '') =>
  printPdf(await nobody.get(`/d/${dog.id}/poster.pdf${query}`));

describe("a link's picture", () => {
  it('is 1200 by 630, and gets a new address whenever what it shows changes', async () => {
    const pet = await owner.reportMissing();
    const changes = [
      () => owner.patch(`/dogs/${pet.id}`, { name: 'Niño' }),
      () => owner.see(pet, freshPlace()),
      () => owner.post(`/dogs/${pet.id}/found`),
      () => owner.reportDeath(pet),
    ];
    const first = await addressOf(pet);
    await owner.log(pet, 'feeding');
    expect(await addressOf(pet)).toBe(first);

    const addresses = new Set([first, await addressOf(pet, '?lang=fil')]);
    const pictures = new Set();
    for (const change of changes) {
      await change();
      addresses.add(await addressOf(pet));
      const picture = await nobody.get(first);
      expect(await sharp(picture).metadata()).toMatchObject({
        format: 'jpeg',
        width: 1200,
        height: 630,
      });
      pictures.add(picture.toString('base64'));
    }
    expect([addresses.size, pictures.size]).toEqual([changes.length + 2, changes.length]);
  });

  it('is drawn once, however many ask and whatever they add to its address', async () => {
    const address = await addressOf(await owner.tag());
    const reads = vi.spyOn(server.ctx.photos, 'read');
    onTestFinished(() => reads.mockRestore());

    await times(40, (index) => nobody.get(`${address}${index}`));
    const { headers } = await nobody.send('GET', address);
    expect(reads).toHaveBeenCalledTimes(1);
    const again = await nobody.send('GET', address, undefined, {
      'if-none-match': headers.get('etag'),
    });
    expect(again.status).toBe(304);
  });

  it.each(['W'.repeat(40), '犬'.repeat(40), 'Mmmm Wwww '.repeat(4), '</text><image href="x"/>&'])(
    'keeps the name %s inside its margins',
    async (name) => {
      const picture = await nobody.get(await addressOf(await owner.reportMissing({ name })));
      for (const margin of [
        { left: 1168, top: 0, width: 32, height: 630 },
        { left: 0, top: 600, width: 1200, height: 30 },
      ]) {
        const { channels } = await sharp(
          await sharp(picture).extract(margin).png().toBuffer(),
        ).stats();
        expect(Math.max(...channels.map(({ max, min }) => max - min))).toBeLessThan(4);
      }
    },
  );
});

describe('a poster', () => {
  it('is one sheet that fits A4 and Letter, whose QR codes lead to the page', async () => {
    const pet = await owner.reportMissing({
      name: 'Niño 🐕',
      sex: 'm',
      lastSeenAt: '2025-12-31T16:30:00Z',
    });
    const poster = await posterFor(pet, '?lang=fil');

    expect(poster).toMatchObject({ pages: 1, points: { width: 595, height: 792 } });
    for (const words of [
      'NAWAWALA MISSING DOG Niño Nakita mo siya?',
      `Huling nakita: Huw, Ene 1, 2026, 12:30 AM ${pet.barangay}, Quezon City`,
      'Lalaki Red collar, answers to his name.',
    ]) {
      expect(poster.text).toContain(words);
    }
    const link = `${server.url}/d/${pet.id}`;
    expect(await poster.scan(0, 0, 1, 0.84), 'the poster').toBe(link);
    expect(await poster.scan(0, 0.84, 0.19, 1), 'a strip torn off').toBe(link);
  });

  it('gives up its strips to fit the longest texts whole', async () => {
    const texts = {
      name: 'W'.repeat(40),
      marks: 'M'.repeat(120),
      description: `${'Wow\n'.repeat(123)}the end`,
    };
    const pet = await owner.reportMissing(texts);
    const poster = await posterFor(pet);

    expect(poster.pages).toBe(1);
    for (const text of Object.values(texts))
      expect(poster.text.replace(/\s/g, '')).toContain(text.replace(/\s/g, ''));
    expect(await poster.scan(0, 0, 1, 1)).toBe(`${server.url}/d/${pet.id}`);
  });

  it("keeps people's text as text, on the sheet and in its file name", async () => {
    const pet = await owner.reportMissing({
      name: 'Ñ"; x=\r\n) Tj /JS (\\',
      description: '<b>) Tj ET endstream',
    });
    const { body, headers } = await nobody.send('GET', `/d/${pet.id}/poster.pdf`);
    expect(headers.get('content-disposition')).toBe('inline; filename="missing-n-x-tj-js.pdf"');
    const { text } = await printPdf(body);
    expect(text).toContain(pet.name);
    expect(text).toContain(pet.description);
  });

  it('is still made with no photo, and no word that its fonts can draw', async () => {
    const pet = await owner.reportMissing({ name: 'ポチ', description: '🐕' });
    await server.ctx.photos.remove(pet.photoKeys[0]);
    expect((await posterFor(pet)).text).toContain('NAWAWALANG ASO Have you seen me?');
  });
});

describe('drawing', async () => {
  const order = posterOf(await owner.reportMissing(), VOICES.en, server.ctx.site);
  const photo = await plainPhoto().toBuffer();

  it('refuses new work while its queue is full, and takes it afterwards', async () => {
    const studio = openStudio({
      ...server.ctx,
      limits: { ...server.ctx.limits, picturesWaiting: 1 },
    });
    onTestFinished(studio.close);
    const other = { ...order, name: 'Tagpi' };

    const first = studio.make(order);
    await expect(studio.make(other)).rejects.toMatchObject({ code: 'tooManyRequests' });
    await first;
    expect((await printPdf(await studio.make(other))).text).toContain('Tagpi');
  });

  it('goes on after its process dies, and after a photo that is damaged', async () => {
    const painter = hirePainter(server.ctx.painterArguments);
    onTestFinished(painter.dismiss);

    const interrupted = painter.draw({ order, photo });
    painter.dismiss();
    await expect(interrupted).rejects.toThrow();
    await expect(painter.draw({ order, photo: Buffer.from('damaged') })).rejects.toThrow(
      'image format',
    );
    expect((await printPdf(await painter.draw({ order, photo }))).text).toContain('Bantay');
  });
});
