import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../mobile/src/platform/mapView';

interface BrowserMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

function createMapLibreMarker(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({ element });
}

function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  const { element, accessibilityLabel, onPress } = marker;
  if (onPress) {
    return (
      <button
        type="button"
        className="map-marker"
        aria-label={accessibilityLabel}
        onClick={onPress}>
        {element}
      </button>
    );
  }
  return (
    <div
      role="img"
      className="map-marker"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}>
      {element}
    </div>
  );
}

export function BrowserMarker({ map, marker }: BrowserMarkerProps): ReactElement {
  const [mapLibreMarker] = useState(createMapLibreMarker);
  const { lat, lon } = marker.coordinates;
  const [offsetX, offsetY] = marker.offset ?? [0, 0];

  useLayoutEffect(() => {
    mapLibreMarker.setLngLat([lon, lat]).setOffset([offsetX, offsetY]);
  }, [mapLibreMarker, lat, lon, offsetX, offsetY]);

  useLayoutEffect(() => {
    mapLibreMarker.addTo(map);
    return () => void mapLibreMarker.remove();
  }, [mapLibreMarker, map]);

  return createPortal(<MarkerContent marker={marker} />, mapLibreMarker.getElement());
}
