import sharp from 'sharp';

import { Person } from '../support/person';
import { plainPhoto } from '../support/photos';
import { northOf } from '../support/places';
import { addPhoto, button, expectFirstCard, startTag, text } from './support/actions';
import { expect, HERE, HERE_NAME, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('a tag in a known barangay takes seven taps, and no fix leaves before it is confirmed', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  await tagger.tag(northOf(HERE, 200));
  const page = await openPhone({ as: tagger });
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));

  await button(page, 'Tag a dog').click();
  await inspect(page, 'tag-blank');
  await addPhoto(page); // Two taps: Gallery, and the photo.
  await button(page, /^Set the pin/).click();
  await expect(button(page, 'Confirm pin')).toBeEnabled();
  await inspect(page, 'pin');
  expect(asked.filter((url) => /14\.646|121\.060/.test(url))).toEqual([]);
  await button(page, 'Confirm pin').click();
  const likeliest = page.getByRole('dialog').getByRole('button', { name: HERE_NAME });
  await expect(likeliest).toBeInViewport();
  await inspect(page, 'barangay');
  await likeliest.click();
  await button(page, 'Tag this dog').click();

  await expect.poll(() => tagger.list('/dogs')).toHaveLength(2);
});

test('a large sideways photo with GPS arrives square, upright and bare', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const page = await openPhone({ as: tagger });
  // Stored with its black half at the left; orientation 6 turns that half to the top.
  const sideways = await plainPhoto(1200, 1800)
    .extend({ left: 1200, background: '#000' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await startTag(page, sideways);
  await button(page, 'Tag this dog').click();
  await expect(button(page, 'Share')).toBeVisible();

  const [dog] = await tagger.list('/dogs');
  const served = sharp(await tagger.get(`/media/${dog.photoKeys[0]}`));
  const { width, height, exif } = await served.metadata();
  expect({ width, height, exif }).toEqual({ width: 1600, height: 1600, exif: undefined });
  const corners = await served.greyscale().resize(2, 2, { kernel: 'nearest' }).raw().toBuffer();
  expect([...corners].map((shade) => shade < 40)).toEqual([true, true, false, false]);
});

test('the form says what is wrong, and its draft survives a restart', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ as: await Person.anonymous(server), at: '/tag' });
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('🐕'.repeat(281));
  await button(page, 'Tag this dog').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Add at least one photo.',
    'Confirm the spot on the map.',
    'Too long. Use at most 280 characters.',
  ]);
  await expect(text(page, '281/280')).toBeVisible();
  await inspect(page, 'tag-errors');

  await addPhoto(page, Buffer.from('not a photo'));
  await expect(text(page, /isn’t a photo we can read/)).toBeVisible();
  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await page.reload();
  await expect(note).toHaveValue('🐕'.repeat(281));
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    300,
  );
});

test('with location denied, the pin starts in Metro Manila and can be dragged', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ as: await Person.anonymous(server), at: '/tag', permissions: [] });
  await button(page, /^Set the pin/).click();
  await expect(text(page, /Move the map to place the pin/)).toBeVisible();
  await expect(page.locator('.leaflet-control-scale')).toBeVisible();
  await page.getByTestId('pin').hover();
  await page.mouse.down();
  await page.mouse.move(195, 250, { steps: 4 });
  await page.mouse.up();

  const suggestion = page.waitForRequest(/barangays\/suggest/);
  await button(page, 'Confirm pin').click();
  const pin = new URL((await suggestion).url()).searchParams;
  expect(Number(pin.get('lng'))).toBeCloseTo(121.024, 2);
  expect(Number(pin.get('lat'))).toBeGreaterThan(14.63);
});

test('“Same dog” adds the note and photos to the known dog, and moves its pin', async ({
  openPhone,
  server,
}) => {
  const neighbour = await Person.anonymous(server);
  const known = await neighbour.tag({ ...northOf(HERE, 80), name: 'Tagpi', colours: ['brown'] });
  await neighbour.tag({ ...northOf(HERE, 40), name: 'Puti', colours: ['white'] });
  const page = await openPhone({ as: await Person.anonymous(server) });
  await startTag(page);
  await addPhoto(page);
  await expect(button(page, 'Same dog: Puti')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Brown' }).click();
  await expect(button(page, 'Same dog: Puti')).toBeHidden();
  await expect(text(page, '80 m away')).toBeVisible();
  await inspect(page, 'tag-duplicates');

  await page.getByRole('textbox', { name: 'Note' }).fill('Limping');
  await page.getByRole('textbox', { name: 'Name' }).fill('Browny');
  await button(page, 'Same dog: Tagpi').click();
  await inspect(page, 'same-dog');
  await button(page, 'Add to this profile').click();

  await expect(page.getByRole('heading', { name: 'Tagpi' })).toBeVisible();
  await expect
    .poll(() => neighbour.profile(known))
    .toMatchObject({ lat: HERE.lat, latestNote: 'Limping\nAlso called Browny.' });
  expect((await neighbour.activity(known))[0].photoKeys).toHaveLength(2);
  expect(await neighbour.list('/dogs')).toHaveLength(2);
});

test('a refused tag shows why, and can be mended with nothing lost', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const page = await openPhone({ as: tagger });
  await startTag(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Gago');
  await page.getByRole('textbox', { name: 'Note' }).fill('Sleeps by the chapel');
  await button(page, 'Tag this dog').click();

  await expect(page.getByRole('heading', { name: 'This wasn’t posted' })).toBeVisible();
  await expect(button(page, 'Edit and resend')).toBeVisible();
  await inspect(page, 'profile-refused');
  await button(page, 'Back').click();
  await button(page, 'Tag a dog').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Another dog, half tagged');

  await button(page, '1 post needs your attention').click();
  await expectFirstCard(page, /Sleeps by the chapel.*That name isn’t allowed/);
  await inspect(page, 'outbox-refused');
  await button(page, 'Copy text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Gago\nSleeps by the chapel');

  await button(page, 'Edit and resend').click();
  await inspect(page, 'tag-mending');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bantay');
  await button(page, 'Tag this dog').click();
  await expect
    .poll(() => tagger.list('/dogs'))
    .toMatchObject([{ name: 'Bantay', latestNote: 'Sleeps by the chapel' }]);
  await page.goto(`${server.url}/app/tag`);
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Another dog, half tagged');
  await expect(text(page, /needs your attention/)).toBeHidden();
});

test('the sixth anonymous tag of a day says why it waits, and goes the next day', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  for (let tags = 0; tags < 5; tags++) await tagger.tag();
  const page = await openPhone({ as: tagger });
  await startTag(page);
  await button(page, 'Tag this dog').click();
  await button(page, '1 post waiting to send').click();
  await expectFirstCard(page, /you can tag 5 dogs a day/);
  await inspect(page, 'outbox-waiting');

  await tagger.post('/dev/clock', { advanceMs: 24 * 3_600_000 });
  await button(page, 'Send now').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await tagger.list('/dogs')).toHaveLength(6);
});
