import { COLOSSEUM, TREVI_FOUNTAIN } from '../dev/testing/testAssets';
import { expectStops, openTwoStopTrip, pressButton } from './support/editing';
import { expect, test } from './support/fixtures';
import { goBack } from './support/trips';

test.beforeEach(({ phone }) => openTwoStopTrip(phone));

test('a deleted photo is dropped at the next open and returns with its asset', async ({
  page,
  phone,
}) => {
  const assets = await phone.getAssets();
  await goBack(phone);

  await phone.removeAssets([assets[0].id]);
  await pressButton(page, /^Two capitals/);
  await expectStops(page, [/Eiffel Tower.*2 photos/, /Colosseum/]);

  await phone.setAssets(assets);
  await expectStops(page, [/Eiffel Tower.*3 photos/, /Colosseum/]);
});

test('new photos in the dates are offered and added', async ({ page, phone }) => {
  await phone.addAssets([
    { takenAt: '2026-05-13T15:20+02:00', ...COLOSSEUM },
    { takenAt: '2026-05-13T19:00+02:00', ...TREVI_FOUNTAIN },
  ]);
  await expect(page.getByText('2 new photos')).toBeVisible();

  await pressButton(page, 'Add to trip');

  await expectStops(page, [/Eiffel Tower/, /Colosseum.*3 photos/, /Trevi Fountain/]);
  await expect(page.getByText('2 new photos')).toBeHidden();
});

test('limited access is explained and drops no photo', async ({ page, phone }) => {
  await phone.setPermission('limited');

  await expect(page.getByText('Wayprint can’t see 3 photos of this trip.')).toBeVisible();
  await expectStops(page, [/Eiffel Tower.*3 photos/, /Colosseum.*2 photos/]);

  await pressButton(page, 'Pick more');
  await expect(page.getByText('Wayprint can’t see')).toBeHidden();
});
