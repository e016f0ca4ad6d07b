import { Person } from '../support/person';
import { northOf } from '../support/places';
import { button, goOffline, text } from './support/actions';
import { expect, HERE, HERE_NAME, test } from './support/fixtures';
import { inspect } from './support/inspect';

const CEBU = { lat: 10.3157, lng: 123.8854 };

const pin = (page, name) => button(page, `${name}, ${HERE_NAME}`);
const preview = (page, name) => button(page, new RegExp(`${name} ${HERE_NAME}`));
const map = (page) => page.getByRole('group', { name: /^Map of/ });

test('the map follows the street live, draws a trail, and never tells where the user is', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.signedIn(server);
  const tagpi = await owner.tag({ ...northOf(HERE, -300), name: 'Tagpi' });
  const pet = await owner.reportMissing({ ...HERE, lng: 121.058, name: 'Bantay' });
  await owner.see(pet, { ...northOf(HERE, 250), at: new Date(Date.now() - 3_600_000) });
  const page = await openPhone({ as: owner });
  const told = [];
  page.on('request', (request) =>
    told.push(new URL(request.url()).searchParams.get('bbox')?.split(',')),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => told.push(JSON.parse(payload).bbox)),
  );
  await page.addInitScript(() => {
    const read = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    window.fixes = 0;
    navigator.geolocation.getCurrentPosition = (...given) => read(...given, window.fixes++);
  });
  await page.goto(`${server.url}/app/map`);

  await expect(button(page, '2 dogs, 1 missing')).toBeVisible();
  expect(await page.evaluate('fixes')).toBe(0);
  await button(page, 'My location').click();
  await pin(page, 'Missing: Bantay').click();
  expect(await page.evaluate('fixes')).toBe(1);
  await expect(button(page, /^Trail point/)).toHaveCount(1);
  await owner.see(pet, { ...northOf(HERE, 150), lng: 121.0622 });
  await expect(button(page, /^Trail point/)).toHaveCount(2);
  const puti = await owner.tag({ ...northOf(HERE, 500), name: 'Puti' });
  await expect(text(page, '3 dogs in view')).toBeVisible();
  await inspect(page, 'map-trail');
  await button(page, /^Trail point 1/).click();
  const toast = page.getByRole('alert');
  await expect(toast).toBeInViewport({ ratio: 1 });
  const { y, height } = await toast.boundingBox();
  expect(y + height).toBeLessThan((await preview(page, 'Bantay').boundingBox()).y);

  await owner.post(`/dogs/${pet.id}/found`);
  await expect(text(page, 'Bantay is home!')).toBeVisible();
  await expect(button(page, /Bantay|^Trail point/)).toHaveCount(0);

  await pin(page, 'Tagpi').click();
  await expect(preview(page, 'Tagpi')).toBeVisible();
  await inspect(page, 'map-preview');
  await owner.reportDeath(tagpi);
  await expect(button(page, /Tagpi/)).toHaveCount(0);

  await button(page, 'My location').click();
  await pin(page, 'Puti').click();
  await expect(preview(page, 'Puti')).toBeVisible();
  await (
    await Person.signedIn(server, 'moderator')
  ).post(`/moderation/dogs/${puti.id}`, { action: 'hide' });
  await expect(text(page, 'No dogs tagged here yet')).toBeVisible();
  await expect(button(page, /Puti/)).toHaveCount(0);
  await inspect(page, 'map-empty');

  const edges = told.flat().filter(Boolean);
  expect(edges.length).toBeGreaterThan(8);
  expect(edges.filter((edge) => !Number.isInteger(edge * 128))).toEqual([]);
});

test('a cluster zooms in, and dogs on the very same spot can each be reached', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.signedIn(server);
  for (let number = 1; number <= 22; number++)
    await tagger.tag({ ...HERE, name: `Tuta ${number}` });
  for (const name of ['Kape', 'Gatas']) await tagger.tag({ ...northOf(HERE, 200), name });
  const page = await openPhone({ as: tagger, at: '/map' });
  await expect(async () => {
    if (await button(page, '24 dogs').isVisible())
      await button(page, '24 dogs').click({ timeout: 1000 });
    await expect(button(page, '2 dogs')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await button(page, '2 dogs').click();
  await expect(preview(page, '(Kape|Gatas)')).toHaveCount(2);
  await inspect(page, 'map-same-spot');
  await button(page, 'Close').click();

  await button(page, '22 dogs').click();
  await preview(page, 'Tuta 22').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await preview(page, 'Tuta 1').click({ timeout: 1000 });
  }).toPass();
  await expect(page.getByRole('heading', { name: 'Tuta 1', exact: true })).toBeVisible();
});

test('a link selects a dog, whose area is there offline after a restart and a pan', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag({ ...HERE, ...CEBU, name: 'Tagpi' });
  const page = await openPhone({ as: tagger, at: `/map?dog=${dog.id}`, serviceWorkers: 'allow' });
  await expect(preview(page, 'Tagpi')).toBeVisible();
  await expect(pin(page, 'Tagpi')).toBeInViewport();
  await page.waitForFunction(() => localStorage['kapitaso.replies']?.includes('"pins":[{'));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await goOffline(page);

  await page.reload();
  await expect(text(page, 'You’re offline. Showing what was saved.')).toBeVisible();
  await expect(pin(page, 'Tagpi')).toBeInViewport();
  const unsavedArea = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/map?'),
  );
  await map(page).press('ArrowLeft');
  await unsavedArea;
  await pin(page, 'Tagpi').click();
  await expect(preview(page, 'Tagpi')).toBeVisible();
  await inspect(page, 'map-offline');
});

test('a missing pet’s profile can be followed, and opens its trail on the map every time', async ({
  openPhone,
  server,
}) => {
  const owner = await Person.signedIn(server);
  const pet = await owner.reportMissing({ ...HERE, ...CEBU });
  await owner.see(pet, northOf(CEBU, 900));
  const page = await openPhone({ as: await Person.signedIn(server) });
  await page.getByText('Bantay', { exact: true }).click();
  await button(page, 'Follow').click();
  await expect(button(page, 'Following')).toBeEnabled();
  await inspect(page, 'following-missing');

  for (let visit = 0; visit < 2; visit++) {
    await button(page, 'Big map').click();
    await expect(button(page, /^Trail point 1/)).toBeInViewport();
    await button(page, 'Close the preview').click();
    await expect(button(page, /^Trail point/)).toHaveCount(0);
    await button(page, '1 dog in view. Show as a list').click();
    await preview(page, 'Bantay').click();
  }
});

test('with no socket, the map refreshes every 30 seconds', async ({ openPhone, server }) => {
  const tagger = await Person.anonymous(server);
  const page = await openPhone({ as: tagger });
  await page.routeWebSocket('**/ws', () => {});
  await page.clock.install();
  await page.goto(`${server.url}/app/map`);
  await expect(map(page)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(text(page, 'No dogs tagged here yet')).toBeVisible();
  await tagger.tag({ ...HERE, name: 'Tagpi' });
  await page.clock.fastForward(30_000);
  await expect(pin(page, 'Tagpi')).toBeVisible();
});

test('a newcomer who came by a shared link goes through Start to the dog on the map', async ({
  openPhone,
  server,
}) => {
  const pet = await (await Person.signedIn(server)).reportMissing(HERE);
  const page = await openPhone({ at: `/dogs/${pet.id}` });
  await button(page, 'Big map').click();
  await expect(button(page, 'Start')).toBeVisible();
  await page.reload();
  await button(page, 'Start').click();
  await expect(button(page, 'Close the preview')).toBeVisible();
});
