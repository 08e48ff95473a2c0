import { range } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';

import type { TripPhoto } from '../records';
import type { RecordVersion } from '../sync/recordVersion';
import {
  createBookId,
  createPhotoId,
  createStopId,
  getPhotoFingerprint,
  getTimeFingerprint,
} from '../trips/recordIds';

const RECOVERED_TRIP_NAMESPACE = '5d1c7a52-3e0b-4c8f-b6a4-91f27d0e8c35';
const MAX_PHOTOS_PER_SECOND = 60;

/** It is derived, so that restoring a backup twice, or on two phones, brings the trip back once. */
export function createRecoveredTripId(deletedTripId: string): string {
  return createUuidV5(deletedTripId, RECOVERED_TRIP_NAMESPACE);
}

/** A GPS outlier's link is the one whose id does not derive from its stored coordinates. */
function getLinkFingerprint(linkId: string, link: Omit<TripPhoto, 'id'>): string {
  const fingerprint = getPhotoFingerprint(link.takenAt, link);
  const hasOwnCoordinates = range(MAX_PHOTOS_PER_SECOND).some(
    duplicateIndex => createPhotoId(link.tripId, fingerprint, duplicateIndex) === linkId,
  );
  return hasOwnCoordinates ? fingerprint : getTimeFingerprint(link.takenAt);
}

/**
 * Returns a function that gives each record of one trip the id that it has under `tripId`, which a
 * rescan derives too. It must see the photo links before the trip and the book that refer to them.
 */
export function createIdReassigner(tripId: string): (record: RecordVersion) => RecordVersion {
  const countByFingerprint = new Map<string, number>();
  const newPhotoIds = new Map<string, string>();

  function getNewPhotoId(photoId: string): string {
    return newPhotoIds.get(photoId) ?? photoId;
  }

  return record => {
    if (record.kind === 'tripPhoto' && record.data) {
      const fingerprint = getLinkFingerprint(record.id, record.data);
      const duplicateIndex = countByFingerprint.get(fingerprint) ?? 0;
      countByFingerprint.set(fingerprint, duplicateIndex + 1);
      newPhotoIds.set(record.id, createPhotoId(tripId, fingerprint, duplicateIndex));
      return { ...record, id: getNewPhotoId(record.id), data: { ...record.data, tripId } };
    }
    if (record.kind === 'stop' && record.data) {
      const id = createStopId(tripId, record.data.arrivedAt);
      return { ...record, id, data: { ...record.data, tripId } };
    }
    if (record.kind === 'book' && record.data) {
      const pages = record.data.pages.map(page => ({
        ...page,
        photoIds: page.photoIds.map(getNewPhotoId),
      }));
      return { ...record, id: createBookId(tripId), data: { tripId, pages } };
    }
    if (record.kind === 'trip' && record.data) {
      const coverPhotoId = record.data.coverPhotoId && getNewPhotoId(record.data.coverPhotoId);
      return { ...record, id: tripId, data: { ...record.data, coverPhotoId } };
    }
    return record;
  };
}
