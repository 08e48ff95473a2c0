import { millisecondsInMinute } from 'date-fns/constants';

import type { AssetLocation } from '../assets';
import type { Cluster } from './clusters';
import { measureLeg } from './leg';

const MIN_FLIGHT_ALTITUDE_METERS = 3000;
const MIN_FLIGHT_SPEED_METERS_PER_SECOND = 50;
const MAX_TRANSIT_DURATION_MS = 20 * millisecondsInMinute;
const MIN_LEG_SPEED_KM_PER_HOUR = 400;
const MIN_OUTER_LEG_DISTANCE_KM = 100;

function isAirborne({ altitudeMeters = 0, speedMetersPerSecond = 0 }: AssetLocation): boolean {
  return (
    altitudeMeters > MIN_FLIGHT_ALTITUDE_METERS &&
    speedMetersPerSecond > MIN_FLIGHT_SPEED_METERS_PER_SECOND
  );
}

/** iOS reports an unknown speed as a negative number. */
function hasMotionData({ altitudeMeters, speedMetersPerSecond = -1 }: AssetLocation): boolean {
  return altitudeMeters !== undefined && speedMetersPerSecond >= 0;
}

export function hasAirbornePhotos({ photos }: Cluster): boolean {
  return (
    photos.some(({ asset }) => isAirborne(asset.location)) &&
    photos.every(({ asset }) => isAirborne(asset.location) || !hasMotionData(asset.location))
  );
}

/** Runs of brief stops that were entered, crossed and left at the speed of an airliner. */
export function findOverflownStops<T extends Omit<Cluster, 'photos'>>(stops: readonly T[]): T[] {
  const runs: T[][] = [];
  let openRun: T[] = [];
  for (let index = 1; index < stops.length; index++) {
    const previous = stops[index - 1];
    const stop = stops[index];
    const leg = measureLeg(previous, stop, stop.arrivedAt - previous.leftAt);
    const isFast = leg.speedKmPerHour > MIN_LEG_SPEED_KM_PER_HOUR;
    const isLong = leg.distanceKm > MIN_OUTER_LEG_DISTANCE_KM;
    const isBrief = stop.leftAt - stop.arrivedAt < MAX_TRANSIT_DURATION_MS;

    if (isFast && isLong) {
      runs.push(openRun);
      openRun = isBrief ? [stop] : [];
    } else if (isFast && isBrief && openRun.length > 0) {
      openRun.push(stop);
    } else {
      openRun = [];
    }
  }
  return runs.flat();
}
