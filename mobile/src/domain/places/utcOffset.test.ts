import { getUtcOffsetMinutes } from './utcOffset';

it.each([
  ['2026-03-29T00:59:00Z', 60],
  ['2026-03-29T01:00:00Z', 120],
])('gives the offset at %s, on a day when the clocks change', (time, offsetMinutes) => {
  expect(getUtcOffsetMinutes('Europe/Rome', Date.parse(time))).toBe(offsetMinutes);
});
