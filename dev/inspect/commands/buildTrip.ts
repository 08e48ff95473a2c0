import { millisecondsInMinute } from 'date-fns/constants';
import { Command } from 'commander';
import { round, sumBy } from 'es-toolkit';

import { getAwardName } from '../../../mobile/src/domain/awards/awardKeys';
import { findVisits } from '../../../mobile/src/domain/awards/findVisits';
import { getPathLengthMeters } from '../../../mobile/src/domain/geo/distance';
import { loadLandmarks } from '../../../mobile/src/domain/places/landmarks';
import type { DateRange, Timestamp } from '../../../mobile/src/domain/time';
import { scanRoute } from '../../../mobile/src/services/trips/scanRoute';
import { createFakePhotoLibrary } from '../../fakes/photoLibrary';
import { addDateOptions, resolvePath } from '../arguments';
import { printJson } from '../printJson';
import { readSource, SOURCE_DESCRIPTION } from '../readSource';

/** ISO 8601 with the offset, such as `2026-05-10T10:00:00+02:00`. */
function formatLocalTime(timestamp: Timestamp, utcOffsetMinutes: number): string {
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  const localTime = new Date(timestamp + offsetMs).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

async function buildTrip(sourcePath: string, dates: DateRange): Promise<void> {
  const photoLibrary = createFakePhotoLibrary(await readSource(sourcePath));
  const { stops, skippedCount } = await scanRoute(photoLibrary, dates);
  const landmarks = await loadLandmarks();
  printJson({
    photoCount: sumBy(stops, stop => stop.photos.length),
    skippedCount,
    distanceKm: round(getPathLengthMeters(stops) / 1000, 2),
    stops: stops.map(stop => ({
      name: stop.name,
      city: stop.city,
      countryCode: stop.countryCode,
      lat: round(stop.lat, 6),
      lon: round(stop.lon, 6),
      photoCount: stop.photos.length,
      arrivedAt: formatLocalTime(stop.arrivedAt, stop.utcOffsetMinutes),
      inTransit: stop.inTransit,
    })),
    awards: findVisits(stops, landmarks).map(({ kind, key }) => ({
      kind,
      key,
      name: getAwardName({ kind, key }, landmarks),
    })),
  });
}

export const command = addDateOptions(new Command('build-trip'))
  .description('print the stops and awards of the trip in the given dates')
  .argument('<source>', SOURCE_DESCRIPTION, resolvePath)
  .action(buildTrip);
