import { isEqual, union } from 'es-toolkit';

import type { RecordVersion } from '../../mobile/src/domain/sync/recordVersion';

/** The data of live records, by `kind/id`. */
export type Snapshot = Record<string, object | null>;

/** A clock is wrong from when it is set until the phone next gets a reply from the server. */
export type ClockState = 'correct' | 'ahead' | 'behind';

interface EditOrigin {
  phoneIndex: number;
  clock: ClockState;
}

interface Edit extends EditOrigin {
  /** Null for a deletion. */
  data: object | null;
  /** A later edit is certain to win against this one. */
  isSuperseded: boolean;
}

/** What all phones must end with, worked out from the true order of the edits alone. */
export class ExpectedState {
  /** Oldest first. */
  private readonly editsByKey = new Map<string, Edit[]>();
  private readonly deletedTripKeys = new Set<string>();

  addChange(
    before: Partial<Record<string, RecordVersion>>,
    after: Partial<Record<string, RecordVersion>>,
    { isRescan, ...origin }: EditOrigin & { isRescan: boolean },
  ): void {
    for (const key of union(Object.keys(before), Object.keys(after))) {
      if (isEqual(before[key], after[key]) || (isRescan && this.editsByKey.has(key))) {
        continue;
      }
      // A scanned record has the earliest stamp, so it loses to any other version.
      const edit = { ...origin, data: after[key]?.data ?? null, isSuperseded: isRescan };
      this.addEdit(key, edit, before[key]?.data);
      if (key.startsWith('trip/') && !(key in after)) {
        this.deletedTripKeys.add(key);
      }
    }
  }

  /**
   * The latest edit of each record. An earlier one that `actual` holds is accepted only if nothing
   * superseded it. Awards are derived, so they only have to be equal on all phones.
   */
  getSnapshot(actual: Snapshot): Snapshot {
    const snapshot: Snapshot = {};
    for (const key of union([...this.editsByKey.keys()], Object.keys(actual))) {
      const data = key.startsWith('award/') ? actual[key] : this.getData(key, actual[key] ?? null);
      if (data && !this.belongsToDeletedTrip(key, data)) {
        snapshot[key] = data;
      }
    }
    return snapshot;
  }

  /**
   * `edit` supersedes every earlier one, except another phone's that it had not seen, if a wrong
   * clock can have reversed their stamps. Neither a phone nor the server can order those two.
   */
  private addEdit(key: string, edit: Edit, replacedData?: object | null): void {
    const earlierEdits = this.editsByKey.get(key) ?? [];
    const replacedEdits = earlierEdits.filter(({ data }) => isEqual(data, replacedData));
    for (const earlierEdit of earlierEdits) {
      const wasSeen =
        earlierEdit.phoneIndex === edit.phoneIndex ||
        (replacedEdits.length === 1 && replacedEdits[0] === earlierEdit);
      const hasOrderedStamps = earlierEdit.clock !== 'ahead' && edit.clock !== 'behind';
      earlierEdit.isSuperseded ||= wasSeen || hasOrderedStamps;
    }
    this.editsByKey.set(key, [...earlierEdits, edit]);
  }

  private getData(key: string, actualData: object | null): object | null {
    const edits = this.editsByKey.get(key) ?? [];
    const winner = edits.find(edit => !edit.isSuperseded && isEqual(edit.data, actualData));
    return (winner ?? edits.at(-1))?.data ?? null;
  }

  private belongsToDeletedTrip(key: string, data: object): boolean {
    return this.deletedTripKeys.has('tripId' in data ? `trip/${String(data.tripId)}` : key);
  }
}
