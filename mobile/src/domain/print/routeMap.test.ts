import { asyncNoop, range } from 'es-toolkit';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import { labelStops } from '../map/labelStops';
import { layOutSketchRoute } from '../map/sketchLayout';
import { layOutRoute } from './routeMap';

const OPTIONS = { width: 400, height: 400, showLabels: true };
const [paris, rome] = createTestSource([]).stops;

describe('layOutRoute', () => {
  it('draws the same route as a sketch of every stop', async () => {
    const parisWalk = range(50).map(index => ({ ...paris, lat: paris.lat - index / 10_000 }));
    const stops = [...parisWalk, rome];

    const route = await layOutRoute(stops, OPTIONS, asyncNoop);

    expect(route).toEqual(layOutSketchRoute({ ...OPTIONS, points: labelStops(stops) }));
  });

  it('labels a city that follows a stop in transit right beside it', async () => {
    const route = await layOutRoute(
      [paris, { ...rome, inTransit: true }, rome],
      OPTIONS,
      asyncNoop,
    );

    expect(route.labels.map(label => label.text)).toEqual(['Paris', 'Rome']);
  });
});
