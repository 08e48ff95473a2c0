import { COLOSSEUM, FLORENCE, LAKEBA } from '../../../../dev/testing/testMapPlaces';
import type { Camera } from './camera';
import { loadMapPlaces } from '../../store/loadMapPlaces';
import { findMapPlaces } from './mapPlaces';
import { createViewport } from './viewport';

async function findNames(camera: Camera) {
  const viewport = createViewport(camera, { width: 390, height: 400 });
  return findMapPlaces(await loadMapPlaces(), viewport).map(place => place.name);
}

describe('findMapPlaces', () => {
  it('finds nothing at world zoom', async () => {
    expect(await findNames({ center: FLORENCE, zoom: 1 })).toEqual([]);
  });

  it('ranks the largest cities first at country zoom', async () => {
    expect((await findNames({ center: FLORENCE, zoom: 5 })).slice(0, 2)).toEqual(['Rome', 'Milan']);
  });

  it('finds landmarks at street zoom', async () => {
    expect(await findNames({ center: COLOSSEUM, zoom: 13 })).toContain('Colosseum');
  });

  it('finds towns across the antimeridian', async () => {
    expect(await findNames({ center: LAKEBA, zoom: 4 })).toContain('Suva');
  });
});
