import { generateTrip } from '../../dev/synthetic/generateTrip';
import { COLOSSEUM } from '../../dev/testing/testAssets';
import { openTab } from '../support/accounts';
import { openEditor, pressButton } from '../support/editing';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, pickDates } from '../support/trips';
import { waitForMap } from '../support/world';

test('a trip with one photo', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: [{ takenAt: '2026-05-10T10:00+02:00', ...COLOSSEUM }] });
  await createTrip(phone, { startDate: '2026-05-10', endDate: '2026-05-10' });
  await captureScreen('trip-detail-one-photo');
  const tripPath = new URL(page.url()).pathname;
  await openEditor(page);
  await pressButton(page, /^Edit Colosseum/);
  await page.waitForURL(/stops/);
  await phone.restart(`${page.url()}/split`);
  await expect(page.getByText('Nothing to split')).toBeVisible();
  await captureScreen('edit-split-empty');
  await phone.restart(`${tripPath}/replay`);
  await expect(page.getByText('Nothing to replay')).toBeVisible();
  await captureScreen('route-replay-empty');
});

test('a trip with 5,000 photos', async ({ page, phone, captureScreen }) => {
  const { assets, dates } = generateTrip({ seed: 3, photoCount: 5000 });
  const library = assets.map(({ takenAt, location }) => ({ takenAt, ...location }));
  await openApp(phone, { library, isDatabaseSaved: false });
  await pressButton(page, 'New trip');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await phone.updateSettings({ libraryFault: 'slow' });
  await pickDates(phone, dates);
  await expect(page.getByText(/^\d,\d{3} of \d,\d{3}$/)).toBeVisible({ timeout: 120_000 });
  await phone.updateSettings({ libraryFault: 'stalled' });
  await captureScreen('new-trip-scanning');
  await phone.updateSettings({ libraryFault: 'none' });
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('button', { name: 'Blog', exact: true })).toBeVisible();
  await captureScreen('trip-detail-large');
  await goBack(phone);
  await openTab(phone, 'World');
  await waitForMap(page);
  await captureScreen('world-large');
});
