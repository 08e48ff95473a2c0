import { expect } from '@playwright/test';

import type { DateRange } from '../../mobile/src/domain/time';
import type { Phone } from './phone';

export interface TripInput extends DateRange {
  /** Without one, the trip keeps the suggested title. */
  title?: string;
}

/** Trips in the sample library. */
export const SAMPLE_TRIPS = {
  iceland: { title: 'Iceland ring road', startDate: '2026-09-12', endDate: '2026-09-21' },
  italy: { title: 'Spring in Italy', startDate: '2026-05-09', endDate: '2026-05-16' },
  japan: { title: 'Autumn in Japan', startDate: '2025-11-14', endDate: '2025-11-23' },
} satisfies Record<string, TripInput>;

/** As long as a title can be. */
export const LONG_TITLE =
  'Ten unforgettable days on the road with old towns, waterfalls and too much cake!';

/** Opens a fresh install with full photo access, and passes onboarding to the Trips tab. */
export async function openApp(
  phone: Phone,
  options: Parameters<Phone['open']>[0] = {},
): Promise<void> {
  await phone.open({ permission: 'full', ...options });
  await phone.page.getByRole('button', { name: 'Not now' }).click();
  await expect(phone.page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
}

export async function pickDates(phone: Phone, { startDate, endDate }: DateRange): Promise<void> {
  await phone.page.getByRole('button', { name: /^Start date/ }).click();
  await phone.pickDate(startDate);
  await phone.page.getByRole('button', { name: /^End date/ }).click();
  await phone.pickDate(endDate);
}

/** Starts on the Trips tab and ends on Trip detail. */
export async function createTrip(phone: Phone, trip: TripInput): Promise<void> {
  const { page } = phone;
  await page.getByRole('button', { name: 'New trip' }).click();
  await pickDates(phone, trip);
  await expect(page.getByText('Your route is ready')).toBeVisible();
  if (trip.title !== undefined) {
    await page.getByRole('textbox', { name: 'Title' }).fill(trip.title);
  }
  await page.getByRole('button', { name: 'Create trip' }).click();
  await expect(page.getByRole('button', { name: 'Blog', exact: true })).toBeVisible();
}

export async function goBack(phone: Phone): Promise<void> {
  await phone.page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Drags Trip detail's list of stops down by its title. A drag of the handle would end in a click. */
export async function collapseStopSheet({ page }: Phone): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(width / 2, height - 1, { steps: 5 });
  await page.mouse.up();
}

/** Starts on Trip detail and ends on the Trips tab. */
export async function deleteOpenTrip({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Trip deleted')).toBeVisible();
}
