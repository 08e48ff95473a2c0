import { pressButton } from '../support/editing';
import { expect, test } from '../support/fixtures';
import {
  collapseStopSheet,
  createTrip,
  goBack,
  LONG_TITLE,
  openApp,
  pickDates,
  SAMPLE_TRIPS,
} from '../support/trips';

test('onboarding', async ({ page, phone, captureScreen }) => {
  await phone.open({ permissionResponse: 'denied' });
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen('onboarding');
  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureScreen('onboarding-denied');
  await phone.setPermission('locationWithheld');
  await expect(page.getByText('Photo locations are hidden')).toBeVisible();
  await captureScreen('onboarding-location-withheld');
});

test('new trip', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { permission: 'limited' });
  await captureScreen('trips-empty-limited');
  await phone.setPermission('full');
  await captureScreen('trips-empty');
  await page.getByRole('button', { name: 'New trip' }).click();
  await pickDates(phone, SAMPLE_TRIPS.italy);
  await expect(page.getByText('Your route is ready')).toBeVisible();
  await captureScreen('new-trip');
  await pickDates(phone, { startDate: '2020-01-02', endDate: '2020-01-01' });
  await captureScreen('new-trip-invalid-dates');
  await phone.addAssets([{ takenAt: '2020-01-02T12:00+01:00' }]);
  await pickDates(phone, { startDate: '2020-01-02', endDate: '2020-01-03' });
  await expect(page.getByText('No photo here has a location')).toBeVisible();
  await captureScreen('new-trip-no-locations');
});

test('new trip before its route is ready', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { permission: 'undetermined', libraryFault: 'stalled' });
  await pressButton(page, 'New trip');
  await captureScreen('new-trip-no-access');
  await pressButton(page, 'Allow photo access');
  await captureScreen('new-trip-loading');
  await phone.updateSettings({ libraryFault: 'none' });
  await pickDates(phone, { startDate: '2020-01-02', endDate: '2020-01-03' });
  await expect(page.getByText('No photos on these dates')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill(`${LONG_TITLE}!`);
  await captureScreen('new-trip-invalid-title');
  await phone.updateSettings({ libraryFault: 'stalled' });
  await pickDates(phone, SAMPLE_TRIPS.italy);
  await pressButton(page, 'Cancel');
  await captureScreen('new-trip-cancelled');
  await phone.updateSettings({ libraryFault: 'failing' });
  await pressButton(page, 'Search again');
  await expect(page.getByText('We couldn’t read your photos')).toBeVisible();
  await captureScreen('new-trip-failed');
  await pressButton(page, 'Close');
  await captureScreen('new-trip-discard');
});

test('trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.iceland, title: LONG_TITLE });
  await phone.setOffline(true);
  await captureScreen('trip-detail-new-offline');
  await phone.setOffline(false);
  await goBack(phone);
  for (const trip of [SAMPLE_TRIPS.japan, SAMPLE_TRIPS.italy]) {
    await createTrip(phone, trip);
    await goBack(phone);
  }
  await captureScreen('trips');
  await page.getByRole('button', { name: /^Spring in Italy/ }).click();
  await captureScreen('trip-detail');
  await collapseStopSheet(phone);
  await captureScreen('trip-detail-collapsed');
  await pressButton(page, 'Resize the list of stops');
  await page.getByRole('button', { name: /^3\. / }).click();
  await captureScreen('trip-detail-stop');
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen('trip-menu');
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByText('Delete this trip?')).toBeVisible();
  await captureScreen('trip-delete');
});
