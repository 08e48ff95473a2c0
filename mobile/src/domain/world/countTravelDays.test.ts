import fc from 'fast-check';
import { range } from 'es-toolkit';

import { addCalendarDays } from '../time';
import { countTravelDays } from './countTravelDays';

it('counts a day that two trips share once', () => {
  const trips = [
    { startDate: '2026-05-14', endDate: '2026-05-16' },
    { startDate: '2026-05-10', endDate: '2026-05-14' },
  ];

  expect(countTravelDays(trips)).toBe(7);
});

it('equals the number of distinct dates of any trips', () => {
  const spanArbitrary = fc.record({
    offset: fc.nat(60),
    dayCount: fc.integer({ min: 1, max: 20 }),
  });

  fc.assert(
    fc.property(fc.array(spanArbitrary), spans => {
      const datesByTrip = spans.map(({ offset, dayCount }) =>
        range(offset, offset + dayCount).map(day => addCalendarDays('2026-02-01', day)),
      );
      const trips = datesByTrip.map(dates => ({ startDate: dates[0], endDate: dates.at(-1)! }));

      expect(countTravelDays(trips)).toBe(new Set(datesByTrip.flat()).size);
    }),
    { seed: 1 },
  );
});
