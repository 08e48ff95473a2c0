import { COLOSSEUM, EIFFEL_TOWER } from '../dev/testing/testAssets';
import { openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createColosseumPhotos } from './support/libraries';
import { collapseStopSheet, createTrip, openApp, pickDates, SAMPLE_TRIPS } from './support/trips';
import { waitForMap } from './support/world';

const DATES = { startDate: '2026-05-10', endDate: '2026-05-13' };
const TWO_CITIES = [10, 20, 30, 40, 50].flatMap(minute => [
  { takenAt: `2026-05-10T10:${minute}+02:00`, ...EIFFEL_TOWER },
  { takenAt: `2026-05-13T10:${minute}+02:00`, ...COLOSSEUM },
]);
const UNTAGGED = [15, 25, 35].map(minute => ({ takenAt: `2026-05-10T10:${minute}+02:00` }));
const STOP_ROW = { name: /^\d+\. / };

test(
  'photos in two cities become two stops joined by a route',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await openApp(phone, { library: TWO_CITIES });

    await createTrip(phone, DATES);

    await expect(page.getByRole('button', STOP_ROW)).toContainText(['Eiffel Tower', 'Colosseum']);
    await expect(page.getByTestId('map')).toHaveAttribute('data-rendered-layers', /route-dashed/);
  },
);

test('photos without a location are skipped', { tag: '@acceptance' }, async ({ page, phone }) => {
  await openApp(phone, { library: [...TWO_CITIES, ...UNTAGGED] });

  await createTrip(phone, DATES);

  await expect(page.getByText('3 skipped')).toBeVisible();
  await expect(page.getByRole('button', STOP_ROW)).toContainText(['5 photos', '5 photos']);
});

test(
  'New trip offers the settings when access is denied',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await openApp(phone, { permission: 'denied' });

    await page.getByRole('button', { name: 'New trip' }).click();

    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  },
);

test('New trip starts on the latest photos with a suggested title', async ({ page, phone }) => {
  await openApp(phone);

  await page.getByRole('button', { name: 'New trip' }).click();

  await expect(page.getByRole('button', { name: 'Start date, 12 Sep 2026' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Iceland');
});

test('New trip refuses an end date before the start date', async ({ page, phone }) => {
  await openApp(phone);
  await page.getByRole('button', { name: 'New trip' }).click();

  await pickDates(phone, { startDate: '2026-05-16', endDate: '2026-05-09' });

  await expect(page.getByRole('alert')).toHaveText('The end date can’t be before the start.');
  await expect(page.getByRole('button', { name: 'Create trip' })).toBeDisabled();
});

test('New trip asks before it discards a typed title', async ({ page, phone }) => {
  await openApp(phone);
  await page.getByRole('button', { name: 'New trip' }).click();
  await expect(page.getByText('Your route is ready')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Honeymoon');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Honeymoon');
});

test('picking more photos under limited access extends the route', async ({ page, phone }) => {
  await openApp(phone, { library: TWO_CITIES, permission: 'limited' });
  await page.getByRole('button', { name: 'New trip' }).click();
  await pickDates(phone, DATES);
  await expect(page.getByText('1 stop · 5 photos')).toBeVisible();

  await page.getByRole('button', { name: 'Pick more' }).click();

  await expect(page.getByText('2 stops · 10 photos')).toBeVisible();
});

test('selecting a stop moves the map to it', async ({ page, phone }) => {
  await openApp(phone, { library: TWO_CITIES });
  await createTrip(phone, DATES);

  await page.getByRole('button', { name: /^2\. Colosseum/ }).click();

  await expect(page.getByTestId('map')).toHaveAttribute('data-center', /^41\.\d+,12\.\d+$/);
});

test('showing the whole route scrolls the stop list back to the title', async ({ page, phone }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  const title = page.getByRole('heading', { name: SAMPLE_TRIPS.italy.title });
  await page.getByRole('button', { name: /^1\. / }).click();
  await expect(title).not.toBeInViewport();

  await page.getByRole('button', { name: 'Show the whole route' }).click();

  await expect(title).toBeInViewport();
});

test('the route grows into the space of a collapsed stop list', async ({ page, phone }) => {
  await openApp(phone, { library: TWO_CITIES });
  await createTrip(phone, DATES);
  await waitForMap(page);
  const getZoom = async () => Number(await page.getByTestId('map').getAttribute('data-zoom'));
  const restingZoom = await getZoom();

  await collapseStopSheet(phone);

  await expect.poll(getZoom).toBeGreaterThan(restingZoom);
});

test('cancelling the save of a large trip leaves no trip', async ({ page, phone }) => {
  await openApp(phone, { library: createColosseumPhotos(1000) });
  await page.getByRole('button', { name: 'New trip' }).click();
  await expect(page.getByText('Your route is ready')).toBeVisible();
  await phone.updateSettings({ databaseFault: 'slow' });
  await page.getByRole('button', { name: 'Create trip' }).click();
  await expect(page.getByText('Saving your trip')).toBeVisible();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.updateSettings({ databaseFault: 'none' });
  await page.getByRole('button', { name: 'Close' }).click();
  await openTab(phone, 'Awards');

  // This tab's first query waits for the cancelled transaction to end.
  await expect(page.getByText('No medals yet')).toBeVisible();
});

test('a trip is still there after a restart', async ({ page, phone }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);

  await phone.restart('/');

  await expect(page.getByRole('button', { name: /^Spring in Italy.*31 photos/ })).toBeVisible();
});
