import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseMap, OFFLINE_CHIP_HEIGHT } from '../../components/map/BaseMap';
import { useMapViewport } from '../../components/map/useMapViewport';
import type { Coordinates } from '../../domain/geo/coordinates';
import { fitCamera } from '../../domain/map/camera';
import type { Size } from '../../domain/map/plane';
import type { MapSource } from '../../platform/mapView';
import { useTheme } from '../../theme';
import { createPinMarker } from '../world/PinMarker';

/** About 600 km across, so that the bundled map has a coast or towns to show. */
const ZOOM = 5;
const PADDING = { top: 56, right: 0, bottom: 0, left: 0 };
/** Keeps the pin below the offline chip. */
const PIN_PADDING = { ...PADDING, top: PADDING.top + OFFLINE_CHIP_HEIGHT };
const NO_COUNTRY_CODES: string[] = [];
const NO_SOURCES: MapSource[] = [];

interface PlaceMapProps {
  place: Coordinates & { name: string };
  size: Size;
}

export function PlaceMap({ place: { lat, lon, name }, size }: PlaceMapProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { width, height } = size;
  const camera = useMemo(
    () =>
      fitCamera([{ lat, lon }], { size: { width, height }, padding: PIN_PADDING, maxZoom: ZOOM }),
    [lat, lon, width, height],
  );
  const { viewport, onRegionChange } = useMapViewport(camera, size);
  const markers = useMemo(() => {
    const pin = { lat, lon, id: 'place', name, note: '' };
    return [{ ...createPinMarker({ anchor: pin, items: [pin] }), label: undefined }];
  }, [lat, lon, name]);
  return (
    <>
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
      {/* Dark water has nearly the color of the screen, so a place at sea would show no map. */}
      {scheme === 'dark' && (
        <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors.accent }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tint: { opacity: 0.1, pointerEvents: 'none' },
});
