import { readFileSync } from 'node:fs';

import { iso1A2Code } from '@rapideditor/country-coder';
import { geoArea, geoContains } from 'd3-geo';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { planarTriangleArea, presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { projectCoordinates } from '../../src/domain/map/mercator';

type CountryTopology = Topology<{ countries: GeometryCollection<{ name: string }> }>;

export type CountryPolygon = Feature<Polygon, { countryCode: string }>;

const UNKNOWN_COUNTRY_CODE = 'ZZ';

/** Areas that Natural Earth draws apart from the country to which ISO 3166 assigns them. */
const COUNTRY_CODES_BY_NAME: Record<string, string> = {
  Baikonur: 'KZ',
  'Cyprus U.N. Buffer Zone': 'CY',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
  'USNB Guantanamo Bay': 'CU',
};

/** Polygons that Natural Earth draws as part of another country, each by a position inside it. */
const REASSIGNED_POLYGONS: { countryCode: string; position: [number, number] }[] = [
  { countryCode: 'UA', position: [34.1, 44.95] }, // Crimea
  { countryCode: 'GF', position: [-53, 4] },
  { countryCode: 'GP', position: [-61.68, 16.15] },
  { countryCode: 'GP', position: [-61.43, 16.3] },
  { countryCode: 'MQ', position: [-61.02, 14.67] },
  { countryCode: 'RE', position: [55.5, -21.1] },
  { countryCode: 'YT', position: [45.15, -12.8] },
  { countryCode: 'SJ', position: [17, 78.8] },
];

function projectPosition([lon, lat]: Position): [number, number] {
  const { x, y } = projectCoordinates({ lat, lon });
  return [x, y];
}

/** Natural Earth's countries, with each vertex weighted by its area in world coordinates. */
export function readCountryTopology(): CountryTopology {
  const json = readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8');
  return presimplify(JSON.parse(json) as CountryTopology, ([a, b, c]) =>
    planarTriangleArea([projectPosition(a), projectPosition(b), projectPosition(c)]),
  );
}

function findReassignedCode(rings: Position[][]): string | undefined {
  const polygon: Polygon = { type: 'Polygon', coordinates: [rings[0]] };
  // Simplification can invert a tiny ring, which then contains the rest of the sphere.
  if (geoArea(polygon) > 2 * Math.PI) {
    return undefined;
  }
  return REASSIGNED_POLYGONS.find(({ position }) => geoContains(polygon, position))?.countryCode;
}

/** Converts a ring on the sphere to one in the plane, without a jump at the antimeridian. */
function unwrapRing(ring: Position[]): Position[] {
  const [firstLon] = ring[0];
  let lastLon = firstLon;
  const positions = ring.map(([lon, lat]) => {
    lastLon = lon - 360 * Math.round((lon - lastLon) / 360);
    return [lastLon, lat];
  });
  const enclosesSouthPole = lastLon !== firstLon;
  return enclosesSouthPole ? [...positions, [lastLon, -90], [firstLon, -90], ring[0]] : positions;
}

/** Drops the vertices that weigh less than `minArea`. Neighbors keep the same shared border. */
export function getCountryPolygons(topology: CountryTopology, minArea: number): CountryPolygon[] {
  const simplified = simplify(topology, minArea);
  return feature(simplified, simplified.objects.countries).features.flatMap(country => {
    const countryCode = country.id
      ? iso1A2Code(country.id)
      : COUNTRY_CODES_BY_NAME[country.properties.name];
    const geometry = country.geometry as Polygon | MultiPolygon;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons
      .filter(([exteriorRing]) => hasArea(exteriorRing))
      .map(rings => ({
        type: 'Feature',
        properties: {
          countryCode: findReassignedCode(rings) ?? countryCode ?? UNKNOWN_COUNTRY_CODE,
        },
        geometry: { type: 'Polygon', coordinates: rings.filter(hasArea).map(unwrapRing) },
      }));
  });
}

function hasArea(ring: Position[]): boolean {
  return new Set(ring.map(String)).size >= 3;
}
