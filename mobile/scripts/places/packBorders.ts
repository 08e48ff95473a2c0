import { borders, featuresContaining, type RegionFeature } from '@rapideditor/country-coder';
import { range } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';

import {
  type Edge,
  getBandIndex,
  type PackedBorders,
  type PolygonSlice,
} from '../../src/domain/places/borderIndex';

/** The British bases of Akrotiri and Dhekelia, which ISO 3166 counts as Cyprus. */
const CYPRUS_BASES_WIKIDATA_ID = 'Q37362';

/** Skips ISO's exceptionally reserved codes, so that the Canary Islands are ES and not IC. */
function findCountryCode(feature: RegionFeature): string | undefined {
  const regions = featuresContaining(feature.properties.id).map(({ properties }) => properties);
  if (regions.some(({ wikidata }) => wikidata === CYPRUS_BASES_WIKIDATA_ID)) {
    return 'CY';
  }
  return regions.find(({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== 'excRes')?.iso1A2;
}

function listEdges(ring: Position[]): Edge[] {
  return ring.slice(1).map(([lon, lat], index) => [ring[index][0], ring[index][1], lon, lat]);
}

function isInBand([, startLat, , endLat]: Edge, bandIndex: number): boolean {
  return (
    getBandIndex(Math.min(startLat, endLat)) <= bandIndex &&
    getBandIndex(Math.max(startLat, endLat)) >= bandIndex
  );
}

/** country-coder indexes the whole world when imported, which would block the phone's UI. */
export function packBorders(): PackedBorders {
  const polygons = borders.features.flatMap(feature => {
    const countryCode = feature.geometry && findCountryCode(feature);
    if (!countryCode) {
      return [];
    }
    return (feature.geometry as MultiPolygon).coordinates.map(rings => ({
      countryCode,
      edges: rings.flatMap(listEdges),
    }));
  });
  return range(getBandIndex(90) + 1).map(bandIndex => {
    const slices = polygons.map((polygon): PolygonSlice => {
      const edges = polygon.edges.filter(edge => isInBand(edge, bandIndex));
      const longitudes = edges.flatMap(([startLon, , endLon]) => [startLon, endLon]);
      return {
        ...polygon,
        edges,
        minLon: Math.min(...longitudes),
        maxLon: Math.max(...longitudes),
      };
    });
    return JSON.stringify(slices.filter(({ edges }) => edges.length > 0));
  });
}
