import { upperFirst } from 'es-toolkit';

import type { DirectoryDetails, PlaceResponse } from '../../api/schema';
import { formatCount } from '../format';
import { createPhoneUrl, getWebsiteHost } from './links';
import { formatOpeningHours } from './openingHours';

export type FactLabel =
  'Address' | 'Hours' | 'Rating' | 'Website' | 'Phone' | 'Admission' | 'Wheelchair' | 'Cuisine';

export interface PlaceFact {
  label: FactLabel;
  value: string;
  url?: string | null;
}

type OptionalFact = Omit<PlaceFact, 'value'> & { value: string | null };

const ADMISSION_TEXTS = new Map([
  ['yes', 'Paid'],
  ['no', 'Free'],
]);
const WHEELCHAIR_TEXTS = new Map([
  ['yes', 'Accessible'],
  ['limited', 'Partly accessible'],
  ['no', 'Not accessible'],
]);

function dropMissingFacts(facts: OptionalFact[]): PlaceFact[] {
  return facts.filter((fact): fact is PlaceFact => Boolean(fact.value));
}

function formatRating({ rating, ratingCount }: PlaceResponse): string | null {
  if (rating === null) {
    return null;
  }
  const score = `${rating.toFixed(1)} of 5`;
  return ratingCount ? `${score} · ${formatCount(ratingCount, 'review')}` : score;
}

export function listPlaceFacts(details: PlaceResponse): PlaceFact[] {
  const { address, openingHours, website } = details;
  return dropMissingFacts([
    { label: 'Address', value: address },
    { label: 'Hours', value: openingHours && formatOpeningHours(openingHours).join('\n') },
    { label: 'Rating', value: formatRating(details) },
    { label: 'Website', value: website && getWebsiteHost(website), url: website },
  ]);
}

export function listDirectoryFacts(directory: DirectoryDetails): PlaceFact[] {
  const { phone, admissionFee: fee, wheelchairAccess: access, cuisine } = directory;
  return dropMissingFacts([
    { label: 'Phone', value: phone, url: phone && createPhoneUrl(phone) },
    { label: 'Admission', value: fee && (ADMISSION_TEXTS.get(fee) ?? fee) },
    { label: 'Wheelchair', value: access && (WHEELCHAIR_TEXTS.get(access) ?? upperFirst(access)) },
    { label: 'Cuisine', value: cuisine && upperFirst(cuisine) },
  ]);
}
