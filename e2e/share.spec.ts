import sharp from 'sharp';

import { addCaption, chooseBlogAction, openBlogAtStop } from './support/blog';
import { expect, test } from './support/fixtures';
import { createColosseumPhotos } from './support/libraries';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

test.describe('from the blog', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openApp(phone);
    await createTrip(phone, SAMPLE_TRIPS.italy);
    await openBlogAtStop(page, 'Colosseum');
    await addCaption(page, 'Hardly a queue');
    await chooseBlogAction(page, 'Share');
    await page.getByRole('button', { name: 'Share 1 photo' }).click();
  });

  test('the photo and the route image have no EXIF', async ({ phone }) => {
    const { files } = await phone.readShare();

    const images = await Promise.all(files.map(file => sharp(file.bytes).metadata()));
    expect(images.map(image => image.exif)).toEqual([undefined, undefined]);
  });

  test('the text has the caption and ends with the store link', async ({ phone }) => {
    const { message } = await phone.readShare();

    expect(message).toMatch(/^Spring in Italy.*Hardly a queue.*\nhttps:\/\/\S+$/s);
  });
});

test.describe('with 50 photos', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openApp(phone, { library: createColosseumPhotos(50) });
    await createTrip(phone, SAMPLE_TRIPS.italy);
    await page.getByRole('button', { name: 'Share', exact: true }).click();
  });

  test('a share holds up to 30', async ({ page }) => {
    await page.getByRole('checkbox', { checked: false }).first().click();

    await expect(page.getByText('You can share up to 30 photos at a time.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share 30 photos' })).toBeVisible();
  });

  test('a chosen photo can be removed in the preview', async ({ page }) => {
    await page
      .getByRole('button', { name: /^Remove Colosseum/ })
      .first()
      .click();

    await expect(page.getByRole('button', { name: 'Share 29 photos' })).toBeVisible();
  });
});
