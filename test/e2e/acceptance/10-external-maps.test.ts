import { Person } from '../../support/person';
import { button } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 10: a long press on the mini-map offers maps apps at the dog’s spot', async ({
  openPhone,
  server,
}) => {
  const dog = await (await Person.anonymous(server)).tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({ at: `/dogs/${dog.id}` });
  await page.evaluate(() => {
    window.open = (url) => void (window.opened = url);
  });

  await button(page, /^Map of/).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Open in maps' })).toBeVisible();
  await page.mouse.up();
  await inspect(page, 'maps-chooser');

  await button(page, 'Waze').click();
  expect(await page.evaluate(() => window.opened)).toBe(
    'https://waze.com/ul?ll=14.64652,121.06012',
  );
  await button(page, 'Open in maps').click();
  await expect(button(page, 'Google Maps')).toBeVisible();
});
