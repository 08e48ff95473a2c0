import { formatBadgeCount, getClusterName, type StopCluster } from './stopCluster';
import type { WorldTrip } from './worldOverview';

const TRIP: WorldTrip = {
  id: 'italy',
  title: 'Spring in Italy',
  startDate: '2026-05-09',
  photoCount: 30,
  stopCount: 10,
  coverUri: null,
  bounds: null,
};

function createCluster({ stopCount = 2, spanDegrees = 0 }): StopCluster {
  return {
    lat: 42,
    lon: 12,
    south: 42,
    west: 12,
    north: 42 + spanDegrees,
    east: 12 + spanDegrees,
    stopId: 'colosseum',
    stop: { name: 'Colosseum', city: 'Rome', isInCity: true },
    stopCount,
    photoCount: 6,
    tripIds: [TRIP.id],
    photoUri: null,
  };
}

it.each([
  ['a whole trip', { stopCount: 10, spanDegrees: 3 }, 'Spring in Italy'],
  ['visits to one place', { spanDegrees: 0.0005 }, 'Colosseum'],
  ['stops in one city', { spanDegrees: 0.05 }, 'Rome'],
  ['stops in a region', { spanDegrees: 1 }, 'Around Rome'],
])('names the cluster of %s', (_description, options, expectedName) => {
  expect(getClusterName(createCluster(options), [TRIP])).toBe(expectedName);
});

it('counts the trips of a wide cluster', () => {
  const trips = [TRIP, { ...TRIP, id: 'france' }];

  expect(getClusterName(createCluster({ spanDegrees: 5 }), trips)).toBe('2 trips');
});

it.each([
  [9999, '9,999'],
  [10_999, '10k'],
])('formats %d photos for a badge as %s', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});
