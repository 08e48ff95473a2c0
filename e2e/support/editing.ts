import { expect, type Page } from '@playwright/test';

import { COLOSSEUM, EIFFEL_TOWER, TREVI_FOUNTAIN } from '../../dev/testing/testAssets';
import type { Phone } from './phone';
import { createTrip, openApp } from './trips';

/** Ends on Trip detail, with the Eiffel Tower (3 photos) and the Colosseum (2). */
export async function openTwoStopTrip(phone: Phone): Promise<void> {
  await openApp(phone, {
    library: [
      { takenAt: '2026-05-10T10:00+02:00', ...EIFFEL_TOWER },
      { takenAt: '2026-05-10T10:10+02:00', ...EIFFEL_TOWER },
      { takenAt: '2026-05-10T11:30+02:00', ...EIFFEL_TOWER },
      { takenAt: '2026-05-13T15:00+02:00', ...COLOSSEUM },
      { takenAt: '2026-05-13T15:10+02:00', ...COLOSSEUM },
      // One day after the trip.
      { takenAt: '2026-05-14T18:00+02:00', ...TREVI_FOUNTAIN },
    ],
  });
  await createTrip(phone, {
    title: 'Two capitals',
    startDate: '2026-05-10',
    endDate: '2026-05-13',
  });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Starts on Trip detail. */
export async function openEditor(page: Page): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit trip');
  // Until it has faded out, the menu's focus trap takes the focus from any field.
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Rename trip/ })).toBeVisible();
}

/** Checks every row of Trip detail's stop list. */
export async function expectStops(page: Page, expectedRows: RegExp[]): Promise<void> {
  await expect(page.getByRole('button', { name: /^\d+\. / })).toHaveCount(expectedRows.length);
  for (const [index, expectedRow] of expectedRows.entries()) {
    // The list recycles its rows, so their order in the document says nothing.
    await expect(page.getByRole('button', { name: new RegExp(`^${index + 1}\\. `) })).toHaveText(
      expectedRow,
    );
  }
}
