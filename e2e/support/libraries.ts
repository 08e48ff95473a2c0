import type { Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { DEVICE_PATH } from '../../dev/preview/routes';
import { COLOSSEUM } from '../../dev/testing/testAssets';
import type { TestAsset } from './testAssets';

export const IMAGE_URL_PATTERN = `**${DEVICE_PATH}/assets/**`;

/** Simulates a library whose photos are all in the cloud, without internet. */
export async function failImageRequests(page: Page): Promise<void> {
  await page.route(IMAGE_URL_PATTERN, route => route.abort());
}

/** Photos of one stop, two minutes apart. Up to 5,000 lie within the dates of `SAMPLE_TRIPS.italy`. */
export function createColosseumPhotos(photoCount: number): TestAsset[] {
  const startTime = Date.parse('2026-05-09T10:00+02:00');
  return range(photoCount).map(index => ({
    ...COLOSSEUM,
    takenAt: startTime + index * 2 * millisecondsInMinute,
  }));
}
