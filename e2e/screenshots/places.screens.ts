import { openTab, unlockPro } from '../support/accounts';
import { openBlogAtStop, openPlaceCard } from '../support/blog';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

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

test('pin card', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: [{ takenAt: '2026-05-09T10:00Z', lat: 48.14, lon: 11.58 }] });
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await openTab(phone, 'World');
  await page.getByRole('button', { name: 'Add a pin' }).click();
  await page.getByRole('button', { name: 'Pin here' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('The trattoria with the green door');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask for the table in the courtyard.');
  await page.getByRole('button', { name: 'Save pin' }).click();
  await page.getByRole('button', { name: /^Pin, / }).click();
  await expect(page.getByRole('button', { name: 'Edit pin' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('pin-card');
});
