import {
  COLOSSEUM,
  createRouteStops,
  LONDON,
  PANTHEON,
  VENICE,
} from '../../../../dev/testing/testMapPlaces';
import { groupMarkers } from './markerGroups';
import {
  getGroupCamera,
  getRouteCamera,
  getStopCamera,
  MIN_MARKER_DISTANCE,
  trimMapFrame,
} from './routeCamera';
import { getRouteBounds } from './routeLines';

const frame = {
  size: { width: 390, height: 844 },
  padding: { left: 0, top: 100, right: 0, bottom: 440 },
};
const SYDNEY = { lat: -33.87, lon: 151.21 };

describe('getRouteCamera', () => {
  it('shows the region around a single stop', () => {
    expect(getRouteCamera(getRouteBounds([VENICE]), frame).zoom).toBeCloseTo(8, 0);
  });

  it('shows a city walk at street zoom', () => {
    expect(getRouteCamera(getRouteBounds([COLOSSEUM, PANTHEON]), frame).zoom).toBeGreaterThan(13);
  });
});

describe('getStopCamera', () => {
  it('zooms in until the stop has a marker of its own', () => {
    const stops = [COLOSSEUM, PANTHEON, VENICE];

    const { zoom } = getStopCamera(PANTHEON, stops, frame, 5);

    expect(groupMarkers(stops, { zoom, minDistance: MIN_MARKER_DISTANCE })).toHaveLength(3);
  });

  it('ignores another visit to the same place', () => {
    const stops = createRouteStops(VENICE, VENICE);

    expect(getStopCamera(stops[0], stops, frame, 5)).toEqual(
      getStopCamera(VENICE, [VENICE], frame, 5),
    );
  });
});

describe('getGroupCamera', () => {
  it('zooms in until the group splits', () => {
    const items = [COLOSSEUM, PANTHEON];

    const { zoom } = getGroupCamera({ anchor: COLOSSEUM, items }, frame)!;

    expect(groupMarkers(items, { zoom, minDistance: MIN_MARKER_DISTANCE })).toHaveLength(2);
  });

  it('returns null for stops at the same place', () => {
    const items = createRouteStops(VENICE, VENICE);

    expect(getGroupCamera({ anchor: items[0], items }, frame)).toBeNull();
  });
});

describe('trimMapFrame', () => {
  it('keeps the frame of a regional route', () => {
    expect(trimMapFrame(getRouteBounds([COLOSSEUM, VENICE]), frame)).toEqual(frame);
  });

  it('removes covered height for a route between hemispheres', () => {
    const { size, padding } = trimMapFrame(getRouteBounds([LONDON, SYDNEY]), frame);

    expect(size.height).toBeLessThan(700);
    expect(size.height - padding.bottom).toBe(404);
  });
});
