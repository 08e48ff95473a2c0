import { type ReactElement, useMemo } from 'react';

import { BaseMap } from '../../components/map/BaseMap';
import { useMapViewport } from '../../components/map/useMapViewport';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Size } from '../../domain/map/plane';
import type { MapSource } from '../../platform/mapView';
import { createPinMarker } from '../world/PinMarker';

/** About 300 km across, so that the bundled map has a coast or towns to show. */
const ZOOM = 6;
const PADDING = { top: 56, right: 0, bottom: 0, left: 0 };
const NO_COUNTRY_CODES: string[] = [];
const NO_SOURCES: MapSource[] = [];

interface PlaceMapProps {
  place: Coordinates & { name: string };
  size: Size;
}

export function PlaceMap({ place: { lat, lon, name }, size }: PlaceMapProps): ReactElement {
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: ZOOM }), [lat, lon]);
  const { viewport, onRegionChange } = useMapViewport(camera, size);
  const markers = useMemo(() => {
    const pin = { ...camera.center, id: 'place', name, note: '' };
    return [{ ...createPinMarker({ anchor: pin, items: [pin] }), label: undefined }];
  }, [camera, name]);
  return (
    <BaseMap
      camera={camera}
      viewport={viewport}
      padding={PADDING}
      countryCodes={NO_COUNTRY_CODES}
      sources={NO_SOURCES}
      markers={markers}
      isInteractive={false}
      onRegionChange={onRegionChange}
    />
  );
}
