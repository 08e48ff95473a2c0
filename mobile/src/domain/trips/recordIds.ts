import { v5 as createUuidV5 } from 'uuid';

import type { Coordinates } from '../geo/coordinates';
import type { Award } from '../records';
import type { Timestamp } from '../time';

// Two phones must derive the same id for the same record, so these inputs can never change.
const ID_NAMESPACE = '0b6f3c1e-6a54-4d0b-9a57-3f1c8e2d7b90';

export function getCaptureSecond({ takenAt }: { takenAt: Timestamp }): number {
  return Math.floor(takenAt / 1000);
}

/** Identifies a photo on any phone: its capture second and its coordinates to five decimals. */
export function getPhotoFingerprint(takenAt: Timestamp, { lat, lon }: Coordinates): string {
  return `${getCaptureSecond({ takenAt })}/${lat.toFixed(5)}/${lon.toFixed(5)}`;
}

/** Stands in for the fingerprint of a GPS outlier in a backup, which lacks its own coordinates. */
export function getTimeFingerprint(takenAt: Timestamp): string {
  return String(getCaptureSecond({ takenAt }));
}

/** `duplicateIndex` tells apart the photos of a burst, which share a fingerprint. */
export function createPhotoId(tripId: string, fingerprint: string, duplicateIndex: number): string {
  return createUuidV5(`tripPhoto/${tripId}/${fingerprint}/${duplicateIndex}`, ID_NAMESPACE);
}

export function createStopId(tripId: string, arrivedAt: Timestamp): string {
  return createUuidV5(`stop/${tripId}/${arrivedAt}`, ID_NAMESPACE);
}

export function createBookId(tripId: string): string {
  return createUuidV5(`book/${tripId}`, ID_NAMESPACE);
}

export function getAwardId({ kind, key }: Pick<Award, 'kind' | 'key'>): string {
  return `${kind}:${key}`;
}
