import { openTab } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';

test('awards', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
  await captureScreen('awards-new-medals');
  await page.getByRole('button', { name: /^\d+ new medals/ }).click();
  for (const name of ['Countries', 'Cities', 'Landmarks']) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(`awards-${name.toLowerCase()}`);
  }
});

test('awards without trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openTab(phone, 'Awards');
  await expect(page.getByText('No medals yet')).toBeVisible();
  await captureScreen('awards-empty');
  await page.getByRole('button', { name: 'Search medals' }).click();
  await page.getByRole('searchbox').fill('portugal');
  await captureScreen('awards-search');
  await page.getByRole('searchbox').fill('lisbn');
  await expect(page.getByText('No medals found')).toBeVisible();
  await captureScreen('awards-search-empty');
});
