import type { Coordinates } from '../geo/coordinates';
import { createProximityMeasure } from '../geo/proximity';
import { type Checkpoint, mapInBatches } from '../mapInBatches';
import { COUNTRIES } from '../places/countries';
import type { LandmarkIndex } from '../places/landmarkIndex';
import { WELL_KNOWN_CITIES } from '../places/wellKnownCities';
import type { Award, AwardKind } from '../records';
import { getAwardId } from '../trips/recordIds';
import { createCityKey, hasMedal } from './awardKeys';
import { describeMedal, type MedalSummary } from './medal';

const SITE_BATCH_SIZE = 500;

type MedalSite = Pick<Award, 'kind' | 'key'> & Coordinates;

function createSite(kind: AwardKind, key: string, { lat, lon }: Coordinates): MedalSite {
  return { kind, key, lat, lon };
}

function listMedalSites(landmarks: LandmarkIndex): MedalSite[] {
  return [
    ...COUNTRIES.map(country => createSite('country', country.code, country)),
    ...WELL_KNOWN_CITIES.map(city =>
      createSite('city', createCityKey(city.countryCode, city.name), city),
    ),
    ...landmarks.all
      .filter(hasMedal)
      .map(landmark => createSite('landmark', landmark.wikipediaTitle, landmark)),
  ];
}

/** The medals still to be earned, those nearest to any of `visitedAreas` first. */
export async function listLockedMedals(
  earnedAwards: readonly Pick<Award, 'kind' | 'key'>[],
  visitedAreas: readonly Coordinates[],
  landmarks: LandmarkIndex,
  checkpoint: Checkpoint,
): Promise<MedalSummary[]> {
  await checkpoint();
  const earnedIds = new Set(earnedAwards.map(getAwardId));
  const lockedSites = listMedalSites(landmarks).filter(site => !earnedIds.has(getAwardId(site)));
  const getProximity = createProximityMeasure(visitedAreas);
  const entries = await mapInBatches(
    lockedSites,
    site => ({ medal: describeMedal(site, landmarks), proximity: getProximity(site) }),
    { batchSize: SITE_BATCH_SIZE, checkpoint },
  );
  await checkpoint();
  return entries.sort((a, b) => b.proximity - a.proximity).map(({ medal }) => medal);
}
