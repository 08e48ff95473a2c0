import type { RecordKind } from '../domain/records';
import type { RecordVersion } from '../domain/sync/recordVersion';
import type { Timestamp } from '../domain/time';
import type { SyncRecord } from './schema';

// The two forms differ only in their instants: numbers on the phone, ISO 8601 text on the wire.
const INSTANT_FIELDS_BY_KIND: Record<RecordKind, string[]> = {
  trip: ['createdAt'],
  stop: ['arrivedAt', 'leftAt'],
  tripPhoto: ['takenAt'],
  pin: [],
  book: [],
  award: ['earnedAt'],
};

function formatInstant(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}

function convertInstants<Instant>(
  { kind, data }: RecordVersion | SyncRecord,
  convertInstant: (instant: Instant) => unknown,
): unknown {
  if (!data) {
    return null;
  }
  const fields: Record<string, unknown> = { ...data };
  for (const name of INSTANT_FIELDS_BY_KIND[kind]) {
    fields[name] = fields[name] === null ? null : convertInstant(fields[name] as Instant);
  }
  return fields;
}

export function encodeRecord(record: RecordVersion): SyncRecord {
  return {
    kind: record.kind,
    id: record.id,
    updatedAt: formatInstant(record.updatedAt),
    deleted: record.data === null,
    data: convertInstants(record, formatInstant),
  } as SyncRecord;
}

export function decodeRecord(record: SyncRecord): RecordVersion {
  return {
    kind: record.kind,
    id: record.id,
    updatedAt: Date.parse(record.updatedAt),
    data: convertInstants(record, Date.parse),
  } as RecordVersion;
}
