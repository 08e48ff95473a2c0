import type { Route } from '@playwright/test';

import { restartOfflineAfter } from '../support/accounts';
import { openBlogAtStop, openPlaceCard } from '../support/blog';
import { expect, test } from '../support/fixtures';
import { createColosseumPhotos } from '../support/libraries';
import { openNewPinCard } from '../support/pins';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';

test('place card', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { isOffline: true });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await openPlaceCard(page, 'Colosseum');
  await captureScreen('place-card-offline');
  await phone.setOffline(false);
  await expect(page.getByText('Hours', { exact: true })).toBeVisible();
  await captureScreen('place-card');
  await phone.setOffline(true);
  await captureScreen('place-card-cached');
  await page.getByRole('heading', { name: 'Your visit' }).scrollIntoViewIfNeeded();
  await captureScreen('place-card-scrolled');
});

test('place details load and fail', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1) });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  const heldRoutes: Route[] = [];
  await page.route('**/place/**', route => heldRoutes.push(route));
  await openPlaceCard(page, 'Colosseum');
  await captureScreen('place-details-loading');
  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 503 })));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('place-details-failed');
});

test('pin card', async ({ page, phone, captureScreen }) => {
  await openNewPinCard(phone);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('pin-card');
  await restartOfflineAfter(phone, { dayCount: 400 });
  await expect(page.getByText('Details come with Pro')).toBeVisible();
  // The town labels are the last part of the map to load.
  await page.getByTestId('map').last().locator('svg text').first().waitFor();
  await captureScreen('pin-card-lapsed');
});

test('deleted pin', async ({ page, phone, captureScreen }) => {
  await phone.open({ path: '/pins/deleted' });
  await expect(page.getByText('This pin is gone')).toBeVisible();
  await captureScreen('pin-card-deleted');
});
