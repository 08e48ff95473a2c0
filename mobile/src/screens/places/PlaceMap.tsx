import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';

import { IconTile } from '../../components/IconTile';
import { BaseMap } from '../../components/map/BaseMap';
import { useMapViewport } from '../../components/map/useMapViewport';
import type { Coordinates } from '../../domain/geo/coordinates';
import { getCenteredRect, type Size } from '../../domain/map/plane';
import type { MapSource } from '../../platform/mapView';

/** About 80 km across, which shows the coast and the nearest towns. */
const ZOOM = 8;
const MARKER_SIZE = 40;
const MARKER_SHAPE = getCenteredRect({ x: 0, y: 0 }, { width: MARKER_SIZE, height: MARKER_SIZE });
const PADDING = { top: 56, right: 0, bottom: 0, left: 0 };
const NO_COUNTRY_CODES: string[] = [];
const NO_SOURCES: MapSource[] = [];

export function PlaceMap({ lat, lon, size }: Coordinates & { size: Size }): ReactElement {
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: ZOOM }), [lat, lon]);
  const { viewport, onRegionChange } = useMapViewport(camera, size);
  const markers = useMemo(() => {
    const element = <IconTile icon={MapPin} tone="primary" size={MARKER_SIZE} />;
    return [{ id: 'place', coordinates: camera.center, element, shapes: [MARKER_SHAPE] }];
  }, [camera]);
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
