import {
  createCredentials,
  createUnusedCode,
  enterProCode,
  openProfileRow,
  restartOfflineAfter,
  signUp,
  submitCredentials,
  unlockPro,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { openNewPinCard } from './support/pins';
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

test('an unknown code is refused', async ({ page, phone }) => {
  await openApp(phone);
  await signUp(phone);
  await openProfileRow(phone, 'Pro');

  await enterProCode(phone, 'UNKNOWN123');

  await expect(page.getByRole('alert')).toHaveText('Code not found');
});

test('a used code is refused', async ({ page, phone }) => {
  const [code] = await Promise.all([createUnusedCode(), openApp(phone)]);
  await signUp(phone);
  await openProfileRow(phone, 'Pro');
  await enterProCode(phone, code);
  await openProfileRow(phone, 'Pro');

  await page.getByRole('button', { name: 'Extend with a code' }).click();
  await page.getByRole('textbox', { name: 'Access code' }).fill(code);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Already used');
});

test('Pro lasts seven days offline', async ({ page, phone }) => {
  await openApp(phone);
  await unlockPro(phone);
  await openProfileRow(phone, 'Pro');
  await page.waitForURL('/pro');

  await restartOfflineAfter(phone, { dayCount: 6 });
  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();

  await restartOfflineAfter(phone, { dayCount: 8 });
  await expect(page.getByRole('heading', { name: 'Pro is paused' })).toBeVisible();
});

test('after Pro has lapsed, a pin’s card takes a new code', async ({ page, phone }) => {
  await openNewPinCard(phone);
  await restartOfflineAfter(phone, { dayCount: 400 });

  await page.getByRole('button', { name: 'Enter code' }).click();

  await expect(page.getByRole('textbox', { name: 'Access code' })).toBeVisible();
});
