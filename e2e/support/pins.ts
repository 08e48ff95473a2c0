import { expect } from '@playwright/test';

import { openTab, unlockPro } from './accounts';
import type { Phone } from './phone';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from './trips';
import { submitPin } from './world';

/** Opens a fresh install, unlocks Pro, adds a pin and opens its card. */
export async function openNewPinCard(phone: Phone): Promise<void> {
  const { page } = phone;
  await openApp(phone, { library: [{ takenAt: '2026-05-09T10:00Z', lat: 48.14, lon: 11.58 }] });
  await unlockPro(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await goBack(phone);
  await openTab(phone, 'World');
  await page.getByRole('button', { name: 'Add a pin' }).click();
  await page.getByRole('button', { name: 'Pin here' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask for the table in the courtyard.');
  await submitPin(page, 'The trattoria with the green door');
  await page.getByRole('button', { name: /^Pin, / }).click();
  await expect(page.getByRole('button', { name: 'Edit pin' })).toBeVisible();
}
