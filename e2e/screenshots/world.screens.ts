import { COLOSSEUM } from '../../dev/testing/testAssets';
import { openTab, unlockPro } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, LONG_TITLE, openApp, SAMPLE_TRIPS } from '../support/trips';
import { getMarker, longPressMap, submitPin, waitForMap } from '../support/world';

test('world', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  for (const trip of Object.values(SAMPLE_TRIPS)) {
    await createTrip(phone, trip);
    await goBack(phone);
  }
  await openTab(phone, 'World');
  await waitForMap(page);
  await captureScreen('world');
  await phone.setOffline(true);
  await captureScreen('world-offline');
  await phone.updateSettings({ isOffline: false, databaseFault: 'failing' });
  await page.getByRole('button', { name: 'Show Iceland ring road on the map' }).click();
  await expect(page.getByText('We couldn’t show all your places.')).toBeVisible();
  await captureScreen('world-markers-failed');
});

test('two trips at one place', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: [{ takenAt: '2026-05-10T10:00+02:00', ...COLOSSEUM }] });
  for (const title of ['Rome', LONG_TITLE]) {
    await createTrip(phone, { title, startDate: '2026-05-10', endDate: '2026-05-10' });
    await goBack(phone);
  }
  await openTab(phone, 'World');
  await waitForMap(page);
  await captureScreen('world-long-title');
  await getMarker(page, 'Colosseum').click();
  await captureScreen('world-trip-choice');
});

test('a guest without trips', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openTab(phone, 'World');
  await waitForMap(page);
  await captureScreen('world-empty');
  await longPressMap(page);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen('world-pin-lock');
});

test('pins', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await openTab(phone, 'World');
  await page.getByRole('button', { name: 'Add a pin' }).click();
  await expect(page.getByText('Pro is unlocked')).toBeHidden();
  await captureScreen('world-pin-position');
  await page.getByRole('button', { name: 'Pin here' }).click();
  await submitPin(page, ' ');
  await captureScreen('world-pin-invalid');
  await submitPin(page, 'A night under the stars');
  await expect(getMarker(page, /^Pin/)).toBeVisible();
  await captureScreen('world-pin');
});
