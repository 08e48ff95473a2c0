import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { addDays } from 'date-fns';

import { createProCode } from '../../dev/backend/proCodes';
import { API_PATH } from '../../dev/preview/routes';
import type { Credentials } from '../../mobile/src/domain/account/credentials';
import type { Phone } from './phone';
import { DATABASE_URL } from './servers';

export function createCredentials(): Credentials {
  return { username: `traveller-${randomUUID().slice(0, 8)}`, password: 'test-password' };
}

export function createUnusedCode(): Promise<string> {
  return createProCode(DATABASE_URL);
}

export async function openTab({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Starts on any tab. */
export async function openProfileRow(phone: Phone, label: string): Promise<void> {
  await openTab(phone, 'Profile');
  await phone.page.getByRole('button', { name: new RegExp(`^${label}\\b`) }).click();
}

/** Fills in the open sign-in screen and submits it. */
export async function submitCredentials(
  { page }: Phone,
  action: 'Sign in' | 'Create account',
  { username, password }: Credentials,
): Promise<void> {
  await page.getByRole('radio', { name: action }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: action, exact: true }).click();
}

async function startSession(
  phone: Phone,
  action: 'Sign in' | 'Create account',
  credentials: Credentials,
): Promise<void> {
  await openProfileRow(phone, 'Sign in');
  await submitCredentials(phone, action, credentials);
  await openTab(phone, 'Trips');
}

/** Creates a new account. Starts on any tab and ends on the Trips tab. */
export async function signUp(phone: Phone): Promise<Credentials> {
  const credentials = createCredentials();
  await startSession(phone, 'Create account', credentials);
  return credentials;
}

/** Starts on any tab and ends on the Trips tab. */
export function signIn(phone: Phone, credentials: Credentials): Promise<void> {
  return startSession(phone, 'Sign in', credentials);
}

/** Starts on the Pro screen or on a lock screen. */
export async function enterProCode({ page }: Phone, code: string): Promise<void> {
  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByRole('textbox', { name: 'Access code' }).fill(code);
  await page.getByRole('button', { name: 'Unlock Pro' }).click();
}

/** Creates a new account with Pro. Starts on any tab and ends on the Trips tab. */
export async function unlockPro(phone: Phone): Promise<Credentials> {
  const [credentials, code] = await Promise.all([signUp(phone), createUnusedCode()]);
  await openProfileRow(phone, 'Pro');
  await enterProCode(phone, code);
  await expect(phone.page.getByText('Pro is unlocked')).toBeVisible();
  await openTab(phone, 'Trips');
  return credentials;
}

/** Restarts the app on its current screen, offline and `dayCount` days from now. */
export async function restartOfflineAfter(
  phone: Phone,
  { dayCount }: { dayCount: number },
): Promise<void> {
  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(addDays(Date.now(), dayCount));
  await phone.restart();
}

/** Starts on the Account screen. */
export async function confirmAccountAction(
  { page }: Phone,
  action: 'Sign out' | 'Delete account',
): Promise<void> {
  await page.getByRole('button', { name: action }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
  await expect(page.getByRole('heading', { name: 'Your trips on every phone' })).toBeVisible();
}

/** Answers the app's requests to `path` with an error, until `page.unrouteAll`. */
export async function refuseRequests({ page }: Phone, path: string, status: number): Promise<void> {
  await page.route(`**${API_PATH}${path}`, route => route.fulfill({ status }));
}
