import { differenceBy, omit } from 'es-toolkit';

import { deleteRecords, saveRecords } from '../../database/records';
import { DATA_FIELDS_BY_KIND } from '../../database/recordTables';
import type { Database } from '../../database/schema';
import { getStopsWithPhotos } from '../../database/stops';
import {
  createMergedStop,
  createSplitStops,
  redescribeStop,
  stopNameSchema,
} from '../../domain/edit/stopEdits';
import { loadPlaceData } from '../../domain/places/placeData';
import type { Stop } from '../../domain/records';
import { type DateRange, toLocalDate } from '../../domain/time';
import type { Photo, StopWithPhotos } from '../../domain/trips/tripSummary';
import { UserError } from '../errors';
import { parseInput } from '../parseInput';
import { createCheckpoint } from '../scheduling';
import { refreshTripAndAwards } from '../trips/refreshTrip';
import { requireStop, requireStopWithPhotos, requireTrip } from '../trips/requireRecords';

/** The stops that an edit replaced, and those it replaced them with. Both are in time order. */
export interface StopEdit {
  before: Stop[];
  after: Stop[];
}

export interface StopMerge {
  earlierStopId: string;
  laterStopId: string;
}

export interface StopSplit {
  stopId: string;
  /** The first photo of the new stop. */
  photoId: string;
}

export interface StopRename {
  stopId: string;
  /** An empty name restores the automatic one. */
  name: string;
}

export interface TransitChange {
  stopId: string;
  inTransit: boolean;
}

async function writeStopEdit(transaction: Database, { before, after }: StopEdit): Promise<void> {
  const deletedIds = differenceBy(before, after, stop => stop.id).map(stop => stop.id);
  await deleteRecords(transaction, 'stop', deletedIds);
  await saveRecords(transaction, 'stop', after);
  const arrivals = [...before, ...after].map(stop => stop.arrivedAt);
  await refreshTripAndAwards(transaction, after[0].tripId, {
    startTime: Math.min(...arrivals),
    endTime: Math.max(...arrivals),
  });
}

function isInDates(photo: Photo, stops: Stop[], { startDate, endDate }: DateRange): boolean {
  const stop = stops.findLast(({ arrivedAt }) => arrivedAt <= photo.takenAt) ?? stops[0];
  const date = toLocalDate(photo.takenAt, stop.utcOffsetMinutes);
  return date >= startDate && date <= endDate;
}

async function replaceStops(
  transaction: Database,
  oldStops: StopWithPhotos[],
  newStops: Stop[],
): Promise<StopEdit> {
  const trip = await requireTrip(transaction, newStops[0].tripId);
  // A photo's day is that of its stop's time zone, which the edit can change.
  if (!oldStops.every(stop => stop.photos.every(photo => isInDates(photo, newStops, trip)))) {
    throw new UserError(
      'photos_outside_dates',
      'A change of time zone would move photos out of this trip. Extend its dates by a day first.',
    );
  }
  const edit = { before: oldStops.map(stop => omit(stop, ['photos'])), after: newStops };
  await writeStopEdit(transaction, edit);
  return edit;
}

/** Any stop between the two, such as one without photos in the trip's dates, is merged too. */
export function mergeStops(database: Database, merge: StopMerge): Promise<StopEdit> {
  return database.transaction().execute(async transaction => {
    const earlierStop = await requireStop(transaction, merge.earlierStopId);
    const laterStop = await requireStop(transaction, merge.laterStopId);
    if (laterStop.tripId !== earlierStop.tripId || laterStop.arrivedAt <= earlierStop.arrivedAt) {
      throw new RangeError(`laterStopId ${laterStop.id} must follow ${earlierStop.id} in its trip`);
    }
    const stops = await getStopsWithPhotos(transaction, earlierStop.tripId, {
      startTime: earlierStop.arrivedAt,
      endTime: laterStop.arrivedAt,
    });
    return replaceStops(transaction, stops, [createMergedStop(stops)]);
  });
}

export async function splitStop(database: Database, split: StopSplit): Promise<StopEdit> {
  const placeData = await loadPlaceData(createCheckpoint());
  return database.transaction().execute(async transaction => {
    const stop = await requireStopWithPhotos(transaction, split.stopId);
    const photo = stop.photos.find(({ id }) => id === split.photoId);
    if (!photo || photo.takenAt <= Math.max(stop.arrivedAt, stop.photos[0].takenAt)) {
      throw new UserError('cannot_split', 'Choose a photo taken after the first one of this stop.');
    }
    return replaceStops(transaction, [stop], createSplitStops(stop, photo.takenAt, placeData));
  });
}

async function updateStop(
  database: Database,
  stopId: string,
  changes: Partial<Stop>,
): Promise<StopEdit> {
  const placeData = await loadPlaceData(createCheckpoint());
  return database.transaction().execute(async transaction => {
    const oldStop = await requireStopWithPhotos(transaction, stopId);
    const { photos, ...stop } = { ...oldStop, ...changes };
    return replaceStops(transaction, [oldStop], [redescribeStop(stop, photos, placeData)]);
  });
}

export async function renameStop(database: Database, rename: StopRename): Promise<StopEdit> {
  const name = parseInput(stopNameSchema, rename.name);
  return updateStop(database, rename.stopId, { name, isNameCustom: name !== '' });
}

export function setStopInTransit(
  database: Database,
  { stopId, inTransit }: TransitChange,
): Promise<StopEdit> {
  return updateStop(database, stopId, { inTransit });
}

function hasEqualData(stop: Stop, otherStop: Stop): boolean {
  return DATA_FIELDS_BY_KIND.stop.every(field => stop[field] === otherStop[field]);
}

/** Rejects when a stop has changed since the edit, because a pull can arrive while Undo is offered. */
export function undoStopEdit(database: Database, { before, after }: StopEdit): Promise<void> {
  return database.transaction().execute(async transaction => {
    await requireTrip(transaction, before[0].tripId);
    for (const stop of after) {
      if (!hasEqualData(stop, await requireStop(transaction, stop.id))) {
        throw new UserError(
          'stop_changed',
          'This stop has changed since, so that can’t be undone.',
        );
      }
    }
    await writeStopEdit(transaction, { before: after, after: before });
  });
}
