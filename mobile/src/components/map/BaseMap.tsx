import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { layOutMapLabels } from '../../domain/map/mapLabels';
import { findMapPlaces } from '../../domain/map/mapPlaces';
import { expandRect, getFrame, type Padding, type Rect } from '../../domain/map/plane';
import type { RouteLine } from '../../domain/map/routeLines';
import { getScreenSegments, type Viewport } from '../../domain/map/viewport';
import { useBundledData } from '../../hooks/useBundledData';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { usePlatform } from '../../hooks/usePlatform';
import type { MapViewProps } from '../../platform/mapView';
import { loadMapPlaces } from '../../store/loadMapPlaces';
import { spacing, useTheme } from '../../theme';
import { Chip } from '../Chip';
import type { BaseMapMarker } from './baseMapMarker';
import { createBaseMapStyle } from './baseMapStyle';
import { createLabelMarker } from './labelMarker';
import { useBaseMapSources } from './useBaseMapSources';
import { useStreetStyle } from './useStreetStyle';

interface BaseMapProps extends Omit<MapViewProps, 'mapStyle' | 'attributionInset' | 'onLoadError'> {
  /** Comes from `useMapViewport`, together with `onRegionChange`. */
  viewport: Viewport;
  /** The edges of the map that other views cover. */
  padding: Padding;
  /** The countries to tint. */
  countryCodes: readonly string[];
  /** Only those that pass `isNearViewport`. An earlier one gets the better label position. */
  markers: BaseMapMarker[];
  /** The lines that `sources` draw, for labels to avoid. */
  routeLines?: RouteLine[];
}

/** The height that the offline chip takes below the top padding. */
export const OFFLINE_CHIP_HEIGHT = 38;
const CORNER_CONTROL_SIZE = 56;

/** Screens put round buttons in the bottom corners of an interactive map. */
function getCornerControls({ left, right, bottom }: Rect): Rect[] {
  const top = bottom - CORNER_CONTROL_SIZE;
  return [
    { left, top, right: left + CORNER_CONTROL_SIZE, bottom },
    { left: right - CORNER_CONTROL_SIZE, top, right, bottom },
  ];
}

/** Draws `sources` and `markers` on street tiles if they are reachable, or on the bundled map. */
export function BaseMap(props: BaseMapProps): ReactElement {
  const { viewport, padding, countryCodes, sources, markers, routeLines, ...mapViewProps } = props;
  const { MapView } = usePlatform().views;
  const { colors } = useTheme();
  const { isOnline } = useNetworkStatus();
  const { streetStyleUrl, onLoadError } = useStreetStyle(isOnline);
  const baseMapStyle = useMemo(() => createBaseMapStyle(colors), [colors]);
  const baseMapSources = useBaseMapSources({ viewport, countryCodes, isVisible: !streetStyleUrl });
  const placeData = useBundledData(loadMapPlaces);
  const places = useMemo(
    () => (placeData && !streetStyleUrl ? findMapPlaces(placeData, viewport) : []),
    [placeData, streetStyleUrl, viewport],
  );

  const labelTop = padding.top + (isOnline ? 0 : OFFLINE_CHIP_HEIGHT);
  const frame = expandRect(getFrame(viewport, { ...padding, top: labelTop }), -spacing.xs);
  const segments = useMemo(
    () => getScreenSegments(viewport, routeLines ?? []),
    [viewport, routeLines],
  );
  const controls = props.isInteractive ? getCornerControls(frame) : [];
  const labels = layOutMapLabels({ viewport, frame, controls, markers, segments, places });

  return (
    <View style={{ width: viewport.width, height: viewport.height }}>
      <MapView
        {...mapViewProps}
        mapStyle={streetStyleUrl ?? baseMapStyle}
        sources={[...baseMapSources, ...sources]}
        markers={[...markers, ...labels.map(label => createLabelMarker(label, colors))]}
        attributionInset={padding.bottom}
        onLoadError={onLoadError}
      />
      {!isOnline && (
        <View style={[styles.offlineChip, { top: padding.top + spacing.sm }]}>
          <Chip icon={CloudOff} tone="neutral" label="Map unavailable offline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offlineChip: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
