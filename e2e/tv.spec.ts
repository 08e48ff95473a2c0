import { COLOSSEUM, EIFFEL_TOWER, PARIS_AND_ROME_DATES } from '../dev/testing/testAssets';
import { addCaption, openBlogAtStop } from './support/blog';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import type { TestAsset } from './support/testAssets';
import { createTrip, goBack, openApp } from './support/trips';
import { getCurrentSlide, openViewer, selectFastestSlides, startShow } from './support/tv';

const PARIS_PHOTO = { takenAt: '2026-05-10T10:15+02:00', ...EIFFEL_TOWER };
const PARIS_VIDEO = { ...PARIS_PHOTO, isVideo: true };
const ROME_PHOTO = { takenAt: '2026-05-13T16:20+02:00', ...COLOSSEUM };

async function openTrip(phone: Phone, library: TestAsset[] = [PARIS_PHOTO, ROME_PHOTO]) {
  await openApp(phone, { library });
  await createTrip(phone, { ...PARIS_AND_ROME_DATES, title: 'Two capitals' });
}

test('the shown address plays the trip by itself', { tag: '@acceptance' }, async ({ phone }) => {
  await openTrip(phone);
  const address = await startShow(phone);
  await selectFastestSlides(phone);

  const slide = getCurrentSlide(await openViewer(phone, address));

  await expect(slide).toContainText('Two capitals');
  await expect(slide).toContainText('day 1 · Sun 10 May 2026 · 10:15 Eiffel Tower');
  await expect(slide).toContainText('day 4 · Wed 13 May 2026 · 16:20 Colosseum');
  await expect(slide).toContainText('thanks for watching');
});

test('the phone, a click, space and OK each play or pause the show', async ({ page, phone }) => {
  await openTrip(phone);
  const viewer = await openViewer(phone, await startShow(phone));
  const toggle = viewer.getByRole('button');
  await expect(getCurrentSlide(viewer)).toBeVisible();

  await page.getByRole('switch', { name: 'Autoplay' }).click();
  await expect(toggle).toHaveAccessibleName('Play');
  await toggle.click();
  await expect(toggle).toHaveAccessibleName('Pause');
  await viewer.keyboard.press('Space');
  await expect(toggle).toHaveAccessibleName('Play');
  await viewer.keyboard.press('Enter');
  await expect(toggle).toHaveAccessibleName('Pause');
});

test('markup in a caption is shown as text', async ({ page, phone }) => {
  const caption = '</script><b>Us</b> & <img src=x onerror="throw 1">';
  await openTrip(phone);
  await openBlogAtStop(page, 'Eiffel Tower');
  await addCaption(page, caption);
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  const viewer = await openViewer(phone, await startShow(phone));

  await expect(viewer.getByText(caption)).toBeVisible();
});

test('a video plays to its end', async ({ phone }) => {
  await openTrip(phone, [PARIS_VIDEO, ROME_PHOTO]);

  const viewer = await openViewer(phone, await startShow(phone));

  await viewer.waitForFunction(() => document.querySelector('video')?.ended);
  await expect(getCurrentSlide(viewer)).toContainText('Colosseum');
});

test('a video that the browser cannot play is skipped', async ({ context, phone }) => {
  await openTrip(phone, [PARIS_VIDEO, ROME_PHOTO]);
  const address = await startShow(phone);
  await context.route(`${address}/1.mp4`, route =>
    route.fulfill({ contentType: 'video/mp4', body: 'unknown codec' }),
  );

  const viewer = await openViewer(phone, address);

  const firstMediaSlide = viewer.locator('.slide-video, .slide-photo');
  expect(await firstMediaSlide.innerText()).toContain('Colosseum');
});

test('leaving the screen ends the show', async ({ phone, request }) => {
  await openTrip(phone);
  const address = await startShow(phone);
  const viewer = await openViewer(phone, address);
  await expect(getCurrentSlide(viewer)).toBeVisible();

  await goBack(phone);

  await expect(viewer.getByRole('alert')).toContainText('The show has ended');
  await expect(request.get(address)).rejects.toThrow('ECONNREFUSED');
});

test('a Cast receiver gets the slides from the phone', async ({ page, phone }) => {
  await openTrip(phone);
  await phone.updateSettings({ hasCastDevice: true });
  const address = await startShow(phone);

  await page.getByRole('button', { name: 'Cast to a screen' }).click();
  await page.getByRole('button', { name: 'Living room TV' }).click();

  await expect
    .poll(() => page.evaluate(() => window.phone.cast.loadedMedia))
    .toContainEqual({ url: expect.stringContaining(address), mimeType: 'image/jpeg' });
});
