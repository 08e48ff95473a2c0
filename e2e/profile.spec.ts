import { openProfileRow } from './support/accounts';
import { expect, test } from './support/fixtures';
import { goBack, openApp } from './support/trips';

test('appearance and units survive a restart', async ({ page, phone }) => {
  await openApp(phone);
  await openProfileRow(phone, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await goBack(phone);
  await openProfileRow(phone, 'Units');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('radio', { name: 'Fahrenheit' }).click();

  await phone.restart('/profile');

  await expect(page.getByRole('button', { name: 'Appearance Dark' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Units mi · °F' })).toBeVisible();
});
