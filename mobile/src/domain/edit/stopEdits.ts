import { maxBy, minBy, partition } from 'es-toolkit';
import * as z from 'zod/mini';

import { getCentroid } from '../geo/centroid';
import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { PlaceData } from '../places/placeData';
import { MAX_STOP_NAME_LENGTH, type Stop } from '../records';
import type { Timestamp } from '../time';
import { MAX_STOP_RADIUS_METERS } from '../trips/clusters';
import { describeStop } from '../trips/describeStop';
import { createStopId } from '../trips/recordIds';
import type { StopWithPhotos } from '../trips/tripSummary';

/** An empty name stands for the automatic one. */
export const stopNameSchema = z
  .string()
  .check(
    z.trim(),
    z.maxLength(MAX_STOP_NAME_LENGTH, `A name can have up to ${MAX_STOP_NAME_LENGTH} characters.`),
  );

/** Derives the fields that follow from the stop's position again. A custom name stays. */
export function redescribeStop(stop: Stop, photos: Coordinates[], placeData: PlaceData): Stop {
  const description = describeStop({ ...stop, photos }, placeData);
  return { ...stop, ...description, name: stop.isNameCustom ? stop.name : description.name };
}

function getMergeWeight({ inTransit, photos }: StopWithPhotos): number {
  return inTransit ? 0 : photos.filter(photo => !photo.hidden).length;
}

/**
 * The merged stop lies where most of its photos were taken. The centroid of two distant stops
 * would name, and earn the medals of, a place that the traveller never saw.
 */
export function createMergedStop(stops: StopWithPhotos[]): Stop {
  const [firstStop] = stops;
  const { photos, ...mainStop } = maxBy(stops, getMergeWeight) ?? firstStop;
  const { name, isNameCustom } = stops.find(stop => stop.isNameCustom) ?? mainStop;
  return {
    ...mainStop,
    id: firstStop.id,
    arrivedAt: firstStop.arrivedAt,
    leftAt: Math.max(...stops.map(stop => stop.leftAt)),
    name,
    isNameCustom,
  };
}

/** The centroid, unless earlier merges have put it far from every photo. */
function getStopPosition(photos: Coordinates[]): Coordinates {
  const centroid = getCentroid(photos);
  const { lat, lon } = minBy(photos, photo => getDistanceMeters(centroid, photo)) ?? centroid;
  const isNearPhoto = getDistanceMeters(centroid, { lat, lon }) <= MAX_STOP_RADIUS_METERS;
  return isNearPhoto ? centroid : { lat, lon };
}

/** The second stop begins at `splitTime`. The first keeps the id and a custom name. */
export function createSplitStops(
  { photos, ...stop }: StopWithPhotos,
  splitTime: Timestamp,
  placeData: PlaceData,
): [Stop, Stop] {
  const [earlierPhotos, laterPhotos] = partition(photos, photo => photo.takenAt < splitTime);
  const earlierStop = {
    ...stop,
    ...getStopPosition(earlierPhotos),
    leftAt: Math.max(stop.arrivedAt, earlierPhotos[earlierPhotos.length - 1].takenAt),
  };
  const laterStop = {
    ...stop,
    ...getStopPosition(laterPhotos),
    id: createStopId(stop.tripId, splitTime),
    arrivedAt: splitTime,
    leftAt: laterPhotos[laterPhotos.length - 1].takenAt,
    isNameCustom: false,
  };
  return [
    redescribeStop(earlierStop, earlierPhotos, placeData),
    redescribeStop(laterStop, laterPhotos, placeData),
  ];
}
