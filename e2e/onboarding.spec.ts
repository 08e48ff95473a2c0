import { expect, test } from './support/fixtures';

test('access that is granted in the settings ends onboarding', async ({ page, phone }) => {
  await phone.open({ permissionResponse: 'denied' });
  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await phone.setPermission('full');

  await expect(page.getByText('No trips yet — create one from your photos.')).toBeVisible();
});
