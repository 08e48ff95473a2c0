import { expect, test } from '../support/fixtures';
import { goBack, openApp } from '../support/trips';

test('find my trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await expect(page.getByText('5 trips found')).toBeVisible();
  await captureScreen('find-trips');
  await phone.updateSettings({ databaseFault: 'stalled' });
  await page.getByRole('button', { name: 'Add Iceland' }).click();
  await captureScreen('find-trips-adding');
  await phone.updateSettings({ databaseFault: 'none' });
  await expect(page.getByText('4 trips found')).toBeVisible();
  await goBack(phone);
  await captureScreen('trips-suggestion');
});

test('a search that finds no trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: [{ takenAt: '2026-05-10T10:00Z' }], libraryFault: 'stalled' });
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await captureScreen('find-trips-searching');
  await page.getByRole('button', { name: 'Cancel the search' }).click();
  await captureScreen('find-trips-paused');
  await phone.updateSettings({ libraryFault: 'failing' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('find-trips-failed');
  await phone.updateSettings({ libraryFault: 'none' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No new trips found')).toBeVisible();
  await captureScreen('find-trips-empty');
});
