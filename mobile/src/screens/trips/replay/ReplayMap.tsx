import { type ReactElement, useMemo } from 'react';

import { BaseMap } from '../../../components/map/BaseMap';
import { createPhotoMarker } from '../../../components/map/baseMapMarker';
import { createRouteLayers } from '../../../components/map/routeLayers';
import { useMapViewport } from '../../../components/map/useMapViewport';
import { buildRouteFeatures } from '../../../domain/map/mapFeatures';
import { groupMarkers } from '../../../domain/map/markerGroups';
import { buildPartialLeg } from '../../../domain/map/replayLines';
import {
  getRouteCamera,
  type MapFrame,
  MIN_MARKER_DISTANCE,
} from '../../../domain/map/routeCamera';
import { buildRouteLines, getRouteBounds } from '../../../domain/map/routeLines';
import type { RouteStop } from '../../../domain/trips/tripSummary';
import { useTheme } from '../../../theme';
import { LEG_DURATION_MS, type ReplayPosition } from './useReplay';

/** Earlier stops keep their line and lose their marker. */
const MAX_MARKER_COUNT = 12;

interface ReplayMapProps extends MapFrame, ReplayPosition {
  stops: RouteStop[];
  countryCodes: string[];
  isMotionReduced: boolean;
}

export function ReplayMap(props: ReplayMapProps): ReactElement {
  const { stops, countryCodes, size, padding, stopIndex, legProgress, isMotionReduced } = props;
  const { colors } = useTheme();

  // The camera frames the current leg. Before the start, that is the first one.
  const legEndIndex = Math.max(1, stopIndex);
  const camera = useMemo(() => {
    const legBounds = getRouteBounds(stops.slice(legEndIndex - 1, legEndIndex + 1));
    const durationMs = isMotionReduced ? 0 : LEG_DURATION_MS;
    return { ...getRouteCamera(legBounds, { size, padding }), durationMs };
  }, [stops, legEndIndex, size, padding, isMotionReduced]);
  const { viewport, onRegionChange } = useMapViewport(camera, size);

  const reachedCount = legProgress === 1 ? stopIndex + 1 : stopIndex;
  const reachedStops = useMemo(() => stops.slice(0, reachedCount), [stops, reachedCount]);
  const routeLines = useMemo(() => buildRouteLines(reachedStops), [reachedStops]);
  const routeSource = useMemo(
    () => ({
      id: 'route',
      data: buildRouteFeatures(routeLines),
      layers: createRouteLayers(colors),
    }),
    [routeLines, colors],
  );

  // The growing leg is a source of its own, so that a frame does not resend the whole route.
  const legLayers = useMemo(
    () => createRouteLayers(colors).map(layer => ({ ...layer, id: `leg-${layer.id}` })),
    [colors],
  );
  const legSource = useMemo(() => {
    const lines =
      legProgress < 1 ? [buildPartialLeg(stops[stopIndex - 1], stops[stopIndex], legProgress)] : [];
    return { id: 'leg', data: buildRouteFeatures(lines), layers: legLayers };
  }, [stops, stopIndex, legProgress, legLayers]);

  const lastStop = reachedStops[reachedCount - 1];
  // Of two markers that overlap, the later stop keeps its own.
  const markers = groupMarkers(reachedStops.slice(-MAX_MARKER_COUNT).reverse(), {
    zoom: viewport.zoom,
    minDistance: MIN_MARKER_DISTANCE,
    pinnedItem: lastStop,
  }).map(({ anchor: stop }) =>
    createPhotoMarker({
      id: stop.id,
      coordinates: stop,
      photoUri: stop.previewPhotos.at(0)?.uri ?? null,
      badge: String(stop.number),
      isSelected: stop === lastStop,
      label: stop.name,
      accessibilityLabel: `Stop ${stop.number}, ${stop.name}`,
    }),
  );

  return (
    <BaseMap
      camera={camera}
      viewport={viewport}
      onRegionChange={onRegionChange}
      padding={padding}
      countryCodes={countryCodes}
      sources={[routeSource, legSource]}
      routeLines={routeLines}
      markers={markers}
      isInteractive={false}
    />
  );
}
