import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@kapitaso/contract/limits';

import { noisyPhoto, plainPhoto } from '../support/photos';
import { openTown } from '../support/town';

const { server, nobody, member } = await openTown();
const carer = await member();

const SIZES = ['', '?size=card', '?size=thumb'];
const filesOf = async (key: string) =>
  (await readdir(server.mediaDir, { recursive: true })).filter((name) => name.includes(key));

describe('an upload', () => {
  it('loses all metadata in every size, on a tag, a care log, a sighting and a missing report', async () => {
    const located = await plainPhoto(300, 300)
      .withExif({ IFD0: { Make: 'Tattletale' }, IFD3: { GPSLatitude: '14/1 35/1 58/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Tattletale</x:xmpmeta>')
      .withIccProfile('p3')
      .toBuffer();
    expect(located.includes('Tattletale')).toBe(true);

    const dog = await carer.tag({ photoKeys: [await carer.upload(located)] });
    const posts = [
      dog,
      await carer.log(dog, 'feeding', { photoKey: await carer.upload(located) }),
      await carer.see(dog, { photoKey: await carer.upload(located) }),
      await carer.reportMissing({ photoKeys: [await carer.upload(located)] }),
    ];
    for (const path of posts.flatMap((post) => SIZES.map((size) => post.photoKeys[0] + size))) {
      const served = await nobody.get(`/media/${path}`);
      const { exif, xmp, icc, iptc } = await sharp(served).metadata();
      expect([exif ?? xmp ?? icc ?? iptc, served.includes('Tattletale')]).toEqual([
        undefined,
        false,
      ]);
    }
  });

  it('is turned upright', async () => {
    const darkOnTheLeft = plainPhoto(225, 600).extend({ left: 225, background: '#000' });
    const key = await carer.upload(await darkOnTheLeft.withMetadata({ orientation: 6 }).toBuffer());
    const served = sharp(await nobody.get(`/media/${key}`));

    expect(await served.metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 450 });
    const pixels = await served.greyscale().raw().toBuffer();
    expect([pixels[599] < 20, pixels[600 * 449] > 100]).toEqual([true, true]);
  });

  it.each(['b-w', 'cmyk'])('can be in the colour space %s', async (space) => {
    const key = await carer.upload(await plainPhoto().toColourspace(space).toBuffer());
    const { width, hasAlpha } = await sharp(await nobody.get(`/media/${key}?size=card`)).metadata();
    expect([width, hasAlpha]).toEqual([32, false]);
  });

  it('has a card of at most 50 KB, however busy it is', async () => {
    const key = await carer.upload(await noisyPhoto(700).jpeg().toBuffer());
    expect((await nobody.get(`/media/${key}?size=card`)).length).toBeLessThanOrEqual(50_000);
  });

  it.each([
    [
      'over 2 MB',
      () => noisyPhoto(1200).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer(),
      '413 photoTooLarge',
    ],
    ['over 1600 px', () => plainPhoto(1601, 20).toBuffer(), '422 photoTooManyPixels'],
    ['a PNG', () => plainPhoto().png().toBuffer(), '422 photoUnreadable'],
    [
      'cut short',
      async () => (await noisyPhoto(200).jpeg().toBuffer()).subarray(0, 9000),
      '422 photoUnreadable',
    ],
    ['empty', async () => Buffer.alloc(0), '422 photoUnreadable'],
  ])('is refused with its reason when it is %s', async (_, make, refusal) => {
    await expect(carer.upload(await make())).rejects.toThrow(refusal);
  });

  it('is refused when it is not a multipart photo', async () => {
    const misnamed = new FormData();
    misnamed.set('picture', new Blob([await plainPhoto().toBuffer()]));
    const unfinished =
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';

    for (const body of [misnamed, new FormData(), { photo: 'abc' }, undefined]) {
      await expect(carer.post('/media', body)).rejects.toThrow('422 invalid');
    }
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    expect((await carer.send('POST', '/media', unfinished, headers)).status).toBe(422);
  });
});

describe('a stored photo', () => {
  it('is cached for five minutes once public, and then revalidated', async () => {
    const pet = await carer.reportMissing();
    const path = `/media/${pet.photoKeys[0]}?size=card`;
    const { headers } = await carer.send('GET', path);
    expect(headers.get('cache-control')).toBe('public, max-age=300, must-revalidate');

    const revalidate = () =>
      nobody.send('GET', path, undefined, { 'if-none-match': headers.get('etag') });
    expect((await revalidate()).status).toBe(304);
    await carer.delete(`/dogs/${pet.id}`);
    expect((await revalidate()).status).toBe(404);
  });

  it('goes, files and all, with the last entry that used it', async () => {
    const dog = await carer.tag();
    const own = await carer.upload();
    const entry = await carer.log(dog, 'tagNote', { photoKeys: [own, ...dog.photoKeys] });
    expect(await filesOf(own)).toHaveLength(3);

    await carer.delete(`/activities/${entry.id}`);
    await expect(carer.get(`/media/${own}`)).rejects.toThrow('404');
    await server.jobs.runDue();
    expect(await filesOf(own)).toEqual([]);
    await nobody.get(`/media/${dog.photoKeys[0]}`);
  });

  it('waits weeks for its tag, and after that asks to be uploaded again', async () => {
    const [early, late] = [await carer.upload(), await carer.upload()];
    await server.advance(28 * DAY_MS);
    await carer.tag({ photoKeys: [early] });
    await server.advance(3 * DAY_MS);

    await expect(carer.tag({ photoKeys: [late] })).rejects.toThrow('422 photoUnknown');
    expect(await filesOf(late)).toEqual([]);
    expect(await filesOf(early)).toHaveLength(3);
  });
});
