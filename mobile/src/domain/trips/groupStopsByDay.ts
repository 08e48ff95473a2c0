import { formatDate } from '../format';
import type { Stop } from '../records';
import { type CalendarDate, countDays, toLocalDate } from '../time';

export type DatedStop = Pick<
  Stop,
  'arrivedAt' | 'utcOffsetMinutes' | 'city' | 'isInCity' | 'inTransit'
>;

export interface StopGroup<GroupedStop> {
  date: CalendarDate;
  dayNumber: number;
  /** Null outside cities. */
  city: string | null;
  stops: GroupedStop[];
}

/** The first day of the trip is 1, also for a stop that began the evening before. */
export function getDayNumber(startDate: CalendarDate, date: CalendarDate): number {
  return Math.max(1, countDays({ startDate, endDate: date }));
}

/** Groups consecutive stops that share their local day and their city. */
export function groupStopsByDay<GroupedStop extends DatedStop>(
  stops: GroupedStop[],
  startDate: CalendarDate,
): StopGroup<GroupedStop>[] {
  const groups: StopGroup<GroupedStop>[] = [];
  for (const stop of stops) {
    const date = toLocalDate(stop.arrivedAt, stop.utcOffsetMinutes);
    const city = stop.isInCity && !stop.inTransit ? stop.city : null;
    const currentGroup = groups.at(-1);
    if (currentGroup?.date === date && currentGroup.city === city) {
      currentGroup.stops.push(stop);
    } else {
      groups.push({ date, dayNumber: getDayNumber(startDate, date), city, stops: [stop] });
    }
  }
  return groups;
}

/** "day 2 · sun 10 may · Rome" */
export function formatGroupHeading({ date, dayNumber, city }: StopGroup<unknown>): string {
  const day = `day ${dayNumber} · ${formatDate(date, 'EEE d MMM').toLowerCase()}`;
  return city ? `${day} · ${city}` : day;
}

export interface StopListItem<ListedStop> {
  stop: ListedStop;
  /** Set on the first stop of each group. */
  heading: string | null;
}

export function getStopListItems<ListedStop extends DatedStop>(
  stops: ListedStop[],
  startDate: CalendarDate,
): StopListItem<ListedStop>[] {
  return groupStopsByDay(stops, startDate).flatMap(group =>
    group.stops.map((stop, index) => ({
      stop,
      heading: index === 0 ? formatGroupHeading(group) : null,
    })),
  );
}
