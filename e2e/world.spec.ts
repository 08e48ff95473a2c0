import { range } from 'es-toolkit';

import { COLOSSEUM, EIFFEL_TOWER, TREVI_FOUNTAIN } from '../dev/testing/testAssets';
import type { Coordinates } from '../mobile/src/domain/geo/coordinates';
import { createUnusedCode, enterProCode, openTab, signUp, unlockPro } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { createTrip, goBack, openApp } from './support/trips';
import { getMarker, longPressMap, submitPin } from './support/world';

/** "Spring" has 10 photos at the Colosseum, and "Summer" has 4 at `summerLocation`. */
async function openWorldWithTwoTrips(phone: Phone, summerLocation: Coordinates) {
  const trips = [
    { title: 'Spring', date: '2026-05-10', photoCount: 10, location: COLOSSEUM },
    { title: 'Summer', date: '2026-07-10', photoCount: 4, location: summerLocation },
  ];
  const library = trips.flatMap(({ date, photoCount, location }) =>
    range(photoCount).map(minute => ({ takenAt: `${date}T10:0${minute}+02:00`, ...location })),
  );
  await openApp(phone, { library });
  for (const { title, date } of trips) {
    await createTrip(phone, { title, startDate: date, endDate: date });
    await goBack(phone);
  }
  await openTab(phone, 'World');
}

test('each trip shows its photo count', { tag: '@acceptance' }, async ({ page, phone }) => {
  await openWorldWithTwoTrips(phone, EIFFEL_TOWER);

  await expect(getMarker(page, 'Spring, 10 photos')).toHaveText('10');
  await expect(getMarker(page, 'Summer, 4 photos')).toHaveText('4');
  await expect(page.getByRole('button', { name: 'Spring, May 2026' })).toContainText('10 photos');
  await expect(page.getByRole('button', { name: 'Summer, Jul 2026' })).toContainText('4 photos');
});

test('a cluster zooms in to its trips', async ({ page, phone }) => {
  await openWorldWithTwoTrips(phone, TREVI_FOUNTAIN);

  await getMarker(page, 'Rome, 14 photos').click();

  await expect(getMarker(page, 'Summer, 4 photos')).toBeVisible();
});

test('the marker of a whole trip opens it', async ({ page, phone }) => {
  await openWorldWithTwoTrips(phone, EIFFEL_TOWER);

  await getMarker(page, 'Summer, 4 photos').click();

  await expect(page.getByRole('heading', { name: 'Summer' })).toBeVisible();
});

test('the pin button leads through the lock to a new pin', async ({ page, phone }) => {
  await openApp(phone, { library: [] });
  await signUp(phone);
  await openTab(phone, 'World');

  await page.getByRole('button', { name: 'Add a pin' }).click();
  await enterProCode(phone, await createUnusedCode());
  await page.getByRole('button', { name: 'Pin here' }).click();
  await submitPin(page, 'Oasis');

  await expect(getMarker(page, 'Pin, Oasis')).toBeVisible();
});

test('Undo restores a deleted pin', async ({ page, phone }) => {
  await openApp(phone, { library: [] });
  await unlockPro(phone);
  await openTab(phone, 'World');
  await longPressMap(page);
  await submitPin(page, 'Gelato');
  await getMarker(page, 'Pin, Gelato').click();
  await page.getByRole('button', { name: 'Edit pin' }).click();

  await page.getByRole('button', { name: 'Delete pin' }).click();
  await expect(page.getByRole('button', { name: 'Add a pin' })).toBeVisible();
  await expect(getMarker(page, 'Pin, Gelato')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getMarker(page, 'Pin, Gelato')).toBeVisible();
});
