import type { Page } from '@playwright/test';

import { COLOSSEUM } from '../../dev/testing/testAssets';
import { unlockPro } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createColosseumPhotos, failImageRequests } from '../support/libraries';
import { createTrip, goBack, LONG_TITLE, openApp, SAMPLE_TRIPS } from '../support/trips';

const EXPORT_TIMEOUT_MS = 120_000;

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

test('print locks', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  for (const feature of ['Book', 'Postcard', 'Travel card']) {
    await pressButton(page, feature);
    await expect(page.getByRole('button', { name: 'Enter code' })).toBeVisible();
    await captureScreen(`${feature.toLowerCase().replace(' ', '-')}-locked`);
    await goBack(phone);
  }
});

test('book editor', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await pressButton(page, 'Book');
  await selectOption(page, /^Page 4/);
  await page.getByRole('textbox', { name: 'Caption' }).fill('We stayed until the lights came on');
  await captureScreen('book');
  await selectOption(page, '4 photos');
  await selectOption(page, 'Sepia');
  await pressButton(page, /^Change photo/);
  await captureScreen('book-photo-picker');
  await selectOption(page, /low resolution$/);
  await captureScreen('book-sepia-low-resolution');
  await pressButton(page, 'Reorder pages');
  await captureScreen('book-reorder');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen('book-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Export');
  await captureScreen('book-export');

  await page.route(/maxSidePixels/, route => route.abort(), { times: 2 });
  await pressButton(page, 'Create PDF');
  await expect(page.getByText('Your book is ready')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await captureScreen('book-export-skipped-photos');
});

test('book of 5,000 photos', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(5000) });
  await unlockPro(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.italy, title: LONG_TITLE });
  await pressButton(page, 'Book');
  await expect(page.getByText('A book holds up to 200 pages.')).toBeVisible();
  await captureScreen('book-sampled');
  await pressButton(page, 'Export');
  // An unanswered request holds the export on its first page.
  await page.route(/maxSidePixels/, () => {});
  await pressButton(page, 'Create PDF');
  await captureScreen('book-export-progress');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Create PDF' })).toBeVisible();
});

test('postcard and travel card', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
  await pressButton(page, 'Travel card');
  await captureScreen('travel-card');
  await goBack(phone);
  await pressButton(page, 'Postcard');
  await captureScreen('postcard');
  await selectOption(page, 'Sepia');
  await selectOption(page, 'Both sides');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Dear all,\n\nEvery bend has a waterfall, and we have stopped for each one.');
  await captureScreen('postcard-both-sides');
  await goBack(phone);
  await captureScreen('postcard-discard');
  await pressButton(page, 'Discard');
  await goBack(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.japan, title: LONG_TITLE });
  await pressButton(page, 'Travel card');
  await captureScreen('travel-card-long-title');
});

test('a trip of one photo loads and fails', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1) });
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await phone.updateSettings({ databaseFault: 'stalled' });
  await pressButton(page, 'Book');
  await captureScreen('book-loading');
  await phone.updateSettings({ databaseFault: 'failing' });
  await expect(page.getByText('We couldn’t open this')).toBeVisible();
  await captureScreen('book-failed');

  await phone.updateSettings({ databaseFault: 'none' });
  await pressButton(page, 'Try again');
  await selectOption(page, /^Page 2/);
  await phone.updateSettings({ databaseFault: 'failing' });
  await selectOption(page, 'Sepia');
  await expect(page.getByText('Your changes aren’t saved.')).toBeVisible();
  await captureScreen('book-save-failed');
  await phone.updateSettings({ databaseFault: 'none' });
  await pressButton(page, 'Try again');
  await goBack(phone);

  await pressButton(page, 'Postcard');
  await expect(page.getByTestId('page-preview')).toBeVisible();
  await failImageRequests(page);
  await pressButton(page, 'Export');
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen('postcard-export-failed');
});

test('trip without printable photos', async ({ page, phone, captureScreen }) => {
  const library = [{ ...COLOSSEUM, takenAt: '2026-05-10T10:00+02:00', isVideo: true }];
  await openApp(phone, { library });
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await pressButton(page, 'Book');
  await captureScreen('book-no-photos');
  await goBack(phone);
  await pressButton(page, 'Travel card');
  await captureScreen('travel-card-no-photos');
});
