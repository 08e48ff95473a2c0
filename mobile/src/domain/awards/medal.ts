import { getCountryName } from '../places/countries';
import type { LandmarkIndex, LandmarkKind } from '../places/landmarkIndex';
import type { Award, AwardKind } from '../records';
import type { CalendarDate } from '../time';
import { getAwardName, parseCityKey } from './awardKeys';

export const AWARD_KINDS: readonly AwardKind[] = ['country', 'city', 'landmark'];

/** What decides the look of a medal. */
export interface MedalDesign extends Pick<Award, 'kind' | 'key'> {
  landmarkKind?: LandmarkKind;
}

export interface MedalSummary extends MedalDesign {
  name: string;
  /** The country of a city or a landmark. */
  countryName?: string;
  /** A medal without one is locked. `date` is in the time zone of the place. */
  firstVisit?: { tripId: string; date: CalendarDate };
}

export function describeMedal(
  award: Pick<Award, 'kind' | 'key'>,
  landmarks: LandmarkIndex,
): MedalSummary {
  const { kind, key } = award;
  const landmark = kind === 'landmark' ? landmarks.findByTitle(key) : undefined;
  const countryCode = kind === 'city' ? parseCityKey(key).countryCode : landmark?.countryCode;
  return {
    kind,
    key,
    name: getAwardName(award, landmarks),
    countryName: countryCode && getCountryName(countryCode),
    landmarkKind: landmark?.kind,
  };
}
