import { isEqual } from 'es-toolkit';
import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import type { MapSource } from '../../../mobile/src/platform/mapView';

/** Updates a map that shows `previousSources` to show `sources`. */
export function syncSources(
  map: MapLibreMap,
  sources: MapSource[],
  previousSources: MapSource[],
): void {
  for (const { id, data } of sources) {
    const mapSource = map.getSource<GeoJSONSource>(id);
    if (!mapSource) {
      map.addSource(id, { type: 'geojson', data });
    } else if (data !== previousSources.find(source => source.id === id)?.data) {
      void mapSource.setData(data);
    }
  }

  const layers = listLayers(sources);
  const previousLayers = listLayers(previousSources);
  if (!isEqual(layers, previousLayers)) {
    previousLayers.forEach(layer => map.removeLayer(layer.id));
    layers.forEach(layer => map.addLayer(layer));
  }
}

function listLayers(sources: MapSource[]): AddLayerObject[] {
  return sources.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id })));
}
