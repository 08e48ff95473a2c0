import { isEqual, union } from 'es-toolkit';

import type { RecordVersion } from '../../mobile/src/domain/sync/recordVersion';

/** The data of live records, by `kind/id`. */
export type Snapshot = Record<string, object | null>;

/** What all phones must end with, worked out from the true order of the edits alone. */
export class ExpectedState {
  /** Null marks a deleted record. */
  private readonly dataByKey = new Map<string, object | null>();
  /** Edited with a clock that the phone could not know was wrong, so any of its versions may win. */
  private readonly unorderedKeys = new Set<string>();
  private readonly deletedTripKeys = new Set<string>();

  addChange(
    before: Partial<Record<string, RecordVersion>>,
    after: Partial<Record<string, RecordVersion>>,
    { isRescan, isClockUnknown }: { isRescan: boolean; isClockUnknown: boolean },
  ): void {
    // No other phone can have edited the records of a new trip, so their stamps do not matter.
    const isNewTrip = Object.keys(after).some(key => key.startsWith('trip/') && !(key in before));
    for (const key of union(Object.keys(before), Object.keys(after))) {
      const isKnown = this.dataByKey.has(key);
      if (isEqual(before[key], after[key]) || (isRescan && isKnown)) {
        continue;
      }
      this.dataByKey.set(key, after[key]?.data ?? null);
      if (key.startsWith('trip/') && !(key in after)) {
        this.deletedTripKeys.add(key);
      }
      if (isClockUnknown && !isNewTrip && !isRescan) {
        this.unorderedKeys.add(key);
      }
    }
  }

  /** Takes from `actual` what the order of the edits does not determine. */
  getSnapshot(actual: Snapshot): Snapshot {
    const snapshot: Snapshot = {};
    for (const key of union([...this.dataByKey.keys()], Object.keys(actual))) {
      const isUndetermined = key.startsWith('award/') || this.unorderedKeys.has(key);
      const data = isUndetermined ? actual[key] : this.dataByKey.get(key);
      if (data && !this.belongsToDeletedTrip(key, data)) {
        snapshot[key] = data;
      }
    }
    return snapshot;
  }

  private belongsToDeletedTrip(key: string, data: object): boolean {
    return this.deletedTripKeys.has('tripId' in data ? `trip/${String(data.tripId)}` : key);
  }
}
