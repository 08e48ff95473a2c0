import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Camera } from '../../domain/map/camera';
import {
  getRouteCamera,
  getStopCamera,
  type MapFrame,
  trimMapFrame,
} from '../../domain/map/routeCamera';
import { getRouteBounds } from '../../domain/map/routeLines';
import type { MapStop } from '../../domain/map/mapStop';
import type { MapCamera } from '../../platform/mapView';

interface RouteCameraOptions extends MapFrame {
  stops: readonly MapStop[];
  selectedStop: MapStop | undefined;
}

interface RouteCamera {
  camera: MapCamera;
  /** The size and padding that the map must have for `camera`. */
  frame: MapFrame;
  /** Overrides `camera` until the route, the selection or the frame changes. */
  moveCamera: (camera: Camera) => void;
  /** Shows the whole route. */
  routeCamera: Camera;
  /** Keeps the camera from zooming out below `zoom` when `stopId` gets selected. */
  holdZoom: (stopId: string, zoom: number) => void;
}

const MOVE_DURATION_MS = 900;

/** Shows the selected stop, or the whole route if there is none. */
export function useRouteCamera(options: RouteCameraOptions): RouteCamera {
  const { stops, selectedStop } = options;
  const { width, height } = options.size;
  const { left, top, right, bottom } = options.padding;
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  const bounds = useMemo(() => getRouteBounds(stops), [stops]);
  const frame = useMemo(
    () => trimMapFrame(bounds, { size: { width, height }, padding: { left, top, right, bottom } }),
    [bounds, width, height, left, top, right, bottom],
  );
  const routeCamera = useMemo(() => getRouteCamera(bounds, frame), [bounds, frame]);

  const [heldZoom, setHeldZoom] = useState<{ stopId: string; zoom: number }>();
  const minZoom =
    heldZoom && heldZoom.stopId === selectedStop?.id ? heldZoom.zoom : routeCamera.zoom;
  const defaultCamera = useMemo(() => {
    const camera = selectedStop ? getStopCamera(selectedStop, stops, frame, minZoom) : routeCamera;
    return { ...camera, durationMs };
  }, [selectedStop, stops, frame, minZoom, routeCamera, durationMs]);

  const [override, setOverride] = useState<{ camera: MapCamera; defaultCamera: MapCamera }>();
  return {
    camera: override?.defaultCamera === defaultCamera ? override.camera : defaultCamera,
    frame,
    moveCamera: camera => setOverride({ camera: { ...camera, durationMs }, defaultCamera }),
    routeCamera,
    holdZoom: (stopId, zoom) => setHeldZoom({ stopId, zoom }),
  };
}
