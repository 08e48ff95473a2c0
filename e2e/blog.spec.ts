import { COLOSSEUM, TREVI_FOUNTAIN } from '../dev/testing/testAssets';
import { unlockPro } from './support/accounts';
import { addCaption, chooseBlogAction, getBlog, openBlogAtStop } from './support/blog';
import { expect, test } from './support/fixtures';
import { failImageRequests, IMAGE_URL_PATTERN } from './support/libraries';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

const LIBRARY = [
  { takenAt: '2026-05-09T10:00+02:00', ...COLOSSEUM },
  { takenAt: '2026-05-10T18:30+02:00', ...TREVI_FOUNTAIN },
  { takenAt: '2026-05-10T18:35+02:00', ...TREVI_FOUNTAIN, isVideo: true },
];

test.describe('opened at the second stop', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openApp(phone, { library: LIBRARY });
    await createTrip(phone, SAMPLE_TRIPS.italy);
    await openBlogAtStop(page, 'Trevi Fountain');
  });

  test('the blog shows that stop’s first photo', async ({ page }) => {
    await expect(getBlog(page)).toContainText('day 2 · 2 of 3');
    await expect(getBlog(page)).toContainText('Sun 10 May 2026 · 18:30');
  });

  test('a swipe turns the page', async ({ page }) => {
    await page.mouse.move(60, 400);
    await page.mouse.down();
    await page.mouse.move(300, 400, { steps: 8 });
    await page.mouse.up();

    await expect(getBlog(page)).toContainText('day 1 · 1 of 3');
  });

  test('a tap on the scrubber jumps to that photo', async ({ page }) => {
    await page.getByRole('slider').click({ position: { x: 2, y: 20 } });

    await expect(getBlog(page)).toContainText('1 of 3');
  });

  test('only the visible video has a player', async ({ page }) => {
    await page.getByRole('button', { name: 'Next photo' }).click();
    await expect(page.locator('video')).toHaveJSProperty('paused', false);

    await page.getByRole('button', { name: 'Previous photo' }).click();
    await expect(page.locator('video')).toHaveCount(0);
  });

  test('large text on a small phone does not cover the picture', async ({ page, phone }) => {
    // A video's view fills the whole frame, whatever its aspect ratio.
    await page.getByRole('button', { name: 'Next photo' }).click();

    await page.setViewportSize({ width: 320, height: 568 });
    await phone.updateSettings({ fontScale: 1.5 });

    await expect(async () => {
      const video = (await page.getByRole('img', { name: /^Video of/ }).boundingBox())!;
      const heading = (await getBlog(page).getByRole('button', { name: 'Trevi' }).boundingBox())!;
      expect(video.y + video.height).toBeLessThan(heading.y);
    }).toPass({ timeout: 20_000 });
  });
});

test('Try again loads a photo that has failed', async ({ page, phone }) => {
  await openApp(phone, { library: LIBRARY });
  await failImageRequests(page);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();
  await page.unroute(IMAGE_URL_PATTERN);

  await retryButton.click();

  const image = page.getByRole('img', { name: 'Photo of Colosseum' }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('Undo returns to a hidden photo with its caption', async ({ page, phone }) => {
  await openApp(phone, { library: LIBRARY });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await addCaption(page, 'Hardly a queue');

  await chooseBlogAction(page, 'Hide photo');
  await expect(getBlog(page)).toContainText('day 2 · 1 of 2');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getBlog(page)).toContainText('day 1 · 1 of 3');
  await expect(getBlog(page)).toContainText('Hardly a queue');
});

test('offline, the weather chip shows only for cached days', async ({ page, phone }) => {
  const weatherChip = page.getByRole('link', {
    name: /high \d+°, low \d+°. Weather by Open-Meteo/,
  });
  await openApp(phone, { library: LIBRARY });
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await expect(weatherChip).toBeVisible();

  await phone.setOffline(true);
  const failedRequest = page.waitForEvent('requestfailed', request =>
    request.url().includes('/weather'),
  );
  await page.getByRole('button', { name: 'Next photo' }).click();
  await failedRequest;
  await expect(weatherChip).toBeHidden();

  await page.getByRole('button', { name: 'Previous photo' }).click();
  await expect(weatherChip).toBeVisible();
});
