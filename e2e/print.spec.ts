import sharp from 'sharp';

import { createUnusedCode, enterProCode, signUp, unlockPro } from './support/accounts';
import { expect, test } from './support/fixtures';
import { readMeanColor, readPdfInfo, readPdfText } from './support/pdf';
import type { Phone } from './support/phone';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

/** The top of the photo on each of the two postcards, in points. */
const POSTCARD_SKY_REGIONS = [115, 470].map(y => ({ x: 110, y, width: 370, height: 30 }));

async function openProFeature(phone: Phone, name: string, trip = SAMPLE_TRIPS.italy) {
  await openApp(phone);
  await unlockPro(phone);
  await createTrip(phone, trip);
  await phone.page.getByRole('button', { name, exact: true }).click();
}

test('a valid code unlocks the book, which exports as an A5 PDF @acceptance', async ({
  page,
  phone,
}) => {
  await openApp(phone);
  await signUp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await page.getByRole('button', { name: 'Book', exact: true }).click();

  await enterProCode(phone, await createUnusedCode());
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Create PDF' }).click();

  const [file] = (await phone.readShare()).files;
  expect(file.name).toBe('Spring in Italy.pdf');
  expect(readPdfInfo(file.bytes).pageSize).toBe('419.53 x 595.28 pts');
  expect(readPdfText(file.bytes, 1)).toContain('Spring in Italy');
});

test('a sepia postcard exports as A4 with two tinted copies @acceptance', async ({
  page,
  phone,
}) => {
  await openProFeature(phone, 'Postcard', SAMPLE_TRIPS.iceland);

  await page.getByRole('radio', { name: 'Sepia' }).click();
  await page.getByRole('button', { name: 'Export' }).click();

  const [{ bytes }] = (await phone.readShare()).files;
  expect(readPdfInfo(bytes)).toMatchObject({ pageCount: 1, pageSize: '595.28 x 841.89 pts (A4)' });
  for (const region of POSTCARD_SKY_REGIONS) {
    const { red, green, blue } = await readMeanColor(bytes, 1, region);
    expect(red).toBeGreaterThan(green);
    // The sepia matrix gives every color this ratio.
    expect(blue / green).toBeCloseTo(0.78, 1);
  }
});

test('edits to a page survive a restart', async ({ page, phone }) => {
  await openProFeature(phone, 'Book');
  await page.getByRole('radio', { name: /^Page 3/ }).click();
  await page.getByRole('radio', { name: '4 photos' }).click();
  const syncRequest = page.waitForRequest(request => /Lights on/.test(request.postData() ?? ''));
  await page.getByRole('textbox', { name: 'Caption' }).fill('Lights on');
  await syncRequest;

  await phone.restart();

  await page.getByRole('radio', { name: 'Page 3, Lights on' }).click();
  await expect(page.getByRole('button', { name: /^Change photo/ })).toHaveCount(4);
});

test('dragging a page moves it in the book', async ({ page, phone }) => {
  await openProFeature(phone, 'Book');
  await page.getByRole('button', { name: 'Reorder pages' }).click();
  const grid = page.getByRole('dialog', { name: 'Reorder pages' });

  await grid.getByRole('radio', { name: 'Page 2, Rome to Venice' }).hover();
  await page.mouse.down();
  // A drag starts with a long press.
  await page.waitForTimeout(600);
  const target = (await grid.getByRole('radio', { name: /^Page 5/ }).boundingBox())!;
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(grid.getByRole('radio', { name: 'Page 5, Rome to Venice' })).toBeChecked();
});

test('the page grid opens at the selected page', async ({ page, phone }) => {
  await openProFeature(phone, 'Book');
  const grid = page.getByRole('dialog', { name: 'Reorder pages' });
  const distantPage = grid.getByRole('radio', { name: /^Page 18/ });
  await page.getByRole('button', { name: 'Reorder pages' }).click();
  await distantPage.click();
  await grid.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Reorder pages' }).click();

  await expect(distantPage).toBeInViewport();
});

test('the whole page stays in view while its caption is typed', async ({ page, phone }) => {
  await openProFeature(phone, 'Book');
  await phone.updateSettings({ hasScreenKeyboard: true });

  await page.getByRole('textbox', { name: 'Cover title' }).fill('Lights on');

  await expect(page.getByTestId('page-preview')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Cover title' })).toBeInViewport({ ratio: 1 });
});

test('the postcard’s strip moves to the photo from the picker', async ({ page, phone }) => {
  await openProFeature(phone, 'Postcard');
  await page.getByRole('button', { name: /^Change photo/ }).click();

  await page.getByRole('dialog').getByRole('radio').nth(10).click();

  const strip = page.getByRole('radiogroup', { name: 'Photo', exact: true });
  await expect(strip.getByRole('radio', { checked: true })).toBeInViewport();
});

test('the travel card is shared as a PNG of 1080 by 1920 pixels', async ({ page, phone }) => {
  await openProFeature(phone, 'Travel card');

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const [{ bytes }] = (await phone.readShare()).files;
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
});
