import { expect, test } from '../support/fixtures';
import { createColosseumPhotos, failImageRequests } from '../support/libraries';
import { createTrip, LONG_TITLE, openApp, SAMPLE_TRIPS } from '../support/trips';

test('share', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.italy, title: LONG_TITLE });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Share 30 photos' })).toBeVisible();
  await captureScreen('share');
  await page.getByRole('button', { name: 'Read the message' }).click();
  await captureScreen('share-message');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Clear' }).click();
  await captureScreen('share-nothing-chosen');
  await phone.setPermission('denied');
  await expect(page.getByText('No photos to share')).toBeVisible();
  await captureScreen('share-empty');
});

test('a share of one photo loads and fails', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1) });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await phone.updateSettings({ databaseFault: 'stalled' });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await captureScreen('share-loading');
  await phone.updateSettings({ databaseFault: 'none' });

  // An unanswered request holds the share on its first photo.
  await page.route(/maxSidePixels/, () => {});
  await page.getByRole('button', { name: 'Share 1 photo' }).click();
  await captureScreen('share-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await failImageRequests(page);
  await phone.restart();
  await page.getByRole('button', { name: 'Share 1 photo' }).click();
  await expect(page.getByText('Nothing was shared.')).toBeVisible();
  await captureScreen('share-failed');
});
