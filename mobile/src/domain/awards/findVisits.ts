import type { Coordinates } from '../geo/coordinates';
import type { Landmark, LandmarkIndex } from '../places/landmarkIndex';
import type { AwardKind, Stop } from '../records';
import type { Timestamp } from '../time';
import { createCityKey, hasMedal } from './awardKeys';

export interface Visit {
  kind: AwardKind;
  key: string;
  visitedAt: Timestamp;
  utcOffsetMinutes: number;
}

export interface VisitedStop extends Pick<
  Stop,
  | 'lat'
  | 'lon'
  | 'arrivedAt'
  | 'utcOffsetMinutes'
  | 'city'
  | 'isInCity'
  | 'countryCode'
  | 'inTransit'
> {
  /** The visible photos. A stop without any is hidden. */
  photos: readonly Coordinates[];
}

type Medal = Pick<Visit, 'kind' | 'key'>;

function findVisitedLandmarks(stop: VisitedStop, landmarks: LandmarkIndex): Landmark[] {
  const visitedLandmarks = new Set(landmarks.findNear(stop));
  for (const photo of stop.photos) {
    for (const landmark of landmarks.findNear(photo)) {
      visitedLandmarks.add(landmark);
    }
  }
  return Array.from(visitedLandmarks);
}

function listMedals(stop: VisitedStop, landmarks: LandmarkIndex): Medal[] {
  const medals: Medal[] = [];
  if (stop.countryCode) {
    medals.push({ kind: 'country', key: stop.countryCode });
  }
  if (stop.countryCode && stop.city && stop.isInCity) {
    medals.push({ kind: 'city', key: createCityKey(stop.countryCode, stop.city) });
  }
  for (const landmark of findVisitedLandmarks(stop, landmarks).filter(hasMedal)) {
    medals.push({ kind: 'landmark', key: landmark.wikipediaTitle });
  }
  return medals;
}

/** The first visit for each medal that `stops` earn, in time order. */
export function findVisits(stops: readonly VisitedStop[], landmarks: LandmarkIndex): Visit[] {
  const eligibleStops = stops
    .filter(stop => !stop.inTransit && stop.photos.length > 0)
    .sort((a, b) => a.arrivedAt - b.arrivedAt);
  const visitsByMedalId = new Map<string, Visit>();
  for (const stop of eligibleStops) {
    const { arrivedAt: visitedAt, utcOffsetMinutes } = stop;
    for (const { kind, key } of listMedals(stop, landmarks)) {
      const medalId = `${kind}:${key}`;
      if (!visitsByMedalId.has(medalId)) {
        visitsByMedalId.set(medalId, { kind, key, visitedAt, utcOffsetMinutes });
      }
    }
  }
  return Array.from(visitsByMedalId.values());
}
