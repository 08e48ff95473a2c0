import { openProfileRow, openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from './support/trips';

test('a guest’s backup brings the trip and its photos to a new phone', async ({
  page,
  phone,
  openSecondPhone,
}) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await openProfileRow(phone, 'Back up and restore');
  await page.getByRole('button', { name: 'Create backup' }).click();
  const [file] = (await phone.readShare()).files;

  const newPhone = await openSecondPhone({
    path: '/backup',
    permission: 'full',
    assetIdPrefix: 'new-',
  });
  await newPhone.pickDocument(Buffer.from(file.bytes), () =>
    newPhone.page.getByRole('button', { name: 'Choose a backup' }).click(),
  );
  await expect(
    newPhone.page.getByText(/Backup restored\. 1 trip added, \d+ photos\./),
  ).toBeVisible();

  await goBack(newPhone);
  await openTab(newPhone, 'Trips');
  const tripCard = newPhone.page.getByRole('button', { name: /Spring in Italy/ });
  await expect(tripCard.locator('img[src*="new-"]')).toBeAttached();
});
