import { MINUTE_MS } from '@kapitaso/contract/limits';

import { Person } from '../../support/person';
import { button, text } from '../support/actions';
import { expect, HERE, test } from '../support/fixtures';

test('acceptance check 8: a follower hears of a feeding, but not of a second within 10 minutes', async ({
  openPhone,
  server,
}) => {
  const [follower, feeder] = await Promise.all([Person.signedIn(server), Person.anonymous(server)]);
  const dog = await feeder.tag({ ...HERE, name: 'Tagpi' });
  const followerPhone = await openPhone({ as: follower, at: `/dogs/${dog.id}` });
  await button(followerPhone, 'Follow').click();
  await expect(button(followerPhone, 'Following')).toBeVisible();

  const feederPhone = await openPhone({ as: feeder });
  for (const feedings of [1, 2]) {
    await button(feederPhone, 'I fed them: Tagpi').click();
    await expect.poll(() => feeder.activity(dog, '?type=feeding')).toHaveLength(feedings);
    await server.advance(8 * MINUTE_MS);
  }

  const alert = 'A neighbour fed Tagpi.';
  expect(server.pushes.sent).toMatchObject([{ userId: follower.id, body: alert }]);
  await followerPhone.goto(`${server.url}/app/inbox`);
  await expect(text(followerPhone, alert)).toHaveCount(1);
});
