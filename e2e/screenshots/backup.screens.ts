import { openProfileRow, openTab } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

test('backup', async ({ page, phone, openSecondPhone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await openProfileRow(phone, 'Back up and restore');
  await captureScreen('backup');

  await phone.updateSettings({ databaseFault: 'stalled' });
  await page.getByRole('button', { name: 'Create backup' }).click();
  await captureScreen('backup-progress');
  await phone.updateSettings({ databaseFault: 'none' });
  const backup = Buffer.from((await phone.readShare()).files[0].bytes);
  await phone.pickDocument(backup.subarray(0, 500), () =>
    page.getByRole('button', { name: 'Choose a backup' }).click(),
  );
  await captureScreen('backup-damaged');

  const newPhone = await openSecondPhone({ path: '/backup', permission: 'full', library: [] });
  await newPhone.pickDocument(backup, () =>
    newPhone.page.getByRole('button', { name: 'Choose a backup' }).click(),
  );
  await expect(newPhone.page.getByText('Backup restored.')).toBeVisible();
  await captureScreen('backup-restored', newPhone.page);

  await goBack(newPhone);
  await openTab(newPhone, 'Trips');
  await newPhone.page.getByRole('button', { name: /^Spring in Italy/ }).click();
  await expect(newPhone.page.getByText('weren’t found on this phone')).toBeVisible();
  await captureScreen('trip-photos-not-found', newPhone.page);
});
