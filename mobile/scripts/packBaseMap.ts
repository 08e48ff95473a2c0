import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { GeoJSONVT, type GeoJSONVTFeatureNonPoint } from '@maplibre/geojson-vt';

import {
  type DetailLevel,
  type PackedPolygon,
  type PackedRing,
  TILE_BUFFER,
  TILE_EXTENT,
} from '../src/domain/map/baseMapFormat';
import { getWorldSize } from '../src/domain/map/mercator';
import { getBoundingRect } from '../src/domain/map/plane';
import { getCountryPolygons, readCountryTopology } from './baseMap/countryPolygons';
import { listMajorTowns } from './baseMap/listMajorTowns';
import { readTowns } from './places/readTowns';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated');

const LEVELS = [
  { maxZoom: -1.25, tileZoom: 0 },
  { maxZoom: 1, tileZoom: 2 },
  { maxZoom: 3, tileZoom: 4 },
  { maxZoom: 5, tileZoom: 5 },
  { maxZoom: 8, tileZoom: 6 },
];

/** A vertex is kept when it changes its polygon by this many square points at `maxZoom`. */
const MIN_VERTEX_AREA = 2.5;

function packRing(ring: [number, number][]): PackedRing {
  return ring.flatMap(([x, y], index) => {
    const [previousX, previousY] = ring[index - 1] ?? [0, 0];
    return [x - previousX, y - previousY];
  });
}

function packPolygon({ tags, geometry }: GeoJSONVTFeatureNonPoint): PackedPolygon {
  const { left, top, right, bottom } = getBoundingRect(geometry[0].map(([x, y]) => ({ x, y })));
  return [tags?.countryCode as string, [left, top, right, bottom], geometry.map(packRing)];
}

const topology = readCountryTopology();

function packLevel({ maxZoom, tileZoom }: (typeof LEVELS)[number]): DetailLevel {
  const features = getCountryPolygons(topology, MIN_VERTEX_AREA / getWorldSize(maxZoom) ** 2);
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: tileZoom, tolerance: 0, extent: TILE_EXTENT, buffer: TILE_BUFFER },
  );
  const columnCount = 2 ** tileZoom;
  const tiles = Array.from({ length: columnCount ** 2 }, (_, index) => {
    const tile = tileIndex.getTile(tileZoom, index % columnCount, Math.floor(index / columnCount));
    const polygons = (tile?.features ?? []) as GeoJSONVTFeatureNonPoint[];
    return JSON.stringify(polygons.map(packPolygon));
  });
  return { maxZoom, columnCount, tiles };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'baseMap.json'), JSON.stringify(LEVELS.map(packLevel)));
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'majorTowns.json'),
  JSON.stringify(listMajorTowns(readTowns())),
);
