import { enterProCode, openProfileRow, restartOfflineAfter, unlockPro } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/trips';

test('without Pro', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openProfileRow(phone, 'Pro');
  await captureScreen('pro-guest');

  await enterProCode(phone, 'ABCD-EFGH-2345');
  await page.getByRole('textbox', { name: 'Access code' }).focus();
  await captureScreen('pro-sign-in-first');
});

test('with Pro', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await openProfileRow(phone, 'Pro');
  await expect(page.getByText('Pro is unlocked')).toBeHidden();
  await captureScreen('pro-active');

  await restartOfflineAfter(phone, { dayCount: 8 });
  await expect(page.getByRole('heading', { name: 'Pro is paused' })).toBeVisible();
  await captureScreen('pro-unconfirmed');

  await restartOfflineAfter(phone, { dayCount: 400 });
  await expect(page.getByRole('heading', { name: 'Pro has ended' })).toBeVisible();
  await captureScreen('pro-lapsed');
});
