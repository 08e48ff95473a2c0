import { COLOSSEUM, TREVI_FOUNTAIN } from '../dev/testing/testAssets';
import { unlockPro } from './support/accounts';
import { addCaption, chooseBlogAction, getBlog, openBlogAtStop } from './support/blog';
import { expect, test } from './support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

const LIBRARY = [
  { takenAt: '2026-05-09T10:00+02:00', ...COLOSSEUM },
  { takenAt: '2026-05-10T18:30+02:00', ...TREVI_FOUNTAIN },
  { takenAt: '2026-05-10T18:35+02:00', ...TREVI_FOUNTAIN, isVideo: true },
];

test('the blog opens at a stop and pages by swipe, button and scrubber', async ({
  page,
  phone,
}) => {
  const blog = getBlog(page);
  await openApp(phone, { library: LIBRARY });
  await createTrip(phone, SAMPLE_TRIPS.italy);

  await openBlogAtStop(page, 'Trevi Fountain');
  await expect(blog).toContainText('day 2 · 2 of 3');
  await expect(blog).toContainText('Sun 10 May 2026 · 18:30');

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await page.mouse.up();
  await expect(blog).toContainText('day 1 · 1 of 3');

  await page.getByRole('slider').click();
  await expect(blog).toContainText('2 of 3');

  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(blog).toContainText('3 of 3');
});

test('only the visible video has a player', async ({ page, phone }) => {
  await openApp(phone, { library: LIBRARY });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Trevi Fountain');

  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await page.getByRole('button', { name: 'Previous photo' }).click();
  await expect(page.locator('video')).toHaveCount(0);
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
