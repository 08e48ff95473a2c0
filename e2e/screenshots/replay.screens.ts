import { expect, test } from '../support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';

test('route replay', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
  await page.getByRole('button', { name: 'Replay the route' }).click();
  await expect(page.getByText('5 of 7')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen('route-replay');
});
