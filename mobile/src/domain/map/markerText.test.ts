import { COLOSSEUM, createRouteStops, PANTHEON } from '../../../../dev/testing/testMapPlaces';
import {
  countStopsByCity,
  describeStopNumbers,
  formatStopNumbers,
  getGroupName,
} from './markerText';

describe('formatStopNumbers', () => {
  it.each([
    [[4], '4'],
    [[1, 2, 3], '1–3'],
    [[1, 2, 3, 19], '1–3, 19'],
    [[1, 2, 3, 19, 27], '1–3+'],
    [[4001, 4002], '4001+'],
  ])('formats %j as %s', (numbers, expected) => {
    expect(formatStopNumbers(numbers)).toBe(expected);
  });
});

describe('describeStopNumbers', () => {
  it.each([
    [[4], 'Stop 4'],
    [[1, 2, 3, 9], 'Stops 1 to 3, 9'],
    [[2, 4, 6, 8], '4 stops from stop 2'],
  ])('describes %j as %s', (numbers, expected) => {
    expect(describeStopNumbers(numbers)).toBe(expected);
  });
});

describe('getGroupName', () => {
  const stops = createRouteStops(COLOSSEUM, PANTHEON, COLOSSEUM, PANTHEON);

  it('names a single stop by itself', () => {
    const items = stops.slice(0, 1);

    expect(getGroupName({ anchor: stops[0], items }, countStopsByCity(items))).toBe('Colosseum');
  });

  it('names a group by the city whose stops it mostly holds', () => {
    const group = { anchor: stops[0], items: stops.slice(0, 3) };

    expect(getGroupName(group, countStopsByCity(stops))).toBe('Rome');
  });

  it('names a smaller part of a city by its anchor', () => {
    const group = { anchor: stops[0], items: stops.slice(0, 2) };

    expect(getGroupName(group, countStopsByCity(stops))).toBe('Colosseum');
  });

  it('does not name stops outside a city by their nearest town', () => {
    const items = stops.map(stop => ({ ...stop, isInCity: false }));

    expect(getGroupName({ anchor: items[0], items }, countStopsByCity(items))).toBe('Colosseum');
  });
});
