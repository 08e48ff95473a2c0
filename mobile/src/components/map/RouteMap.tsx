import { orderBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { buildRouteFeatures } from '../../domain/map/mapFeatures';
import { groupStopMarkers, type MarkerGroup } from '../../domain/map/markerGroups';
import {
  countStopsByCity,
  describeStopNumbers,
  formatStopNumbers,
  getGroupName,
} from '../../domain/map/markerText';
import type { Padding, Size } from '../../domain/map/plane';
import { getGroupCamera, MIN_MARKER_DISTANCE } from '../../domain/map/routeCamera';
import { buildMarkerRouteLines } from '../../domain/map/routeLines';
import type { MapStop } from '../../domain/map/mapStop';
import { isNearViewport, showsCamera } from '../../domain/map/viewport';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useTheme } from '../../theme';
import { BaseMap, OFFLINE_CHIP_HEIGHT } from './BaseMap';
import { type BaseMapMarker, createPhotoMarker } from './baseMapMarker';
import { FitRouteButton } from './FitRouteButton';
import { MapContainer } from './MapContainer';
import { createRouteLayers } from './routeLayers';
import { useMapViewport } from './useMapViewport';
import { useRouteCamera } from './useRouteCamera';

interface RouteMapProps {
  /** In route order. Memoize it: the camera fits the route again when it changes. */
  stops: readonly MapStop[];
  countryCodes: readonly string[];
  /** The edges of the map that other views cover. */
  padding: Padding;
  selectedStopId?: string | null;
  onStopPress?: (stopId: string) => void;
  /** Called by the "Show the whole route" button. Without it, a selection hides the button. */
  onClearSelection?: () => void;
  isInteractive?: boolean;
}

function SizedRouteMap(props: RouteMapProps & { size: Size }): ReactElement {
  const { stops, countryCodes, size, padding, onStopPress, isInteractive = true } = props;
  const { colors } = useTheme();
  const { isOnline } = useNetworkStatus();
  const selectedStop = stops.find(stop => stop.id === props.selectedStopId);

  const { camera, frame, moveCamera, routeCamera, holdZoom } = useRouteCamera({
    stops,
    selectedStop,
    size,
    padding: { ...padding, top: padding.top + (isOnline ? 0 : OFFLINE_CHIP_HEIGHT) },
  });
  const { viewport, onRegionChange } = useMapViewport(camera, frame.size);
  const { zoom } = viewport;
  const groups = useMemo(
    () =>
      groupStopMarkers(stops, { zoom, minDistance: MIN_MARKER_DISTANCE, pinnedItem: selectedStop }),
    [stops, zoom, selectedStop],
  );
  const lines = useMemo(() => buildMarkerRouteLines(stops, groups), [stops, groups]);
  const routeSource = useMemo(
    () => ({ id: 'route', data: buildRouteFeatures(lines), layers: createRouteLayers(colors) }),
    [lines, colors],
  );
  const stopCountsByCity = useMemo(() => countStopsByCity(stops), [stops]);

  function handleGroupPress(group: MarkerGroup<MapStop>): void {
    const groupCamera = getGroupCamera(group, frame);
    if (groupCamera) {
      moveCamera(groupCamera);
      return;
    }
    // No zoom splits repeated visits to one place, so each press selects the next visit.
    const nextIndex = group.items.findIndex(stop => stop === selectedStop) + 1;
    const { id } = group.items[nextIndex % group.items.length];
    holdZoom(id, zoom);
    onStopPress?.(id);
  }

  function createGroupMarker(group: MarkerGroup<MapStop>): BaseMapMarker {
    const { anchor, items } = group;
    const isSelected = anchor === selectedStop;
    const numbers = isSelected ? [anchor.number] : items.map(stop => stop.number);
    const name = isSelected ? anchor.name : getGroupName(group, stopCountsByCity);
    return createPhotoMarker({
      id: anchor.id,
      coordinates: anchor,
      photoUri: anchor.photoUri ?? items.find(stop => stop.photoUri)?.photoUri ?? null,
      badge: formatStopNumbers(numbers),
      isSelected,
      label: name,
      accessibilityLabel: `${describeStopNumbers(numbers)}, ${name}`,
      onPress: isInteractive ? () => handleGroupPress(group) : undefined,
    });
  }

  // The order is the priority of the labels.
  const nearbyGroups = orderBy(
    groups.filter(({ anchor }) => isNearViewport(viewport, anchor)),
    [group => group.anchor === selectedStop, group => group.items.length],
    ['desc'],
  );
  const resetCamera = showsCamera(viewport, routeCamera)
    ? undefined
    : () => moveCamera(routeCamera);
  const fitRoute = selectedStop ? props.onClearSelection : resetCamera;

  return (
    <>
      <BaseMap
        camera={camera}
        viewport={viewport}
        onRegionChange={onRegionChange}
        padding={{ ...frame.padding, top: padding.top }}
        countryCodes={countryCodes}
        sources={[routeSource]}
        routeLines={lines}
        markers={nearbyGroups.map(createGroupMarker)}
        isInteractive={isInteractive}
      />
      {isInteractive && fitRoute && <FitRouteButton padding={padding} onPress={fitRoute} />}
    </>
  );
}

/** Fills its parent. */
export function RouteMap(props: RouteMapProps): ReactElement {
  return <MapContainer>{size => <SizedRouteMap {...props} size={size} />}</MapContainer>;
}
