import { expect, test } from './support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from './support/trips';

test.beforeEach(async ({ phone }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.iceland);
});

test('the replay plays through to the last stop', async ({ page }) => {
  await page.getByRole('button', { name: 'Replay the route' }).click();

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Kirkjufell' })).toBeVisible();
});

test('the slider jumps to a later stop', async ({ page }) => {
  await page.getByRole('button', { name: 'Replay the route' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();

  await page.getByRole('slider', { name: 'Position on the route' }).click();

  await expect(page.getByText('4 of 7')).toBeVisible();
});

test('Export route shares a GPX file', async ({ page, phone }) => {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Export route' }).click();

  const { files } = await phone.readShare();

  expect(files.map(file => file.name)).toEqual(['Iceland ring road.gpx']);
});
