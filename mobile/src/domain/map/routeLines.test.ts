import {
  COLOSSEUM,
  createRouteStops,
  FLORENCE,
  LAKEBA,
  LONDON,
  PANTHEON,
  SUVA,
  TOKYO,
  VENICE,
} from '../../../../dev/testing/testMapPlaces';
import { groupMarkers } from './markerGroups';
import { projectCoordinates, unprojectPoint } from './mercator';
import { buildMarkerRouteLines, buildRouteLines, getRouteBounds } from './routeLines';

describe('buildRouteLines', () => {
  it('returns no line for one stop', () => {
    expect(buildRouteLines([VENICE])).toEqual([]);
  });

  it('joins consecutive short legs into one solid line', () => {
    const stops = [COLOSSEUM, FLORENCE, VENICE];

    expect(buildRouteLines(stops)).toEqual([
      { isDashed: false, points: stops.map(projectCoordinates) },
    ]);
  });

  it.each([
    { lengthKm: 499, lat: 4.49, isDashed: false },
    { lengthKm: 501, lat: 4.51, isDashed: true },
  ])('sets isDashed to $isDashed for a leg of $lengthKm km', ({ lat, isDashed }) => {
    const [line] = buildRouteLines([
      { lat: 0, lon: 0 },
      { lat, lon: 0 },
    ]);

    expect(line.isDashed).toBe(isDashed);
  });

  it('bends a long leg along its great circle', () => {
    const [line] = buildRouteLines([LONDON, TOKYO]);

    const latitudes = line.points.map(point => unprojectPoint(point).lat);
    expect(Math.max(...latitudes)).toBeCloseTo(71, 0);
  });

  it('continues across the antimeridian without a jump', () => {
    const [line] = buildRouteLines([SUVA, LAKEBA]);

    expect(unprojectPoint(line.points[1]).lon).toBeCloseTo(181.2);
  });
});

describe('buildMarkerRouteLines', () => {
  it('starts a leg at the anchor of its merged marker', () => {
    const stops = [COLOSSEUM, PANTHEON, VENICE];
    const groups = groupMarkers(stops, { zoom: 5, minDistance: 60 });

    const [line] = buildMarkerRouteLines(stops, groups);

    expect(line.points).toEqual([COLOSSEUM, VENICE].map(projectCoordinates));
  });

  it('draws a flight and its return as one arc', () => {
    const stops = createRouteStops(LONDON, TOKYO, LONDON);
    const groups = groupMarkers(stops, { zoom: 1, minDistance: 60 });

    expect(buildMarkerRouteLines(stops, groups)).toEqual(buildRouteLines([LONDON, TOKYO]));
  });
});

describe('getRouteBounds', () => {
  it('includes the top of a great circle', () => {
    const { left, top } = getRouteBounds([LONDON, TOKYO]);

    expect(unprojectPoint({ x: left, y: top }).lat).toBeCloseTo(71, 0);
  });
});
