import { button, expectFirstCard, scrollDown, startTag, text } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('acceptance check 2: a note typed while tagging is first under Recent activity', async ({
  openPhone,
}) => {
  const note = 'Pilay si Niño 🐕\n<b>likod</b> ng bakery';
  const page = await openPhone();
  await button(page, 'Start').click();
  await startTag(page);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Tag this dog').dblclick();

  await expect(button(page, 'Share')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Recent activity' })).toBeVisible();
  await expect(text(page, `“${note}”`)).toBeVisible();
  await scrollDown(page);
  await expectFirstCard(page, note);
});
