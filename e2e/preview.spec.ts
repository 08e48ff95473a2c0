import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function canReachBackend(page: Page) {
  return page.evaluate(() =>
    fetch('/api/health').then(
      response => response.ok,
      () => false,
    ),
  );
}

test('an offline phone cannot reach the backend', async ({ page, phone }) => {
  await phone.open({ isOffline: true });

  expect(await canReachBackend(page)).toBe(false);
});

test('a phone reaches the backend when it is back online', async ({ page, phone }) => {
  await phone.open({ isOffline: true });

  await phone.setOffline(false);

  expect(await canReachBackend(page)).toBe(true);
});

test('a phone stays online when another goes offline', async ({ page, phone, openSecondPhone }) => {
  await phone.open();

  await openSecondPhone({ isOffline: true });

  expect(await canReachBackend(page)).toBe(true);
});

test("the desktop panel controls the app's phone", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('switch', { name: 'Offline' }).check();

  await expect.poll(() => canReachBackend(page)).toBe(false);
});
