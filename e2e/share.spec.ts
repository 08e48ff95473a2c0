import { range } from 'es-toolkit';
import sharp from 'sharp';

import { COLOSSEUM } from '../dev/testing/testAssets';
import { addCaption, chooseBlogAction, openBlogAtStop } from './support/blog';
import { expect, test } from './support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

test('a share sends images without EXIF, and text that ends with the store link', async ({
  page,
  phone,
}) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await addCaption(page, 'Hardly a queue');
  await chooseBlogAction(page, 'Share');

  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.getByRole('button', { name: 'Share 2 photos' }).click();

  const { message, files } = await phone.readShare();
  const images = await Promise.all(files.map(file => sharp(file.bytes).metadata()));
  expect(images.map(image => image.exif)).toEqual([undefined, undefined, undefined]);
  expect(message).toMatch(/^Spring in Italy.*Hardly a queue.*\nhttps:\/\/\S+$/s);
});

test('a share holds up to 30 photos', async ({ page, phone }) => {
  const library = range(10, 60).map(minute => ({
    takenAt: `2026-05-09T10:${minute}Z`,
    ...COLOSSEUM,
  }));
  await openApp(phone, { library });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await page.getByRole('checkbox', { checked: false }).first().click();

  await expect(page.getByText('You can share up to 30 photos at a time.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share 30 photos' })).toBeVisible();
});
