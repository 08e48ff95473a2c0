import { COLOSSEUM } from '../../dev/testing/testAssets';
import { unlockPro } from '../support/accounts';
import { addCaption, chooseBlogAction, openBlogAtStop } from '../support/blog';
import { expect, test } from '../support/fixtures';
import { createColosseumPhotos, failImageRequests } from '../support/libraries';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';

const LONG_CAPTION =
  'We came back after dinner, when the coaches had left and the stone had turned the colour of ' +
  'honey, and sat on the wall until the swifts gave way to the bats and the lights came on in ' +
  'the arches.';

test('blog', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await expect(page.getByRole('link', { name: 'Weather by' })).toBeVisible();
  await captureScreen('blog-weather');
  await addCaption(page, LONG_CAPTION);
  await captureScreen('blog-long-caption');
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen('blog-menu');
  await page.getByRole('button', { name: 'Edit caption' }).click();
  await expect(page.getByRole('heading', { name: 'This photo' })).toBeHidden();
  await page.getByRole('textbox', { name: 'Caption' }).click();
  await captureScreen('blog-edit-caption');
});

test('blog loads and fails', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1) });
  await failImageRequests(page);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await phone.updateSettings({ databaseFault: 'stalled' });
  await page.getByRole('button', { name: 'Blog', exact: true }).click();
  await captureScreen('blog-loading');
  await phone.updateSettings({ databaseFault: 'failing' });
  await expect(page.getByText('We couldn’t open this')).toBeVisible();
  await captureScreen('blog-failed');
  await phone.updateSettings({ databaseFault: 'none' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('This photo can’t be opened')).toBeVisible();
  await captureScreen('blog-photo-failed');
});

test('blog with one video', async ({ page, phone, captureScreen }) => {
  await openApp(phone, {
    library: [{ takenAt: '2026-05-09T10:00Z', ...COLOSSEUM, isVideo: true }],
  });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen('blog-video');
  await phone.setPermission('denied');
  await expect(page.getByText('This video isn’t on this phone')).toBeVisible();
  await captureScreen('blog-missing');
  await chooseBlogAction(page, 'Hide video');
  await expect(page.getByText('No photos to show')).toBeVisible();
  await captureScreen('blog-empty');
});
