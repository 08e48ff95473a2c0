import type { Timestamp } from '../time';
import type { RecordVersion } from './recordVersion';

/** What this phone holds under the id of an incoming record. */
export interface LocalVersion {
  updatedAt: Timestamp;
  isDeleted: boolean;
  isDirty: boolean;
}

/** Decides whether `incoming` replaces `local`. */
export type MergeRule = (incoming: RecordVersion, local: LocalVersion) => boolean;

/** The last writer wins, except that the deletion of a trip is final. */
export function isLaterVersion(incoming: RecordVersion, local: LocalVersion): boolean {
  if (incoming.kind === 'trip' && (local.isDeleted || incoming.data === null)) {
    return !local.isDeleted;
  }
  return incoming.updatedAt > local.updatedAt;
}

/** The server has already judged a clean row, and may have lowered a stamp from the future. */
export function shouldAcceptServerVersion(incoming: RecordVersion, local: LocalVersion): boolean {
  return !local.isDirty || isLaterVersion(incoming, local);
}
