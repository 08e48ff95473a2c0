import { randomUUID } from 'node:crypto';

import type {
  BookRecord,
  PinRecord,
  SyncRecord,
  Tombstone,
  TripRecord,
} from '../../mobile/src/api/schema';

const INSTANT = '2026-01-15T00:00:00.000Z';

function createLiveFields(): { id: string; updatedAt: string; deleted: false } {
  return { id: randomUUID(), updatedAt: INSTANT, deleted: false };
}

export function createPinRecord(overrides: Partial<PinRecord> = {}): PinRecord {
  const data = { lat: 41.9, lon: 12.5, name: 'Gelato', note: '' };
  return { ...createLiveFields(), kind: 'pin', data, ...overrides };
}

export function createTripRecord(overrides: Partial<TripRecord> = {}): TripRecord {
  const dates = { startDate: '2026-01-01', endDate: '2026-01-05' };
  const data = { ...dates, title: 'Rome', coverPhotoId: null, createdAt: INSTANT };
  return { ...createLiveFields(), kind: 'trip', data, ...overrides };
}

export function createBookRecord(tripId: string): BookRecord {
  return { ...createLiveFields(), kind: 'book', data: { tripId, pages: [] } };
}

export function createTombstone({ kind, id, updatedAt }: SyncRecord): Tombstone {
  return { kind, id, updatedAt, deleted: true, data: null };
}
