import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { Landmark } from '../places/landmarkIndex';
import type { Town, TownIndex } from '../places/townIndex';
import { unprojectPoint, wrapPoint } from './mercator';
import { getRectCenter } from './plane';
import type { Viewport } from './viewport';

export interface MapPlace extends Coordinates {
  name: string;
  kind: 'town' | 'landmark';
}

export type MajorTown = [name: string, lat: number, lon: number];

export interface MapPlaceData {
  /** The most important town of each region, in descending weight. */
  majorTowns: readonly MajorTown[];
  townIndex: TownIndex;
  landmarks: readonly Pick<Landmark, 'name' | 'lat' | 'lon'>[];
}

const MIN_TOWN_ZOOM = 3;
const MIN_LANDMARK_ZOOM = 7;
/** A wider view shows only major towns, since a search of all towns grows with the area. */
const MAX_SEARCH_RADIUS_METERS = 100_000;
const MAX_TOWN_COUNT = 150;
/** This many of the largest towns rank above the landmarks. */
const LEADING_TOWN_COUNT = 4;

function createBoundsFilter({ bounds }: Viewport): (lat: number, lon: number) => boolean {
  const { lat: north, lon: west } = unprojectPoint({ x: bounds.left, y: bounds.top });
  const { lat: south, lon: east } = unprojectPoint({ x: bounds.right, y: bounds.bottom });
  return (lat, lon) => lat >= south && lat <= north && (lon - west + 360) % 360 <= east - west;
}

function findTowns(data: MapPlaceData, viewport: Viewport): Pick<Town, 'name' | 'lat' | 'lon'>[] {
  const { bounds } = viewport;
  const isInBounds = createBoundsFilter(viewport);
  const center = unprojectPoint(wrapPoint(getRectCenter(bounds), 0.5));
  const radiusMeters = getDistanceMeters(center, unprojectPoint({ x: bounds.left, y: bounds.top }));
  if (radiusMeters > MAX_SEARCH_RADIUS_METERS) {
    return data.majorTowns
      .filter(town => isInBounds(town[1], town[2]))
      .slice(0, MAX_TOWN_COUNT)
      .map(([name, lat, lon]) => ({ name, lat, lon }));
  }
  return data.townIndex
    .findNear(center, radiusMeters)
    .map(({ town }) => town)
    .filter(({ lat, lon }) => isInBounds(lat, lon))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_TOWN_COUNT);
}

/** The places in `viewport` that deserve a label, from the most important to the least. */
export function findMapPlaces(data: MapPlaceData, viewport: Viewport): MapPlace[] {
  if (viewport.zoom < MIN_TOWN_ZOOM) {
    return [];
  }
  const isInBounds = createBoundsFilter(viewport);
  const towns = findTowns(data, viewport).map(({ name, lat, lon }): MapPlace => ({
    name,
    lat,
    lon,
    kind: 'town',
  }));
  const landmarks = (viewport.zoom < MIN_LANDMARK_ZOOM ? [] : data.landmarks)
    .filter(({ lat, lon }) => isInBounds(lat, lon))
    .map(({ name, lat, lon }): MapPlace => ({ name, lat, lon, kind: 'landmark' }));
  return [...towns.slice(0, LEADING_TOWN_COUNT), ...landmarks, ...towns.slice(LEADING_TOWN_COUNT)];
}
