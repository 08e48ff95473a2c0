import type { MapLayer, MapStyle } from '../../platform/mapView';
import type { Colors } from '../../theme';

/** The coastline is accurate to about a kilometer, so it fades to plain land over these zooms. */
const FADE_START_ZOOM = 11;
const FADE_END_ZOOM = 12.5;

/** The grid fades in from this zoom, to replace the coastline as a frame of reference. */
export const MIN_GRID_ZOOM = 9;

type ZoomRamp<Value> = ['interpolate', ['linear'], ['zoom'], number, Value, number, Value];

function fadeAtStreetZoom<Value>(start: Value, end: Value): ZoomRamp<Value> {
  return ['interpolate', ['linear'], ['zoom'], FADE_START_ZOOM, start, FADE_END_ZOOM, end];
}

/** Holds no data: the native map serializes its style on every render. */
export function createBaseMapStyle(colors: Colors): MapStyle {
  const paint = { 'background-color': fadeAtStreetZoom(colors.water, colors.land) };
  return { version: 8, sources: {}, layers: [{ id: 'water', type: 'background', paint }] };
}

/** Fills fade by color and stay opaque, because the polygons of adjacent tiles overlap. */
export function createLandLayers(sourceId: string, colors: Colors): MapLayer[] {
  return [
    {
      id: `${sourceId}-water`,
      type: 'fill',
      filter: ['==', ['get', 'kind'], 'water'],
      paint: { 'fill-color': fadeAtStreetZoom(colors.water, colors.land), 'fill-antialias': false },
    },
    {
      id: `${sourceId}-land`,
      type: 'fill',
      filter: ['==', ['get', 'kind'], 'land'],
      paint: { 'fill-color': colors.land, 'fill-antialias': false },
    },
    {
      id: `${sourceId}-visited-land`,
      type: 'fill',
      filter: ['==', ['get', 'kind'], 'visitedLand'],
      paint: {
        'fill-color': fadeAtStreetZoom(colors.visitedLand, colors.land),
        'fill-antialias': false,
      },
    },
    {
      id: `${sourceId}-border`,
      type: 'line',
      filter: ['==', ['get', 'kind'], 'border'],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': fadeAtStreetZoom(colors.coastline, colors.land), 'line-width': 0.8 },
    },
  ];
}

export function createGridLayer(colors: Colors): MapLayer {
  return {
    id: 'grid',
    type: 'line',
    paint: {
      'line-color': colors.coastline,
      'line-width': 0.8,
      'line-opacity': ['interpolate', ['linear'], ['zoom'], MIN_GRID_ZOOM, 0, FADE_END_ZOOM, 0.5],
    },
  };
}
