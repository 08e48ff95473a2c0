import { addDays } from 'date-fns/addDays';

import {
  createCredentials,
  createUnusedCode,
  enterProCode,
  openProfileRow,
  signUp,
  submitCredentials,
  unlockPro,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

test('a guest is told to sign in first, and the same code then unlocks the book @acceptance', async ({
  page,
  phone,
}) => {
  const [code] = await Promise.all([createUnusedCode(), openApp(phone)]);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await page.getByRole('button', { name: /^Book/ }).click();

  await enterProCode(phone, code);
  await expect(page.getByRole('alert')).toHaveText('Sign in first');

  await page.getByRole('button', { name: 'Sign in or create account' }).click();
  await submitCredentials(phone, 'Create account', createCredentials());
  await page.getByRole('button', { name: 'Unlock Pro' }).click();
  await expect(page.getByRole('button', { name: /^Export/ })).toBeVisible();
});

test('an unknown code and a used code are each refused with their reason', async ({
  page,
  phone,
}) => {
  const [code] = await Promise.all([createUnusedCode(), openApp(phone)]);
  await signUp(phone);
  await openProfileRow(phone, 'Pro');
  const codeField = page.getByRole('textbox', { name: 'Access code' });

  await enterProCode(phone, 'UNKNOWN123');
  await expect(page.getByRole('alert')).toHaveText('Code not found');

  await codeField.fill(code);
  await codeField.press('Enter');
  await openProfileRow(phone, 'Pro');
  await page.getByRole('button', { name: 'Extend with a code' }).click();
  await codeField.fill(code);
  await codeField.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Already used');
});

test('Pro lasts seven days offline', async ({ page, phone }) => {
  await openApp(phone);
  await unlockPro(phone);
  await phone.setOffline(true);

  await page.clock.setSystemTime(addDays(Date.now(), 6));
  await phone.restart('/pro');
  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();

  await page.clock.setSystemTime(addDays(Date.now(), 8));
  await phone.restart('/pro');
  await expect(page.getByRole('heading', { name: 'Pro is paused' })).toBeVisible();
});
