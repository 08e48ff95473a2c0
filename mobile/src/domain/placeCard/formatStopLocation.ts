import { compact, uniq } from 'es-toolkit';

import { getCountryName } from '../places/countries';
import type { Stop } from '../records';

/** "Rome, Italy", without a part that repeats the stop's name. Empty at sea and in transit. */
export function formatStopLocation(
  stop: Pick<Stop, 'name' | 'city' | 'isInCity' | 'countryCode'>,
): string {
  const parts = [stop.isInCity && stop.city, stop.countryCode && getCountryName(stop.countryCode)];
  return uniq(compact(parts))
    .filter(part => part !== stop.name)
    .join(', ');
}
