import type { MapLayer } from '../../platform/mapView';
import type { Colors } from '../../theme';

/** The layers that draw the features of `buildRouteFeatures`. */
export function createRouteLayers(colors: Colors): MapLayer[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: 'route-casing',
      type: 'line',
      filter: ['==', ['get', 'kind'], 'solid'],
      layout,
      paint: { 'line-color': colors.surface, 'line-width': 6, 'line-opacity': 0.85 },
    },
    {
      id: 'route-solid',
      type: 'line',
      filter: ['==', ['get', 'kind'], 'solid'],
      layout,
      paint: { 'line-color': colors.accent, 'line-width': 3 },
    },
    {
      id: 'route-dashed',
      type: 'line',
      filter: ['==', ['get', 'kind'], 'dashed'],
      layout,
      paint: { 'line-color': colors.accent, 'line-width': 2.5, 'line-dasharray': [1.5, 2.5] },
    },
  ];
}
