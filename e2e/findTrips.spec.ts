import { openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openApp } from './support/trips';

test('three taps after the first launch, Trips, World and Awards are full', async ({
  page,
  phone,
}) => {
  await phone.open();

  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await page.getByRole('button', { name: 'Add all 5 trips' }).click();

  await expect(page.getByText('5 trips · 103 photos')).toBeVisible();
  await openTab(phone, 'World');
  await expect(page.getByRole('button', { name: /^Iceland.*22 photos/ }).first()).toBeVisible();
  await openTab(phone, 'Awards');
  await expect(page.getByRole('button', { name: /^Japan/ })).toBeVisible();
});

test('the Trips tab offers the latest suggestion that was neither added nor dismissed', async ({
  page,
  phone,
}) => {
  await openApp(phone);
  await page.getByRole('button', { name: 'Find my trips' }).click();
  await page.getByRole('button', { name: 'Dismiss Iceland' }).click();
  await page.getByRole('button', { name: 'Add Italy' }).click();
  await expect(page.getByText('1 trip added')).toBeVisible();

  await phone.restart('/');

  await expect(page.getByRole('button', { name: /found in your photos/ })).toContainText(
    'Japan, November 2025',
  );
});
