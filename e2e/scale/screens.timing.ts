import type { Locator, Page } from '@playwright/test';

import {
  generateLongTrip,
  generateTripLibrary,
  LONG_TRIP_DATES,
} from '../../dev/synthetic/largeLibraries';
import { openProfileRow, openTab, unlockPro } from '../support/accounts';
import { test } from '../support/fixtures';
import { goBack, openApp, pickDates } from '../support/trips';
import { printDuration, measureClick, waitForText } from './stopwatch';

/** The screens behind a button of Trip detail, each with a text that shows once it has its data. */
const TRIP_SCREENS = [
  { button: 'Blog', readyText: 'Add a caption' },
  { button: 'Share', readyText: 'Share 30 photos' },
  { button: 'Book', readyText: 'A5 · ' },
  { button: 'Postcard', readyText: 'Both sides' },
  { button: 'Travel card', readyText: 'Save' },
  { button: 'Replay the route', readyText: '1 of ' },
  { button: 'Show on TV', readyText: '127.0.0.1:' },
];

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

for (const tripCount of [20, 200]) {
  test(`${tripCount} trips of 500 photos`, async ({ page, phone }) => {
    await openApp(phone, { library: generateTripLibrary(tripCount), isDatabaseSaved: false });
    await measureClick('Find my trips', getButton(page, 'Find my trips'), 'trips found');
    await goBack(phone);
    await measureClick('Find my trips again', getButton(page, 'Find my trips'), 'trips found');
    await measureClick('Add all', getButton(page, `Add all ${tripCount} trips`), 'trips added');
    await measureClick('World', page.getByRole('tab', { name: 'World' }), 'countries');
    await measureClick('Awards', page.getByRole('tab', { name: 'Awards' }), 'Earned');
    await openTab(phone, 'Trips');
    await measureClick('Trip detail', getButton(page, /500 photos$/), 'day 1 · ');
    await goBack(phone);
    await openProfileRow(phone, 'Back up');
    await measureClick('Backup', getButton(page, 'Create backup'), '.json');
  });
}

for (const photoCount of [2000, 20_000]) {
  test(`one 365-day trip of ${photoCount} photos`, async ({ page, phone }) => {
    await openApp(phone, { library: generateLongTrip(photoCount), isDatabaseSaved: false });
    await unlockPro(phone);
    // The first upload would otherwise run during the other steps.
    await phone.setOffline(true);
    await getButton(page, 'New trip').click();
    await pickDates(phone, { startDate: LONG_TRIP_DATES.startDate, endDate: '2012-12-31' });
    await pickDates(phone, LONG_TRIP_DATES);
    const scanStartTime = await page.evaluate(() => performance.now());
    printDuration('Scan', (await waitForText(page, 'Your route is ready')) - scanStartTime);
    await measureClick('Create trip', getButton(page, 'Create trip'), 'Show on TV');
    await goBack(phone);
    await measureClick('Trip detail', getButton(page, /,000 photos$/), 'day 1 · ');

    for (const { button, readyText } of TRIP_SCREENS) {
      await measureClick(button, getButton(page, button), readyText);
      await getButton(page, /^(Back|Close)$/).click();
    }

    await getButton(page, 'More actions').click();
    await measureClick('Export route', getButton(page, /^Export route/), '.gpx');
    await phone.readShare();
    await getButton(page, 'More actions').click();
    await measureClick('Edit trip', getButton(page, 'Edit trip'), 'Merge these stops');
    await measureClick('Merge stops', getButton(page, /^Merge/), 'Stops merged');
    await goBack(phone);
    await getButton(page, 'More actions').click();
    await getButton(page, 'Delete trip').click();
    await measureClick('Delete trip', getButton(page, 'Delete'), 'Trip deleted');
  });
}
