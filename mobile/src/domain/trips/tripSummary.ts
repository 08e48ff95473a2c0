import { pick, sumBy, uniq } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getExtentMeters, getPathLengthMeters } from '../geo/distance';
import { thinRoute } from '../geo/thinRoute';
import type { Stop, Trip, TripPhoto } from '../records';

const PREVIEW_PHOTO_COUNT = 3;
const MAX_OUTLINE_POINT_COUNT = 40;
const MAX_OUTLINE_SPACING_SHARE = 0.2;

/** A photo link with what this phone derives for it. */
export interface Photo extends TripPhoto {
  stopId: string;
  utcOffsetMinutes: number;
  /** Null when this phone does not hold the asset. */
  uri: string | null;
  isMissing: boolean;
}

export type PhotoPreview = Pick<Photo, 'id' | 'uri' | 'width' | 'height' | 'isVideo'>;

/** A saved photo, or an asset of the library. */
type CoverOption = Omit<PhotoPreview, 'id'> & Partial<Pick<Photo, 'hidden' | 'isMissing'>>;

export interface StopWithPhotos extends Stop {
  photos: Photo[];
}

export interface StopTotals {
  /** The position on the route, from 1. */
  number: number;
  photoCount: number;
  previewPhotos: PhotoPreview[];
}

export interface TripTotals {
  photoCount: number;
  stopCount: number;
  distanceMeters: number;
  /** In order of arrival. */
  countryCodes: string[];
  /** The route, thinned for a small sketch. */
  outline: Coordinates[];
  /** The user's choice while it is visible, or else an automatic one. */
  coverPhoto: PhotoPreview | null;
}

export type RouteStop = Stop & StopTotals;
export type RoutePoint = Pick<
  RouteStop,
  'lat' | 'lon' | 'countryCode' | 'inTransit' | 'photoCount'
>;
export type TripSummary = Trip & TripTotals;

export interface TripDetail {
  trip: TripSummary;
  stops: RouteStop[];
}

function toPhotoPreview(photo: Photo): PhotoPreview {
  return pick(photo, ['id', 'uri', 'width', 'height', 'isVideo']);
}

export function getVisitedCountryCodes(stops: Pick<Stop, 'countryCode' | 'inTransit'>[]): string[] {
  return uniq(stops.flatMap(stop => (stop.countryCode && !stop.inTransit ? stop.countryCode : [])));
}

/** A stop whose photos are all hidden leaves the route. One whose photos are missing stays. */
export function selectStopsOnRoute(stops: StopWithPhotos[]): StopWithPhotos[] {
  return stops
    .map(stop => ({ ...stop, photos: stop.photos.filter(photo => !photo.hidden) }))
    .filter(stop => stop.photos.length > 0);
}

export function isCoverCandidate(photo: CoverOption): boolean {
  return photo.uri !== null && !photo.isVideo;
}

/** A trip's automatic cover comes from the first stop with the highest count. */
export function countCoverCandidates(stop: { inTransit: boolean; photos: CoverOption[] }): number {
  return stop.inTransit ? 0 : stop.photos.filter(isCoverCandidate).length;
}

/** Prefers a landscape photo that this phone can show. */
export function chooseCoverPhoto<Option extends CoverOption>(photos: Option[]): Option | undefined {
  const visiblePhotos = photos.filter(photo => !photo.hidden && !photo.isMissing);
  const candidates = visiblePhotos.filter(isCoverCandidate);
  return (
    candidates.find(photo => photo.width > photo.height) ?? candidates.at(0) ?? visiblePhotos.at(0)
  );
}

export function getStopTotals(stop: StopWithPhotos, index: number): StopTotals {
  const photos = stop.photos.filter(photo => !photo.isMissing);
  return {
    number: index + 1,
    photoCount: photos.length,
    previewPhotos: photos.slice(0, PREVIEW_PHOTO_COUNT).map(toPhotoPreview),
  };
}

function getOutline(stops: Coordinates[], lengthMeters: number): Coordinates[] {
  // A route that crosses a region repeatedly is many times longer than the region is wide.
  const spacingMeters = Math.min(
    lengthMeters / MAX_OUTLINE_POINT_COUNT,
    getExtentMeters(stops) * MAX_OUTLINE_SPACING_SHARE,
  );
  const points = thinRoute(stops, spacingMeters);
  const stride = Math.ceil(points.length / MAX_OUTLINE_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0).map(({ lat, lon }) => ({ lat, lon }));
}

export function getTripTotals(stops: RoutePoint[], coverPhoto: Photo | undefined): TripTotals {
  const distanceMeters = getPathLengthMeters(stops);
  return {
    photoCount: sumBy(stops, stop => stop.photoCount),
    stopCount: stops.length,
    distanceMeters,
    countryCodes: getVisitedCountryCodes(stops),
    outline: getOutline(stops, distanceMeters),
    coverPhoto: coverPhoto ? toPhotoPreview(coverPhoto) : null,
  };
}
