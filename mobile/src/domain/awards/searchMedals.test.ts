import type { MedalSummary } from './medal';
import { createMedalSearch } from './searchMedals';

const MEDALS: MedalSummary[] = [
  { kind: 'landmark', key: 'Goðafoss', name: 'Goðafoss', countryName: 'Iceland' },
  { kind: 'landmark', key: 'Basilica', name: "St. Peter's Basilica", countryName: 'Vatican City' },
  { kind: 'landmark', key: 'Sensō-ji', name: 'Sensō-ji', countryName: 'Japan' },
  { kind: 'city', key: 'IS:Reykjavík', name: 'Reykjavík', countryName: 'Iceland' },
  { kind: 'city', key: 'PL:Łódź', name: 'Łódź', countryName: 'Poland' },
  { kind: 'city', key: 'CA:Montreal', name: 'Montreal', countryName: 'Canada' },
  { kind: 'country', key: 'IS', name: 'Iceland' },
];

function searchNames(query: string) {
  return createMedalSearch(MEDALS)(query).map(medal => medal.name);
}

it.each([
  ['REYKJAVIK', 'Reykjavík'],
  ['godafoss', 'Goðafoss'],
  ['lodz', 'Łódź'],
  ['Montréal', 'Montreal'],
  ['st peter’s', "St. Peter's Basilica"],
  ['basilica  peters', "St. Peter's Basilica"],
  ['sensoji', 'Sensō-ji'],
  ['senso ji', 'Sensō-ji'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('lists a country before its cities and landmarks', () => {
  expect(searchNames('iceland')).toEqual(['Iceland', 'Reykjavík', 'Goðafoss']);
});

it('finds nothing unless every word matches', () => {
  expect(searchNames('reykjavik poland')).toEqual([]);
});
