import type { Stop } from '../records';
import type { DatedStop } from '../trips/groupStopsByDay';

export interface EditableStop extends DatedStop, Pick<Stop, 'id' | 'name'> {
  /** Null for a hidden stop, which is not on the route. */
  number: number | null;
}
