import type { RecordKind, RecordsByKind } from '../records';
import type { Timestamp } from '../time';

export interface VersionOf<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  updatedAt: Timestamp;
  /** Null for a tombstone. */
  data: Omit<RecordsByKind[Kind], 'id'> | null;
}

/** One version of a record of any kind: the unit of syncs, backups and the archive. */
export type RecordVersion = { [Kind in RecordKind]: VersionOf<Kind> }[RecordKind];

export function getRecordKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

/** The trip that the record is, or is a part of. The tombstone of a part does not name one. */
export function findTripId(record: RecordVersion): string | undefined {
  switch (record.kind) {
    case 'trip':
      return record.id;
    case 'pin':
    case 'award':
      return undefined;
    default:
      return record.data?.tripId;
  }
}
