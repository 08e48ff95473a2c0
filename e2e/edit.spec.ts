import { expectStops, openEditor, openTwoStopTrip, pressButton } from './support/editing';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await openTwoStopTrip(phone);
  await openEditor(page);
});

test('an empty title is refused', async ({ page }) => {
  await pressButton(page, /^Rename trip/);

  await page.getByRole('textbox', { name: 'Title' }).clear();
  await pressButton(page, 'Save');

  await expect(page.getByText('Give your trip a title.')).toBeVisible();
});

test('a new title is saved', async ({ page }) => {
  await pressButton(page, /^Rename trip/);

  await page.getByRole('textbox', { name: 'Title' }).fill('Grand tour');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Grand tour' })).toBeVisible();
});

test('wider dates add photos and keep a hidden one hidden', async ({ page, phone }) => {
  await pressButton(page, 'Hide photo at 10:10');

  await pressButton(page, /^Change dates/);
  await pressButton(page, /^End date/);
  await phone.pickDate('2026-05-14');
  await pressButton(page, 'Save dates');
  await expect(page.getByText('Dates changed, 1 photo added')).toBeVisible();
  await pressButton(page, 'Done');

  await expectStops(page, [/Eiffel Tower.*2 photos/, /Colosseum/, /Trevi Fountain/]);
});

test('Undo reverts a merge and leaves the split before it', async ({ page }) => {
  await pressButton(page, 'Split Eiffel Tower');
  await page.getByRole('radio', { name: 'Photo at 10:10' }).click();
  await pressButton(page, 'Split here');
  await expect(page.getByRole('button', { name: 'Edit Eiffel Tower, 2 photos' })).toBeVisible();
  await pressButton(page, 'Merge these stops: Eiffel Tower and Eiffel Tower');
  await expect(page.getByText('Stops merged')).toBeVisible();

  await pressButton(page, 'Undo');
  await pressButton(page, 'Done');

  await expectStops(page, [/Eiffel Tower.*1 photo/, /Eiffel Tower.*2 photos/, /Colosseum/]);
});

test('a hidden stop leaves the route and stays in the editor', async ({ page }) => {
  await pressButton(page, /^Edit Eiffel Tower/);

  await pressButton(page, 'Hide stop');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Edit Eiffel Tower, hidden' })).toBeVisible();
  await pressButton(page, 'Done');
  await expectStops(page, [/Colosseum/]);
});

test('a stop keeps its own name when it is marked as on the way', async ({ page }) => {
  await pressButton(page, /^Edit Eiffel Tower/);
  await pressButton(page, /^Rename stop/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Layover');
  await pressButton(page, 'Save');

  await page.getByRole('switch', { name: 'On the way' }).click();

  await expect(page.getByRole('switch', { name: 'On the way' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Rename stop, Layover' })).toBeVisible();
});

test('the chosen cover is kept', async ({ page }) => {
  await pressButton(page, /^Cover photo/);

  await page.getByRole('radio', { name: 'Photo at 15:10' }).click();

  await pressButton(page, /^Cover photo.*chosen/);
  await expect(page.getByRole('radio', { name: 'Photo at 15:10' })).toBeChecked();
});
