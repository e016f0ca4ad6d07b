import { Person } from '../../support/person';
import { button, expectFirstCard, startTag, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 1: a fresh install tags an unnamed dog, which shows on the map and feed', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();
  await expect(text(page, 'Every dog has a neighbour.')).toBeVisible();
  await inspect(page, 'start');
  await button(page, 'Start').click();
  await expect(text(page, 'No dogs tagged near you yet')).toBeVisible();
  await inspect(page, 'feed-empty');

  await startTag(page);
  await inspect(page, 'tag-filled');
  await button(page, 'Tag this dog').click();
  await expect(page.getByRole('heading', { name: 'Unnamed – vote now' })).toBeVisible();
  await expect
    .poll(() => new Person(server).list('/dogs'))
    .toMatchObject([{ name: null, ...HERE }]);

  await button(page, 'Back').click();
  await expectFirstCard(page, /Unnamed – vote now.*Teachers Village East/);

  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Unnamed, Teachers Village East').click();
  await button(page, /^Unnamed Teachers Village East Active/).click();
  await expect(page.getByRole('heading', { name: 'Unnamed – vote now' })).toBeVisible();
});
