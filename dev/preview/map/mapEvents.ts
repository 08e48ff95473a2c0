import type { LngLat, Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { Coordinates } from '../../../mobile/src/domain/geo/coordinates';
import type { Camera } from '../../../mobile/src/domain/map/camera';
import type { MapViewProps } from '../../../mobile/src/platform/mapView';

const LONG_PRESS_DELAY_MS = 500;

function toCoordinates(lngLat: LngLat): Coordinates {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}

function getRegion(map: MapLibreMap): Camera {
  return { center: toCoordinates(map.getCenter()), zoom: map.getZoom() };
}

export function forwardMapEvents(map: MapLibreMap, getProps: () => MapViewProps): void {
  let longPressTimer: number | undefined;

  function startPress(event: MapMouseEvent | MapTouchEvent): void {
    window.clearTimeout(longPressTimer);
    longPressTimer = window.setTimeout(() => {
      getProps().onLongPress?.(toCoordinates(event.lngLat));
    }, LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const) {
    map.on(type, () => window.clearTimeout(longPressTimer));
  }
  map.on('moveend', () => getProps().onRegionChange?.(getRegion(map)));
}

/** Describes what the canvas shows in data attributes, which end-to-end tests can wait for. */
export function exposeRenderedState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  map.on('movestart', () => (dataset.idle = 'false'));
  map.on('dataloading', () => (dataset.idle = 'false'));
  map.on('idle', () => {
    const layerIds = new Set(map.queryRenderedFeatures().map(feature => feature.layer.id));
    const { center, zoom } = getRegion(map);
    dataset.renderedLayers = [...layerIds].join(' ');
    dataset.center = `${center.lat.toFixed(4)},${center.lon.toFixed(4)}`;
    dataset.zoom = zoom.toFixed(2);
    dataset.idle = 'true';
  });
}
