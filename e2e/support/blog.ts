import type { Locator, Page } from '@playwright/test';

export function getBlog(page: Page): Locator {
  return page.getByTestId('blog').filter({ visible: true });
}

/** Starts on Trip detail. */
export async function openBlogAtStop(page: Page, stopName: string): Promise<void> {
  await page.getByRole('button', { name: `Photos of ${stopName}` }).click();
  await getBlog(page).getByRole('button', { name: stopName }).waitFor();
}

export async function chooseBlogAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function addCaption(page: Page, caption: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a caption' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Save' }).click();
  await getBlog(page).getByRole('button', { name: caption }).waitFor();
}

/** Starts in the blog, at a photo of the stop. */
export async function openPlaceCard(page: Page, stopName: string): Promise<void> {
  await getBlog(page).getByRole('button', { name: stopName }).click();
  await page.getByRole('heading', { name: stopName }).waitFor();
}
