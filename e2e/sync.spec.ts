import { signIn, signUp } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

test('a second phone gets the trip with its own photos, then a new title @acceptance', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  await openApp(phone);
  const credentials = await signUp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);

  const secondPhone = await openSecondPhone({
    path: '/trips',
    permission: 'full',
    assetIdPrefix: 'second-',
  });
  await signIn(secondPhone, credentials);
  const tripCard = secondPhone.page.getByRole('button', { name: /Spring in Italy/ });
  await expect(tripCard.locator('img[src*="second-"]')).toBeAttached();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit trip' }).click();
  await page.getByRole('button', { name: /^Rename trip/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Rome to Venice');
  await page.getByRole('button', { name: 'Save' }).click();

  // The default timeout is shorter than the polling interval, so only a live update can pass.
  await expect(secondPhone.page.getByText('Rome to Venice')).toBeVisible();
});
