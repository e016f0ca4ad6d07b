import { Person } from '../support/person';
import { addPhoto, button, goOffline, startTag, text } from './support/actions';
import { expect, HERE, test } from './support/fixtures';
import { inspect } from './support/inspect';

const nameBox = (page) => page.getByRole('textbox', { name: 'Name' });

test('a neighbour suggests a name, votes once online, and sees it win at 20 votes', async ({
  openPhone,
  server,
}) => {
  const dog = await (await Person.anonymous(server)).tag(HERE);
  const someone = async (move, name) =>
    (await Person.anonymous(server)).post(`/polls/${dog.poll.id}/${move}`, { name });
  const page = await openPhone({ at: `/dogs/${dog.id}/poll` });
  const suggest = async (name) => {
    await nameBox(page).fill(name);
    await button(page, 'Add to the poll').click();
  };
  await expect(text(page, 'No names yet')).toBeVisible();
  await inspect(page, 'poll-empty');

  await button(page, 'Suggest a name').click();
  await page.getByRole('radio', { name: 'Bagwis' }).click();
  await expect(nameBox(page)).toHaveValue('Bagwis');
  await inspect(page, 'poll-suggest');
  await suggest('K9');
  await expect(text(page, 'Use 2 to 20 letters and spaces.')).toBeVisible();
  await suggest('Gago');
  await expect(text(page, /That name isn’t allowed/)).toBeVisible();
  for (const name of ['Tagpi', 'Kapitan Champorado']) await someone('options', name);
  await suggest(' tag PI');
  await expect(text(page, /Tagpi was already in the poll/)).toBeVisible();
  await button(page, 'Suggest a name').click();
  await suggest('Señor  Bibo');
  await expect(text(page, 'Señor Bibo is in the poll.')).toBeVisible();
  await expect(button(page, 'Pick a name to vote')).toBeDisabled();
  await page.getByRole('radio', { name: 'Señor Bibo, 0 votes, Your idea' }).click();

  const votes = [...Array(18).fill('Señor Bibo'), ...Array(5).fill('Tagpi')];
  await Promise.all(votes.map((name) => someone('votes', name)));
  await expect(text(page, '18 of 20 votes')).toBeVisible();
  await inspect(page, 'poll-open');

  await goOffline(page);
  await button(page, 'Vote for Señor Bibo').click();
  await expect(text(page, /Voting needs a connection/)).toBeVisible();
  await expect(button(page, 'Vote for Señor Bibo')).toBeEnabled();
  await page.context().setOffline(false);
  await button(page, 'Vote for Señor Bibo').click();
  await expect(
    page.getByRole('listitem', { name: 'Señor Bibo, 19 votes, Your vote' }),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(button(page, 'Suggest a name')).toHaveCount(0);
  await inspect(page, 'poll-voted');

  await someone('votes', 'Señor Bibo');
  await expect(page.getByRole('heading', { name: 'Meet Señor Bibo!' })).toBeVisible();
});

test('a poll opens once its tag is sent, and a death stops it', async ({ openPhone, server }) => {
  const tagger = await Person.anonymous(server);
  const page = await openPhone({ as: tagger });
  await goOffline(page);
  await startTag(page);
  await button(page, 'Tag this dog').click();
  await expect(text(page, 'The poll opens soon')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Suggest a name').click();
  await expect(text(page, 'No names yet')).toBeVisible();

  const [dog] = await tagger.list('/dogs');
  await tagger.reportDeath(dog);
  await expect(text(page, 'This poll has stopped')).toBeVisible();
  await inspect(page, 'poll-stopped');
});

test('only the tagger corrects a typed name, the details and the photos', async ({
  openPhone,
  server,
}) => {
  const tagger = await Person.anonymous(server);
  const dog = await tagger.tag({ ...HERE, name: 'Tagpii', sex: 'm', marks: 'Torn ear' });
  const page = await openPhone({ as: tagger, at: `/dogs/${dog.id}` });
  await button(page, 'More options').click();
  await button(page, 'Edit name and details').click();
  await expect(nameBox(page)).toHaveValue('Tagpii');
  await inspect(page, 'tag-correction');

  await button(page, 'Remove photo 1').click();
  await nameBox(page).fill(' ');
  await button(page, 'Save').click();
  await expect(text(page, 'Add at least one photo.')).toBeVisible();
  await expect(text(page, 'This can’t be blank.')).toBeVisible();

  await addPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await nameBox(page).fill('Tagpi');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Spotted' }).click();
  await page.getByRole('textbox', { name: 'Marks' }).fill('');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tagpi', exact: true })).toBeVisible();
  expect(await tagger.profile(dog)).toMatchObject({
    sex: 'unknown',
    colours: ['spotted'],
    marks: null,
    photoKeys: [expect.not.stringContaining(dog.photoKeys[0])],
  });

  const other = await (await Person.anonymous(server)).tag({ name: 'Bantay' });
  await page.goto(`${server.url}/app/dogs/${other.id}/edit`);
  await button(page, 'More options').click();
  await expect(button(page, 'Report')).toBeVisible();
  await expect(button(page, /^Edit/)).toHaveCount(0);
});
