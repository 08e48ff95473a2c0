import { openTab } from '../support/accounts';
import { openEditor, openTwoStopTrip, pressButton } from '../support/editing';
import { expect, test } from '../support/fixtures';
import { goBack, openApp } from '../support/trips';

for (const tabName of ['World', 'Awards'] as const) {
  test(`${tabName} loads and fails`, async ({ page, phone, captureScreen }) => {
    await openApp(phone);
    await phone.updateSettings({ databaseFault: 'stalled' });
    await openTab(phone, tabName);
    await captureScreen(`${tabName.toLowerCase()}-loading`);
    await phone.updateSettings({ databaseFault: 'failing' });
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(`${tabName.toLowerCase()}-failed`);
  });
}

test('Trips loads and fails', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await phone.updateSettings({ databaseFault: 'stalled' });
  await pressButton(page, 'Not now');
  await captureScreen('trips-loading');
  await phone.updateSettings({ databaseFault: 'failing' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('trips-failed');
});

test('Trip detail loads and fails', async ({ page, phone, captureScreen }) => {
  await openTwoStopTrip(phone);
  await goBack(phone);
  await expect(page.getByText('1 trip · 5 photos')).toBeVisible();
  await phone.updateSettings({ databaseFault: 'stalled' });
  await pressButton(page, /^Two capitals/);
  await captureScreen('trip-detail-loading');
  await phone.updateSettings({ databaseFault: 'failing' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('trip-detail-failed');
  await phone.updateSettings({ databaseFault: 'none', libraryFault: 'failing' });
  await pressButton(page, 'Try again');
  await expect(page.getByText('We couldn’t check your photos.')).toBeVisible();
  await captureScreen('trip-photos-check-failed');
});

test('Edit trip loads', async ({ page, phone, captureScreen }) => {
  await openTwoStopTrip(phone);
  await phone.updateSettings({ databaseFault: 'stalled' });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit trip');
  await captureScreen('edit-trip-loading');
});

test('an edit fails', async ({ page, phone, captureScreen }) => {
  await openTwoStopTrip(phone);
  await openEditor(page);
  await pressButton(page, /^Rename trip/);
  await phone.updateSettings({ databaseFault: 'failing' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Grand tour');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).focus();
  await captureScreen('edit-title-failed');
});

test('a rescan runs and fails', async ({ page, phone, captureScreen }) => {
  await openTwoStopTrip(phone);
  await openEditor(page);
  await pressButton(page, /^Change dates/);
  await phone.updateSettings({ libraryFault: 'stalled' });
  await pressButton(page, 'Look for new photos');
  await captureScreen('edit-dates-scanning');
  await phone.updateSettings({ libraryFault: 'failing' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('edit-dates-failed');
});

test('a link leads to a deleted record', async ({ page, phone, captureScreen }) => {
  await phone.open({ path: '/trips/deleted' });
  await expect(page.getByText('This trip is gone')).toBeVisible();
  await captureScreen('trip-deleted');
  await phone.restart('/trips/deleted/stops/deleted');
  await expect(page.getByText('This stop is gone')).toBeVisible();
  await captureScreen('edit-stop-deleted');
});

test('the database fails at the start', async ({ page, phone, captureScreen }) => {
  await phone.open({ databaseFault: 'failing' });
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreen('crash');
});
