import { openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openApp } from './support/trips';

test('Restart opens the app after a failed start', async ({ page, phone }) => {
  await phone.open({ databaseFault: 'failing' });
  await expect(page.getByText('Wayprint lost its way')).toBeVisible();
  await phone.updateSettings({ databaseFault: 'none' });

  await page.getByRole('button', { name: 'Restart' }).click();

  await expect(page.getByRole('button', { name: 'Allow photo access' })).toBeVisible();
});

test('Try again loads a screen whose query failed', async ({ page, phone }) => {
  await openApp(phone);
  await phone.updateSettings({ databaseFault: 'failing' });
  await openTab(phone, 'Awards');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await phone.updateSettings({ databaseFault: 'none' });

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('No medals yet')).toBeVisible();
});
