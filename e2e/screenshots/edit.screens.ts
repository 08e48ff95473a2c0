import { openEditor, pressButton } from '../support/editing';
import { expect, test } from '../support/fixtures';
import { createTrip, openApp, pickDates, SAMPLE_TRIPS } from '../support/trips';

const LONG_NAME =
  'The long afternoon when we queued for hours and it was worth every single minute';

test('edit trip', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openEditor(page);
  await page
    .getByRole('button', { name: /^Hide photo/ })
    .nth(1)
    .click();
  await captureScreen('edit-trip');
  await pressButton(page, /^Cover photo/);
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, /^Cover photo.*chosen/);
  await captureScreen('edit-cover');
  await pressButton(page, 'Back');
  await pressButton(page, 'Split Colosseum');
  await captureScreen('edit-split');
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit Colosseum/);
  await captureScreen('edit-stop');
});

test('edit trip with long names and without photos', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.italy, title: LONG_NAME });
  await openEditor(page);
  await pressButton(page, /^Edit Colosseum/);
  await pressButton(page, 'Hide stop');
  await pressButton(page, /^Rename stop/);
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await captureScreen('edit-stop-rename');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await captureScreen('edit-trip-hidden-stop');
  await phone.setPermission('denied');
  await pressButton(page, /^Change dates/);
  await pickDates(phone, { startDate: '2026-04-01', endDate: '2026-04-02' });
  await captureScreen('edit-dates-denied');
  await pressButton(page, 'Save dates');
  await expect(page.getByText('No stops in these dates.')).toBeVisible();
  await captureScreen('edit-trip-empty');
  await pressButton(page, /^Cover photo/);
  await captureScreen('edit-cover-empty');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Done');
  await captureScreen('trip-detail-empty');
});
