import { COLOSSEUM } from '../dev/testing/testAssets';
import { openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTrip, deleteOpenTrip, openApp } from './support/trips';

test.beforeEach(async ({ page, phone }) => {
  await openApp(phone, { library: [{ takenAt: '2026-05-10T10:00+02:00', ...COLOSSEUM }] });
  await createTrip(phone, { startDate: '2026-05-10', endDate: '2026-05-10' });
  await page.getByRole('button', { name: /^\d+ new medals/ }).click();
});

test(
  'deleting a trip locks its medal and keeps its photos',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await page.getByRole('button', { name: 'Italy, earned 10 May 2026' }).click();

    await deleteOpenTrip(phone);
    await openTab(phone, 'Awards');

    await expect(page.getByText('No medals yet')).toBeVisible();
    await page.getByRole('button', { name: 'Search medals' }).click();
    await page.getByRole('searchbox').fill('Italy');
    await expect(page.getByRole('img', { name: 'Italy, locked', exact: true })).toBeVisible();
    expect(await phone.getAssets()).toHaveLength(1);
  },
);

test('search finds a landmark without its accents', async ({ page }) => {
  await page.getByRole('button', { name: 'Search medals' }).click();

  await page.getByRole('searchbox').fill('skogafoss');

  await expect(page.getByRole('img', { name: 'Skógafoss, Iceland, locked' })).toBeVisible();
});
