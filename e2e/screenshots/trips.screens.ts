import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, pickDates, SAMPLE_TRIPS } from '../support/trips';

const LONG_TITLE =
  'Ten unforgettable days around Iceland with waterfalls, glaciers and the aurora!!';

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
  await page.getByRole('button', { name: /^3\. / }).click();
  await captureScreen('trip-detail-stop');
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen('trip-menu');
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByText('Delete this trip?')).toBeVisible();
  await captureScreen('trip-delete');
});
