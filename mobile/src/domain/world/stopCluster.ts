import { formatCount, formatNumber } from '../format';
import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { Stop } from '../records';
import type { StopAggregate } from './clusterCells';
import type { WorldTrip } from './worldOverview';

export interface StopCluster extends StopAggregate {
  stop: Pick<Stop, 'name' | 'city' | 'isInCity'>;
  photoUri: string | null;
}

const MAX_PLACE_DIAGONAL_METERS = 150;
const MAX_CITY_DIAGONAL_METERS = 25_000;

export function getClusterCorners(cluster: StopAggregate): [Coordinates, Coordinates] {
  return [
    { lat: cluster.south, lon: cluster.west },
    { lat: cluster.north, lon: cluster.east },
  ];
}

function getDiagonalMeters(cluster: StopAggregate): number {
  return getDistanceMeters(...getClusterCorners(cluster));
}

/** True for one stop and for repeated visits to one place, which zooming in would not split. */
export function isOnePlace(cluster: StopAggregate): boolean {
  return getDiagonalMeters(cluster) < MAX_PLACE_DIAGONAL_METERS;
}

/** `trips` are those of the cluster. */
export function isWholeTrip(cluster: StopAggregate, trips: readonly WorldTrip[]): boolean {
  return trips.length === 1 && trips[0].stopCount === cluster.stopCount;
}

/** `trips` are those of the cluster. */
export function getClusterName(cluster: StopCluster, trips: readonly WorldTrip[]): string {
  if (isWholeTrip(cluster, trips)) {
    return trips[0].title;
  }
  const { name, city, isInCity } = cluster.stop;
  if (isOnePlace(cluster)) {
    return name;
  }
  if (city && isInCity && getDiagonalMeters(cluster) < MAX_CITY_DIAGONAL_METERS) {
    return city;
  }
  if (trips.length > 1) {
    return formatCount(trips.length, 'trip');
  }
  return city ? `Around ${city}` : name;
}

/** Exact up to four digits, which is what a badge has room for: "9,999", then "10k". */
export function formatBadgeCount(count: number): string {
  return count < 10_000 ? formatNumber(count) : `${Math.floor(count / 1000)}k`;
}
