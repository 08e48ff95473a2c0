import { uniq } from 'es-toolkit';

import type { Stop } from '../records';
import type { SketchPoint } from './sketchLayout';

export function getCityOrStopName({ city, isInCity, name }: Stop): string {
  return isInCity && city ? city : name;
}

/** Stops take the name of their city, unless that would give all of them the same one. */
export function labelStops(stops: Stop[]): SketchPoint[] {
  const names = stops.map(getCityOrStopName);
  const isSingleCity = uniq(names).length === 1;
  return stops.map(({ lat, lon, name, inTransit }, index) =>
    inTransit ? { lat, lon } : { lat, lon, label: isSingleCity ? name : names[index] },
  );
}
