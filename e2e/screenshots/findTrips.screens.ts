import { range } from 'es-toolkit';

import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

test('find my trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await expect(page.getByText('5 trips found')).toBeVisible();
  await captureScreen('find-trips');
  await page.getByRole('button', { name: 'Add Iceland' }).click();
  await expect(page.getByText('4 trips found')).toBeVisible();
  await goBack(phone);
  await captureScreen('trips-suggestion');
});

test('find my trips in a large library without trips', async ({ page, phone, captureScreen }) => {
  const library = range(50_000).map(hour => ({ takenAt: Date.UTC(2020, 0, 1, hour) }));
  await openApp(phone, { library });
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await page.getByRole('button', { name: 'Cancel the search' }).click();
  await captureScreen('find-trips-paused');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No new trips found')).toBeVisible({ timeout: 120_000 });
  await captureScreen('find-trips-empty');
});

test('route replay', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
  await page.getByRole('button', { name: 'Replay the route' }).click();
  await expect(page.getByText('5 of 7')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen('route-replay');
});
