import type { SyncRequest } from '../../mobile/src/api/schema';
import {
  confirmAccountAction,
  createCredentials,
  openProfileRow,
  refuseRequests,
  signUp,
  submitCredentials,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

test('signing in', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await openProfileRow(phone, 'Account');
  await captureScreen('account-guest');

  await page.getByRole('button', { name: 'Sign in or create account' }).click();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Password' }).focus();
  await captureScreen('sign-up');

  await submitCredentials(phone, 'Sign in', createCredentials());
  await expect(page.getByText('Wrong username or password.')).toBeVisible();
  await captureScreen('sign-in-refused');
});

test('sync states', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await signUp(phone);
  await openProfileRow(phone, 'Account');
  await captureScreen('account-synced');

  await refuseRequests(phone, '/sync', 503);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await captureScreen('account-failed');

  await phone.setOffline(true);
  await captureScreen('account-offline');

  await refuseRequests(phone, '/sync', 401);
  await phone.setOffline(false);
  await captureScreen('account-expired');
});

test('a second account', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await signUp(phone);
  await openProfileRow(phone, 'Account');
  await confirmAccountAction(phone, 'Sign out');
  await goBack(phone);
  await signUp(phone);
  await openProfileRow(phone, 'Account');

  await page.getByRole('button', { name: /^Copy trips/ }).click();
  await captureScreen('account-copy');
  await phone.updateSettings({ databaseFault: 'stalled' });
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await captureScreen('account-copy-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.updateSettings({ databaseFault: 'none' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen('account-delete');
});

test('a first sync', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  // The upload gets no reply, so its progress stays on the screen.
  await page.route('**/api/sync', async route => {
    if ((route.request().postDataJSON() as SyncRequest).records.length === 0) {
      await route.continue();
    }
  });

  await signUp(phone);
  await expect(page.getByText('Saving to your account')).toBeVisible();
  await captureScreen('first-sync');
});
