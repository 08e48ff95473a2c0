import { formatCount, formatDateRange, formatDistance, formatLocalTime } from './format';

it.each([
  ['2026-05-09', '2026-05-09', '9 May 2026'],
  ['2026-05-09', '2026-05-16', '9–16 May 2026'],
  ['2026-04-28', '2026-05-02', '28 Apr – 2 May 2026'],
  ['2025-12-30', '2026-01-02', '30 Dec 2025 – 2 Jan 2026'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

it.each([
  [2_440, 'km', '2.4 km'],
  [2_410_400, 'km', '2,410 km'],
  [160_934, 'mi', '100 mi'],
] as const)('formats %d meters in %s as %s', (meters, unit, expected) => {
  expect(formatDistance(meters, unit)).toBe(expected);
});

it('formats a time at the given UTC offset', () => {
  expect(formatLocalTime(Date.parse('2026-05-09T22:40:00Z'), 330)).toBe('04:10');
});
