import { DAY_MS, MINUTE_MS } from '@kapitaso/contract/limits';

import { Person } from '../../support/person';
import { button, expectFirstCard, scrollDown, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 3: three users vote, and after 7 days the winning name cannot be edited', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag(HERE);
  for (const name of ['Tagpi', 'Pandesal']) {
    const neighbour = await Person.anonymous(server);
    await neighbour.post(`/polls/${dog.poll.id}/options`, { name });
    await neighbour.post(`/polls/${dog.poll.id}/votes`, { name });
  }

  const page = await openPhone({ as: tagger, at: `/dogs/${dog.id}` });
  await expect(text(page, '7 days left')).toBeVisible();
  await inspect(page, 'poll-card');
  await button(page, 'Vote now').click();
  await page.getByRole('radio', { name: 'Pandesal, 1 vote' }).click();
  await button(page, 'Vote for Pandesal').click();
  await expect(text(page, 'You voted for Pandesal')).toBeVisible();

  await server.advance(7 * DAY_MS + MINUTE_MS);
  await expect(page.getByRole('heading', { name: 'Meet Pandesal!' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Pandesal, 2 votes, Winner' })).toBeVisible();
  await inspect(page, 'poll-won');

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Pandesal', exact: true })).toBeVisible();
  await expect(button(page, /^Named by the neighbours/)).toBeVisible();
  await scrollDown(page);
  await expectFirstCard(page, 'Named Pandesal by the neighbours');
  await button(page, 'More options').click();
  await expect(button(page, /^Edit/)).toHaveText(/Edit details/);
  await button(page, 'Edit details').click();
  await expect(text(page, 'The neighbours chose this name, so it can’t change.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Shy' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Changes saved')).toBeVisible();
  expect(await tagger.profile(dog)).toMatchObject({ name: 'Pandesal', temperament: 'shy' });
});
