import { getCountryName } from './countries';

it.each([
  ['VA', 'Vatican City'],
  ['KR', 'South Korea'],
  ['NL', 'Netherlands'],
])('names %s %s', (code, name) => {
  expect(getCountryName(code)).toBe(name);
});

it('returns an unknown code unchanged', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});
