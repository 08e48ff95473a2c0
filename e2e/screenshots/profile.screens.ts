import { openProfileRow, openTab, unlockPro } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

test('profile', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openTab(phone, 'Profile');
  await captureScreen('profile-guest');

  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
  await goBack(phone);
  await openTab(phone, 'Profile');
  await expect(page.getByText('Pro is unlocked')).toBeHidden();
  await captureScreen('profile-pro');
});

test('settings', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openProfileRow(phone, 'Appearance');
  await captureScreen('appearance');
  await goBack(phone);

  await openProfileRow(phone, 'Units');
  await captureScreen('units');
  await goBack(phone);

  await openProfileRow(phone, 'Privacy and credits');
  await captureScreen('privacy');
  await page.getByRole('link', { name: /^Wikipedia/ }).scrollIntoViewIfNeeded();
  await captureScreen('credits');
});
