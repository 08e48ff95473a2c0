import { openProfileRow, unlockPro } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openApp } from './support/trips';

test('a valid code activates Pro @acceptance', async ({ page, phone }) => {
  await openApp(phone);
  await unlockPro(phone);

  await openProfileRow(phone, 'Pro');

  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();
});
