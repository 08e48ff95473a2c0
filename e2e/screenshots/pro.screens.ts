import { millisecondsInDay } from 'date-fns/constants';

import { enterProCode, openProfileRow, unlockPro } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/trips';

test('without Pro', async ({ phone, captureScreen }) => {
  await openApp(phone);
  await openProfileRow(phone, 'Pro');
  await captureScreen('pro-guest');

  await enterProCode(phone, 'ABCD-EFGH-2345');
  await captureScreen('pro-sign-in-first');
});

test('with Pro', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await openProfileRow(phone, 'Pro');
  await expect(page.getByText('Pro is unlocked')).toBeHidden();
  await captureScreen('pro-active');

  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 8 * millisecondsInDay);
  await phone.restart();
  await expect(page.getByRole('heading', { name: 'Pro is paused' })).toBeVisible();
  await captureScreen('pro-unconfirmed');
});
