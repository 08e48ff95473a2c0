import { groupConsecutive } from '../../../domain/groupConsecutive';
import type { StopListItem } from '../../../domain/trips/groupStopsByDay';

const MIN_COLLAPSED_STOP_COUNT = 3;

export interface StopListRow<Stop> {
  heading: string | null;
  /** One stop, or a collapsed sequence. */
  stops: Stop[];
}

/**
 * A day in one city can have a dozen consecutive stops with that city's name. They share one row,
 * unless one of them is selected.
 */
export function collapseRepeatedStops<Stop extends { id: string; name: string }>(
  items: StopListItem<Stop>[],
  selectedStopId: string | null,
): StopListRow<Stop>[] {
  const sequences = groupConsecutive(
    items,
    (previous, next) => next.heading === null && next.stop.name === previous.stop.name,
  );
  return sequences.flatMap(sequence => {
    const stops = sequence.map(item => item.stop);
    const isCollapsed =
      stops.length >= MIN_COLLAPSED_STOP_COUNT && stops.every(stop => stop.id !== selectedStopId);
    return isCollapsed
      ? [{ heading: sequence[0].heading, stops }]
      : sequence.map(({ heading, stop }) => ({ heading, stops: [stop] }));
  });
}
