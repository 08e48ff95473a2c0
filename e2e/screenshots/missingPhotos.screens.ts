import { COLOSSEUM } from '../../dev/testing/testAssets';
import { openEditor, pressButton } from '../support/editing';
import { expect, test } from '../support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from '../support/trips';

test('library changes', async ({ page, phone, captureScreen }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await phone.addAssets(
    [10, 20, 30].map(minute => ({ takenAt: `2026-05-09T22:${minute}+02:00`, ...COLOSSEUM })),
  );
  await pressButton(page, /^Spring in Italy/);
  await expect(page.getByText('3 new photos')).toBeVisible();
  await captureScreen('trip-new-photos');
  await phone.updateSettings({ libraryFault: 'stalled' });
  await pressButton(page, 'Add to trip');
  await captureScreen('trip-new-photos-adding');
  await pressButton(page, 'Cancel');
  await phone.updateSettings({ permission: 'denied', libraryFault: 'none' });
  await expect(page.getByText('Turn it on to see this trip’s photos.')).toBeVisible();
  await captureScreen('trip-photos-denied');
  await phone.setAssets([]);
  await phone.setPermission('full');
  await expect(page.getByText('no longer on this phone')).toBeVisible();
  await captureScreen('trip-photos-missing');
  await openEditor(page);
  await captureScreen('edit-trip-photos-missing');
});
