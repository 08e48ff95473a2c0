import sharp from 'sharp';

import {
  COLOSSEUM,
  FLORENCE,
  LAKEBA,
  LONDON,
  LOS_ANGELES,
  PANTHEON,
  SUVA,
  TOKYO,
  VENICE,
} from '../../../../dev/testing/testMapPlaces';
import type { Coordinates } from '../geo/coordinates';
import { loadBaseMap } from './loadBaseMap';
import { layOutSketchLand, type SketchLand } from './sketchLand';
import { layOutSketchRoute, type SketchOptions, type SketchRoute } from './sketchLayout';
import { projectToScreen } from './viewport';

const SIZE = 300;
const KYIV = { lat: 50.45, lon: 30.52 };
const CRIMEA = { lat: 45.2, lon: 34.1 };

async function createSketch({ countryCodes = ['IT'], ...options }: Partial<SketchOptions>) {
  const points = [COLOSSEUM, FLORENCE, VENICE];
  const route = layOutSketchRoute({ points, width: SIZE, height: SIZE, ...options });
  return { ...route, ...layOutSketchLand(await loadBaseMap(), route.viewport, countryCodes) };
}

/** Rasterizes the sketch's fills, one color channel each, and reads the pixel at `coordinates`. */
async function getSurface(sketch: SketchLand & SketchRoute, coordinates: Coordinates) {
  const { width, height } = sketch.viewport;
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#00f"/>
    <path d="${sketch.landPath}" fill="#f00"/>
    <path d="${sketch.visitedLandPath}" fill="#0f0"/>
  </svg>`;
  const { x, y } = projectToScreen(sketch.viewport, coordinates);
  const pixel = await sharp(Buffer.from(svg))
    .extract({ left: Math.floor(x), top: Math.floor(y), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return ['land', 'visitedLand', 'water'][pixel.indexOf(255)];
}

describe('a sketch', () => {
  it.each([
    ['Florence', 'visitedLand', FLORENCE],
    ['Corsica', 'land', { lat: 42.2, lon: 9.1 }],
    ['the Adriatic Sea', 'water', { lat: 44.3, lon: 13.3 }],
  ])('draws %s as %s', async (_name, expected, coordinates) => {
    expect(await getSurface(await createSketch({}), coordinates)).toBe(expected);
  });

  it('tints Crimea as part of Ukraine', async () => {
    const sketch = await createSketch({ points: [KYIV, CRIMEA], countryCodes: ['UA'] });

    expect(await getSurface(sketch, CRIMEA)).toBe('visitedLand');
  });

  it('draws land beyond the antimeridian', async () => {
    const chukotka = { lat: 67, lon: -177 };

    const sketch = await createSketch({ points: [{ lat: 67, lon: 170 }, chukotka] });

    expect(await getSurface(sketch, chukotka)).toBe('land');
  });

  it('crosses the antimeridian eastward in one segment', async () => {
    const { solidRoutePath } = await createSketch({ points: [SUVA, LAKEBA] });

    expect(solidRoutePath).toMatch(/^M54\.0 [\d.]+L246\.0 [\d.]+$/);
  });

  it('continues a route around the world at the opposite edge', async () => {
    const points = [LONDON, TOKYO, LOS_ANGELES, { ...LONDON }];

    const { dashedRoutePath } = await createSketch({ points });

    const exitY = /L300\.0 ([\d.]+)/.exec(dashedRoutePath)?.[1];
    expect(dashedRoutePath).toContain(`M0.0 ${exitY}`);
  });

  it('clips every path to the frame', async () => {
    const { landPath, visitedLandPath, borderPath } = await createSketch({});

    const values = `${landPath}${visitedLandPath}${borderPath}`.match(/[-\d.]+/g)!.map(Number);
    expect([Math.min(...values), Math.max(...values)]).toEqual([0, SIZE]);
  });

  it('shows a single stop with the coast of its region', async () => {
    const sketch = await createSketch({ points: [COLOSSEUM] });

    expect(await getSurface(sketch, { lat: 40.5, lon: 12 })).toBe('water');
  });

  it('draws a walk in Venice on land, where the coarse coastline has water', async () => {
    const sketch = await createSketch({ points: [VENICE, { lat: 45.434, lon: 12.339 }] });

    expect(await getSurface(sketch, VENICE)).toBe('visitedLand');
  });

  it('draws a grid and no tile edges in the middle of a country', async () => {
    const kansas = [
      { lat: 38, lon: -102 },
      { lat: 41.5, lon: -98 },
    ];

    expect(await createSketch({ points: kansas })).toMatchObject({
      borderPath: '',
      gridPath: expect.stringMatching(/^M/),
    });
  });

  it('draws one dot for points that overlap', async () => {
    expect((await createSketch({ points: [COLOSSEUM, PANTHEON, VENICE] })).dots).toHaveLength(2);
  });

  it('writes each label once', async () => {
    const points = [
      { ...COLOSSEUM, label: 'Italy' },
      { ...FLORENCE, label: 'Italy' },
      { ...VENICE, label: 'Venice' },
    ];

    const { labels } = await createSketch({ points, showLabels: true });

    expect(labels.map(label => label.text)).toEqual(['Italy', 'Venice']);
  });

  it('draws the world when there are no points', async () => {
    expect(await getSurface(await createSketch({ points: [] }), { lat: -25, lon: 134 })).toBe(
      'land',
    );
  });

  it('rejects an empty frame', async () => {
    await expect(createSketch({ width: 0 })).rejects.toThrow(
      'width and height must be positive, got 0 and 300',
    );
  });
});
