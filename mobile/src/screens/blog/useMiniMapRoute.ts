import { useMemo } from 'react';

import { splitAtFlights } from '../../domain/blog/splitAtFlights';
import type { RouteStop } from '../../domain/trips/tripSummary';

interface MiniMapRoute {
  points: RouteStop[];
  activeIndex: number | undefined;
}

/** The stops between the flights around `stopId`, or the whole route when it is alone there. */
export function useMiniMapRoute(stops: RouteStop[], stopId: string): MiniMapRoute {
  const segments = useMemo(() => splitAtFlights(stops), [stops]);
  const isActive = (stop: RouteStop): boolean => stop.id === stopId;
  const points = segments.find(segment => segment.length > 1 && segment.some(isActive)) ?? stops;
  const activeIndex = points.findIndex(isActive);
  return { points, activeIndex: activeIndex === -1 ? undefined : activeIndex };
}
