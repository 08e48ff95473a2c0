import { uniqBy } from 'es-toolkit';

import { pluralize } from '../format';
import { countDays } from '../time';
import type { TripDetail } from '../trips/tripSummary';

export interface TravelTotal {
  value: number;
  label: string;
}

export function getTravelTotals({ trip, stops }: TripDetail): TravelTotal[] {
  const visitedStops = stops.filter(stop => !stop.inTransit);
  const cityStops = visitedStops.filter(stop => stop.isInCity);
  const countryCount = trip.countryCodes.length;
  const cityCount = uniqBy(cityStops, stop => `${stop.countryCode}:${stop.city}`).length;
  const dayCount = countDays(trip);
  const placeCount = uniqBy(visitedStops, stop => stop.placeId ?? stop.id).length;
  return [
    { value: countryCount, label: pluralize(countryCount, 'country', 'countries') },
    { value: cityCount, label: pluralize(cityCount, 'city', 'cities') },
    { value: dayCount, label: pluralize(dayCount, 'day') },
    { value: placeCount, label: pluralize(placeCount, 'place') },
  ];
}
