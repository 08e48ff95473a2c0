import { uniq } from 'es-toolkit';
import * as z from 'zod/mini';

import type {
  RejectedRecord,
  SyncRecord,
  SyncRequest,
  SyncResponse,
} from '../../mobile/src/api/schema';
import { liveRecordSchema } from '../../mobile/src/domain/backup/backupFormat';
import { getRecordKey } from '../../mobile/src/domain/sync/recordVersion';

export const MAX_PAGE_SIZE = 1000;

const recordSchema = z.discriminatedUnion('deleted', [
  liveRecordSchema,
  z.object({ kind: z.string(), id: z.string(), updatedAt: z.string(), deleted: z.literal(true) }),
]);

interface Version {
  record: SyncRecord;
  deviceId: string;
  sequence: number;
}

function isWinner(pushed: Version, stored: Version): boolean {
  if (pushed.record.kind === 'trip' && (pushed.record.deleted || stored.record.deleted)) {
    return !stored.record.deleted;
  }
  return pushed.record.updatedAt === stored.record.updatedAt
    ? pushed.deviceId > stored.deviceId
    : pushed.record.updatedAt > stored.record.updatedAt;
}

/** One account's records, under the rules of `POST /sync`. */
export class RecordStore {
  /** In order of sequence. */
  private readonly versions = new Map<string, Version>();
  private lastSequence = 0;

  constructor(private readonly pageSize = MAX_PAGE_SIZE) {}

  getRecords(): SyncRecord[] {
    return [...this.versions.values()].map(version => version.record);
  }

  exchangeRecords({ cursor, deviceId, records }: SyncRequest, now: Date): SyncResponse {
    const startSequence = Number(cursor) <= this.lastSequence ? Number(cursor) : 0;
    const rejected: RejectedRecord[] = [];
    const acceptedSequences = new Set<number>();
    const overriddenKeys = new Set<string>();

    for (const record of records) {
      const { error } = recordSchema.safeParse(record);
      if (error) {
        rejected.push({ kind: record.kind, id: record.id, message: z.prettifyError(error) });
      } else if (this.pushRecord(record, deviceId, now) && new Date(record.updatedAt) <= now) {
        acceptedSequences.add(this.lastSequence);
      } else {
        overriddenKeys.add(getRecordKey(record));
      }
    }
    this.deletePartsOfDeletedTrips(deviceId, now);

    const winners = [...overriddenKeys].flatMap(key => this.versions.get(key) ?? []);
    const changes = [...this.versions.values()].filter(
      ({ sequence }) => sequence > startSequence && !acceptedSequences.has(sequence),
    );
    const page = changes.slice(0, this.pageSize);
    const hasMore = changes.length > page.length;
    return {
      cursor: String(hasMore ? page[page.length - 1].sequence : this.lastSequence),
      hasMore,
      serverTime: now.toISOString(),
      records: uniq([...winners, ...page]).map(version => version.record),
      rejected,
    };
  }

  /** Returns whether `record` replaced the stored version. */
  private pushRecord(record: SyncRecord, deviceId: string, now: Date): boolean {
    const updatedAt = new Date(Math.min(Date.parse(record.updatedAt), now.getTime())).toISOString();
    const pushed = { record: { ...record, updatedAt }, deviceId, sequence: 0 };
    const stored = this.versions.get(getRecordKey(record));
    if (stored && !isWinner(pushed, stored)) {
      return false;
    }
    this.storeRecord(pushed.record, deviceId);
    return true;
  }

  private storeRecord(record: SyncRecord, deviceId: string): void {
    this.lastSequence += 1;
    this.versions.delete(getRecordKey(record));
    this.versions.set(getRecordKey(record), { record, deviceId, sequence: this.lastSequence });
  }

  private deletePartsOfDeletedTrips(deviceId: string, now: Date): void {
    for (const { kind, id, data } of this.getRecords()) {
      const tripId = data && kind !== 'award' && 'tripId' in data ? data.tripId : null;
      if (tripId && this.versions.get(getRecordKey({ kind: 'trip', id: tripId }))?.record.deleted) {
        const updatedAt = now.toISOString();
        this.storeRecord({ kind, id, updatedAt, deleted: true, data: null }, deviceId);
      }
    }
  }
}
