import { Person } from '../../support/person';
import { button, cards, cardTexts, expectFirstCard, scrollDown, text } from '../support/actions';
import { openTab, startFarewell, storyBox } from '../support/alaala';
import { expect, HERE, test } from '../support/fixtures';
import { inspect } from '../support/inspect';

test('acceptance check 12: a dog that its tagger marks deceased is in Alaala, not in the feed', async ({
  openPhone,
  server,
}) => {
  const story = 'Bantay ng <b>bakery</b> si Tagpi 🐕';
  const tagger = await Person.anonymous(server);
  await tagger.tag({ ...HERE, name: 'Tagpi' });
  const page = await openPhone({ as: tagger });
  await text(cards(page), 'Tagpi').click();
  await startFarewell(page);
  await storyBox(page).fill(story);
  await inspect(page, 'farewell-tagger');
  await button(page, 'Create the memorial').click();

  await expect(text(page, 'In loving memory')).toBeVisible();
  await expect(text(page, story)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No dogs tagged near you yet')).toBeVisible();
  await openTab(page, 'Alaala');
  await expectFirstCard(page, new RegExp(`Tagpi.*Known since.*${story}`, 's'));
});

test('acceptance check 12: without the tagger it takes three people, who each see where it stands', async ({
  openPhone,
  server,
}) => {
  const neighbour = () => Person.anonymous(server);
  const dog = await (await neighbour()).tag({ ...HERE, name: 'Tagpi' });

  async function confirm(story: string, soFar: number) {
    const page = await openPhone({ as: await neighbour(), at: `/dogs/${dog.id}` });
    await startFarewell(page);
    await storyBox(page).fill(story);
    await expect(text(page, `${soFar} of 3 confirmed`)).toBeVisible();
    await button(page, 'Confirm and send').click();
    return page;
  }

  const first = await confirm('Sinasalubong niya ako tuwing umaga.', 0);
  await expect(text(first, '1 of 3 confirmed')).toBeVisible();
  await inspect(first, 'farewell-thanks');
  await button(first, 'Back to the profile').click();

  const second = await confirm('Mahilig siya sa pandesal.', 1);
  await expect(text(second, '2 of 3 confirmed')).toBeVisible();
  await expect(text(first, '2 of 3 confirmed')).toBeVisible();
  await inspect(first, 'profile-death-reported');

  const third = await confirm('Paalam, kaibigan.', 2);
  for (const page of [first, second, third])
    await expect(text(page, 'Sinasalubong niya ako tuwing umaga.')).toBeVisible();
  await scrollDown(third, 3000);
  await expect
    .poll(() => cardTexts(third))
    .toEqual([expect.stringContaining('Paalam, kaibigan.'), expect.stringContaining('pandesal')]);

  await button(third, 'Back').click();
  await expectFirstCard(third, /Tagpi.*Sinasalubong/s);
  await openTab(third, 'Feed');
  await expect(text(third, 'No dogs tagged near you yet')).toBeVisible();
});
