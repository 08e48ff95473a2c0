import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import { getDistanceMeters } from '../../mobile/src/domain/geo/distance';
import { WELL_KNOWN_CITIES } from '../../mobile/src/domain/places/wellKnownCities';
import { addCalendarDays, type DateRange } from '../../mobile/src/domain/time';
import { listCitiesAround } from './cities';
import { createAsset } from './createAsset';
import { createRandom, type Random } from './random';

const START_DATE = '2016-01-01';
const MIN_TRIP_DISTANCE_KM = 200;

export interface LibraryOptions {
  seed: number;
  yearCount: number;
  /** The share of days at home that have photos. */
  homePhotoDayRate: number;
  maxHomePhotosPerDay: number;
  /** The share of a trip's days that have photos, besides its first and last. */
  tripPhotoDayRate: number;
  maxTripPhotosPerDay: number;
  /** The share of trips that stay in one city for 5 to 12 weeks. */
  longStayRate: number;
  moveCount: number;
  /** 0 for no commute. */
  commuteDistanceKm: number;
  /** The share of days on which up to 4 photos arrive from someone elsewhere. */
  receivedPhotoDayRate: number;
}

export interface SyntheticLibrary {
  /** Oldest first. */
  assets: LibraryAsset[];
  trips: DateRange[];
}

const DEFAULT_OPTIONS: LibraryOptions = {
  seed: 1,
  yearCount: 6,
  homePhotoDayRate: 0.35,
  maxHomePhotosPerDay: 5,
  tripPhotoDayRate: 0.9,
  maxTripPhotosPerDay: 30,
  longStayRate: 0,
  moveCount: 0,
  commuteDistanceKm: 0,
  receivedPhotoDayRate: 0,
};

class LibraryGenerator {
  private readonly options: LibraryOptions;
  private readonly random: Random;
  private readonly library: SyntheticLibrary = { assets: [], trips: [] };
  private day = 0;

  constructor(options: LibraryOptions) {
    this.options = options;
    this.random = createRandom(options.seed);
  }

  generateLibrary(): SyntheticLibrary {
    const { yearCount, moveCount } = this.options;
    let home: Coordinates = this.random.drawItem(WELL_KNOWN_CITIES);
    let familyHome = this.drawDestination(home);
    for (const homeIndex of range(moveCount + 1)) {
      this.addResidence(home, familyHome, (yearCount * 365 * (homeIndex + 1)) / (moveCount + 1));
      familyHome = home;
      home = this.drawDestination(home);
    }
    this.addReceivedPhotos();
    this.library.assets.sort((a, b) => a.takenAt - b.takenAt);
    return this.library;
  }

  /** A quarter of the trips go to `familyHome`, which is the former home after a move. */
  private addResidence(home: Coordinates, familyHome: Coordinates, endDay: number): void {
    const commuteMeters = this.options.commuteDistanceKm * 1000;
    const workplace = this.random.drawPoint(home, commuteMeters, commuteMeters);
    this.addDaysAtHome(home, workplace);
    while (this.day < endDay) {
      this.addTrip(home, this.random.drawBoolean(0.25) ? familyHome : this.drawDestination(home));
      this.addDaysAtHome(home, workplace);
    }
  }

  private addDaysAtHome(home: Coordinates, workplace: Coordinates): void {
    const { homePhotoDayRate, maxHomePhotosPerDay } = this.options;
    const endDay = this.day + this.random.drawInteger(12, 100);
    for (; this.day < endDay; this.day++) {
      if (this.random.drawBoolean(homePhotoDayRate)) {
        const outing = this.random.drawPoint(home, 0, 70_000);
        const center = this.random.drawItem([home, home, home, workplace, workplace, outing]);
        this.addPhotos(this.day, center, this.random.drawInteger(1, maxHomePhotosPerDay));
      }
    }
  }

  private addTrip(home: Coordinates, firstCity: Coordinates): void {
    const { longStayRate, tripPhotoDayRate, maxTripPhotosPerDay } = this.options;
    const isLongStay = this.random.drawBoolean(longStayRate);
    const firstDay = this.day;
    const lastDay =
      firstDay + (isLongStay ? this.random.drawInteger(35, 84) : this.random.drawInteger(1, 16));
    let city = firstCity;
    for (; this.day <= lastDay; this.day++) {
      if (
        this.day === firstDay ||
        this.day === lastDay ||
        this.random.drawBoolean(tripPhotoDayRate)
      ) {
        // Every trip gets three photos or more, because fewer look the same as received ones.
        const minPhotoCount = this.day === firstDay ? 2 : 1;
        this.addPhotos(this.day, city, this.random.drawInteger(minPhotoCount, maxTripPhotosPerDay));
      }
      if (!isLongStay && this.random.drawBoolean(0.2)) {
        const nextCity = this.random.drawItem(listCitiesAround(city, 0, 700));
        city = getDistanceMeters(home, nextCity) >= MIN_TRIP_DISTANCE_KM * 1000 ? nextCity : city;
      }
    }
    this.library.trips.push({
      startDate: addCalendarDays(START_DATE, firstDay),
      endDate: addCalendarDays(START_DATE, lastDay),
    });
  }

  private addReceivedPhotos(): void {
    for (const day of range(this.day)) {
      if (this.random.drawBoolean(this.options.receivedPhotoDayRate)) {
        this.addPhotos(day, this.random.drawItem(WELL_KNOWN_CITIES), this.random.drawInteger(1, 4));
      }
    }
  }

  /** Between 08:00 and 19:00 solar time, which is the same date in the local time zone. */
  private addPhotos(day: number, center: Coordinates, photoCount: number): void {
    const midnight =
      Date.parse(START_DATE) + Math.round((day - center.lon / 360) * millisecondsInDay);
    const minutes = range(photoCount)
      .map(() => this.random.drawInteger(8 * 60, 19 * 60))
      .sort((a, b) => a - b);
    let stop = this.random.drawPoint(center, 0, 8000);
    for (const minute of minutes) {
      stop = this.random.drawBoolean(0.15) ? this.random.drawPoint(center, 0, 8000) : stop;
      this.library.assets.push(
        createAsset(midnight + minute * millisecondsInMinute, this.random.drawPoint(stop, 0, 150)),
      );
    }
  }

  private drawDestination(home: Coordinates): Coordinates {
    const regionalCities = listCitiesAround(home, MIN_TRIP_DISTANCE_KM, 1500);
    const isRegional = regionalCities.length > 0 && this.random.drawBoolean(0.6);
    return this.random.drawItem(
      isRegional ? regionalCities : listCitiesAround(home, MIN_TRIP_DISTANCE_KM),
    );
  }
}

/** Years of one person's photos, with the dates of the trips that they took. */
export function generateLibrary(options: Partial<LibraryOptions> = {}): SyntheticLibrary {
  return new LibraryGenerator({ ...DEFAULT_OPTIONS, ...options }).generateLibrary();
}
