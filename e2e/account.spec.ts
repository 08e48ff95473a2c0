import {
  confirmAccountAction,
  createCredentials,
  openProfileRow,
  openTab,
  refuseRequests,
  signUp,
  submitCredentials,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from './support/trips';

test.beforeEach(({ phone }) => openApp(phone));

test('sign-up names each field that is too short', async ({ page, phone }) => {
  await openProfileRow(phone, 'Sign in');

  await submitCredentials(phone, 'Create account', { username: 'ab', password: 'short' });

  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 3 characters.',
    'Use at least 8 characters.',
  ]);
});

test('sign-up refuses a taken username', async ({ page, phone }) => {
  const credentials = await signUp(phone);
  await openProfileRow(phone, 'Account');
  await confirmAccountAction(phone, 'Sign out');
  await page.getByRole('button', { name: 'Sign in or create account' }).click();

  await submitCredentials(phone, 'Create account', credentials);

  await expect(page.getByRole('alert')).toHaveText('That username is taken.');
});

test('sign-in refuses unknown credentials', async ({ page, phone }) => {
  await openProfileRow(phone, 'Sign in');

  await submitCredentials(phone, 'Sign in', createCredentials());

  await expect(page.getByRole('alert')).toHaveText('Wrong username or password.');
});

test('signing in again ends an expired session', async ({ page, phone }) => {
  const credentials = await signUp(phone);
  await refuseRequests(phone, '/sync', 401);
  await phone.restart('/account');

  await page.getByRole('button', { name: 'Sign in again' }).click();
  await page.unrouteAll();
  await submitCredentials(phone, 'Sign in', credentials);

  await expect(page.getByRole('heading', { name: 'Synced' })).toBeVisible();
});

test('Download my data shares the account as a file', async ({ page, phone }) => {
  const { username } = await signUp(phone);
  await openProfileRow(phone, 'Account');

  await page.getByRole('button', { name: 'Download my data' }).click();

  const [file] = (await phone.readShare()).files;
  expect(JSON.parse(Buffer.from(file.bytes).toString())).toMatchObject({ account: { username } });
});

test.describe('with a trip in the account', () => {
  test.beforeEach(async ({ phone }) => {
    await createTrip(phone, SAMPLE_TRIPS.italy);
    await goBack(phone);
    await signUp(phone);
    await openProfileRow(phone, 'Account');
  });

  test('deleting the account keeps the trip', async ({ page, phone }) => {
    await confirmAccountAction(phone, 'Delete account');
    await goBack(phone);
    await openTab(phone, 'Trips');

    await expect(page.getByText(SAMPLE_TRIPS.italy.title)).toBeVisible();
  });

  test('a second account sees the trip only after copying it', async ({ page, phone }) => {
    await confirmAccountAction(phone, 'Sign out');
    await goBack(phone);
    await signUp(phone);
    await expect(page.getByText('No trips yet')).toBeVisible();

    await openProfileRow(phone, 'Account');
    await page.getByRole('button', { name: 'Copy trips on this phone to this account' }).click();
    await page.getByRole('button', { name: 'Copy', exact: true }).click();
    await goBack(phone);
    await openTab(phone, 'Trips');

    await expect(page.getByText(SAMPLE_TRIPS.italy.title)).toBeVisible();
  });
});
