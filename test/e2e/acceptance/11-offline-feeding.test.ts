import { Person } from '../../support/person';
import { button, expectFirstCard, goOffline, scrollDown, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 11: a feeding logged in airplane mode is pending, then syncs', async ({
  openPhone,
  server,
}) => {
  const carer = await Person.anonymous(server);
  const dog = await carer.tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({ as: carer, at: `/dogs/${dog.id}` });
  await goOffline(page);

  await button(page, 'Log care').click();
  await inspect(page, 'log-care');
  await button(page, 'Save').click();
  await expect(text(page, 'Fed just now')).toBeVisible();
  await scrollDown(page);
  await expectFirstCard(page, /Feeding.*Pending/);
  await inspect(page, 'activity-pending');
  expect(await carer.activity(dog, '?type=feeding')).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(text(page, /You’re offline/)).toBeHidden();
  expect(await carer.activity(dog, '?type=feeding')).toMatchObject([{ lat: null, lng: null }]);
});
