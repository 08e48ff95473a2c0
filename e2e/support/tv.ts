import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './phone';

const TV_SIZE = { width: 1920, height: 1080 };

/** The address on the running show's screen, as a viewer would type it. */
async function readShowAddress({ page }: Phone): Promise<string> {
  const button = page.getByRole('button', { name: /^Copy address/ });
  await expect(button).toBeVisible();
  return `http://${await button.innerText()}`;
}

/** Starts on Trip detail, and resolves with the show's address. */
export async function startShow(phone: Phone): Promise<string> {
  await phone.page.getByRole('button', { name: 'Show on TV' }).click();
  return readShowAddress(phone);
}

export async function selectFastestSlides({ page }: Phone): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Seconds per slide' });
  await slider.click({ position: { x: 2, y: 20 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '3');
}

export async function openViewer({ page }: Phone, address: string): Promise<Page> {
  const viewer = await page.context().newPage();
  await viewer.setViewportSize(TV_SIZE);
  await viewer.goto(address);
  return viewer;
}

/** The slide on top. The previous one stays beneath it during the cross-fade. */
export function getCurrentSlide(viewer: Page): Locator {
  return viewer.getByRole('main').locator('.slide').last();
}
