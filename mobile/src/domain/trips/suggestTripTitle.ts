import { sumBy } from 'es-toolkit';

import { getCountryName } from '../places/countries';
import { getLandmarkTitle } from '../places/placeId';
import { MAX_TRIP_TITLE_LENGTH, type Stop } from '../records';

const DEFAULT_TITLE = 'My trip';
/** The share of the photos that one city needs in order to name the trip. */
const MIN_DESTINATION_SHARE = 0.7;
/** Relative to the main country. One with fewer photos is a layover or the airport at home. */
const MIN_COUNTRY_RATIO = 0.15;
const MAX_NAMED_COUNTRY_COUNT = 3;
/** Travellers count a visit to the Vatican as part of Rome. */
const VATICAN_CODE = 'VA';

export interface TitleStop extends Pick<
  Stop,
  'name' | 'placeId' | 'city' | 'isInCity' | 'countryCode' | 'inTransit'
> {
  photos: { length: number };
}

interface NamedShare {
  name: string;
  share: number;
}

/** The share of the photos by name, in the order of first visit. */
function getShares(
  stops: readonly TitleStop[],
  getName: (stop: TitleStop) => string | null,
): NamedShare[] {
  const totalCount = sumBy(stops, stop => stop.photos.length);
  const photoCounts = new Map<string, number>();
  for (const stop of stops) {
    const name = getName(stop);
    if (name) {
      photoCounts.set(name, (photoCounts.get(name) ?? 0) + stop.photos.length);
    }
  }
  return Array.from(photoCounts, ([name, photoCount]) => ({
    name,
    share: photoCount / totalCount,
  }));
}

function getLargestShares(shares: readonly NamedShare[], count: number): NamedShare[] {
  return [...shares].sort((a, b) => b.share - a.share).slice(0, count);
}

/** Outside a city, a landmark such as a national park says more than the nearest town. */
function getDestinationName(stop: TitleStop): string | null {
  return !stop.isInCity && getLandmarkTitle(stop.placeId) ? stop.name : stop.city;
}

function joinNames(shares: readonly NamedShare[]): string {
  const names = shares.map(({ name }) => name);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

function formatCountries(countries: readonly NamedShare[]): string {
  const title = joinNames(countries);
  if (countries.length <= MAX_NAMED_COUNTRY_COUNT && title.length <= MAX_TRIP_TITLE_LENGTH) {
    return title;
  }
  return `${getLargestShares(countries, 1)[0].name} and beyond`;
}

/**
 * A title such as "Kyoto", "Italy" or "Spain and Portugal". A trip within `homeCountryCode` is
 * named after its two main destinations, because nobody calls one by their own country.
 */
export function suggestTripTitle(
  stops: readonly TitleStop[],
  homeCountryCode?: string | null,
): string {
  const landStops = stops.filter(
    stop => !stop.inTransit && stop.countryCode && stop.photos.length > 0,
  );
  const stopsOutsideVatican = landStops.filter(stop => stop.countryCode !== VATICAN_CODE);
  const titleStops = stopsOutsideVatican.length > 0 ? stopsOutsideVatican : landStops;
  if (titleStops.length === 0) {
    return DEFAULT_TITLE;
  }

  const countries = getShares(
    titleStops,
    stop => stop.countryCode && getCountryName(stop.countryCode),
  );
  const [mainCountry] = getLargestShares(countries, 1);
  const mainCountries = countries.filter(
    ({ share }) => share >= mainCountry.share * MIN_COUNTRY_RATIO,
  );
  if (mainCountries.length > 1) {
    return formatCountries(mainCountries);
  }

  const destinations = getLargestShares(getShares(titleStops, getDestinationName), 2);
  if (destinations.length === 0) {
    return mainCountry.name;
  }
  if (destinations[0].share >= MIN_DESTINATION_SHARE) {
    return destinations[0].name.slice(0, MAX_TRIP_TITLE_LENGTH);
  }
  const isDomestic = !!homeCountryCode && mainCountry.name === getCountryName(homeCountryCode);
  return isDomestic ? joinNames(destinations).slice(0, MAX_TRIP_TITLE_LENGTH) : mainCountry.name;
}
