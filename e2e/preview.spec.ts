import type { Page } from '@playwright/test';

import { SCREEN_SIZES } from '../dev/preview/screenSizes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/trips';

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

test('large text grows up to its maxFontSizeMultiplier', async ({ page, phone }) => {
  await openApp(phone);

  await phone.updateSettings({ fontScale: 2 });

  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toHaveCSS(
    'font-size',
    '42px',
  );
});

test("a screen's footer stays above the on-screen keyboard", async ({ page, phone }) => {
  const { height, keyboardHeight } = SCREEN_SIZES.medium;
  await openApp(phone, { hasScreenKeyboard: true });
  await page.getByRole('button', { name: 'New trip' }).click();

  await page.getByRole('textbox', { name: 'Title' }).focus();

  const box = (await page.getByRole('button', { name: 'Create trip' }).boundingBox())!;
  expect(box.y + box.height).toBeLessThan(height - keyboardHeight);
});

test("the desktop panel controls the app's phone", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('switch', { name: 'Offline' }).check();

  await expect.poll(() => canReachBackend(page)).toBe(false);
});
