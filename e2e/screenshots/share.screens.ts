import { expect, test } from '../support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';

const LONG_TITLE =
  'Eight slow days from Rome to Venice by way of Tuscany, with far too much gelato!';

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
