import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

export function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map').getByRole('button', { name });
}

export async function waitForMap(page: Page): Promise<void> {
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');
}

export async function longPressMap(page: Page): Promise<void> {
  await waitForMap(page);
  await page.mouse.click(120, 380, { delay: LONG_PRESS_DURATION_MS });
}

/** Fills in the open pin dialog and submits it. */
export async function submitPin(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save pin' }).click();
}
