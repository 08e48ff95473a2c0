import { createTestSource } from '../../../../dev/testing/printFixtures';
import type { RouteStop } from '../trips/tripSummary';
import { getTravelTotals } from './travelTotals';

const { trip, stops } = createTestSource([]);
const [paris, rome] = stops;

function formatTotals(routeStops: RouteStop[]) {
  return getTravelTotals({ trip, stops: routeStops }).map(total => `${total.value} ${total.label}`);
}

describe('getTravelTotals', () => {
  it('counts countries, cities, days and places', () => {
    expect(formatTotals([paris, rome])).toEqual(['2 countries', '2 cities', '5 days', '2 places']);
  });

  it('counts a landmark that was visited twice as one place', () => {
    const visits = ['first', 'second'].map(id => ({ ...paris, id, placeId: 'Eiffel Tower' }));

    expect(formatTotals(visits)).toContain('1 place');
  });

  it('does not count the nearest town of a stop outside cities', () => {
    expect(formatTotals([paris, { ...rome, isInCity: false }])).toContain('1 city');
  });

  it('does not count a stop in transit', () => {
    expect(formatTotals([paris, { ...rome, inTransit: true }])).toContain('1 place');
  });
});
