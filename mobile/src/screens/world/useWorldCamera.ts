import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Camera } from '../../domain/map/camera';
import type { MapFrame } from '../../domain/map/routeCamera';
import { getOverviewCamera } from '../../domain/world/worldCamera';
import type { WorldTrip } from '../../domain/world/worldOverview';
import type { MapCamera } from '../../platform/mapView';

const MOVE_DURATION_MS = 700;

interface WorldCamera {
  camera: MapCamera;
  overviewCamera: Camera;
  moveCamera: (camera: Camera) => void;
}

/** Starts at the overview. Only a new size, or an added or deleted trip, returns there by itself. */
export function useWorldCamera(trips: readonly WorldTrip[], frame: MapFrame): WorldCamera {
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const tripBounds = trips.flatMap(trip => trip.bounds ?? []);
  const overviewCamera = getOverviewCamera(tripBounds, frame);
  const [camera, setCamera] = useState<MapCamera>(overviewCamera);

  const resetKey = [tripBounds.length, frame.size.width, frame.size.height].join();
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setCamera(overviewCamera);
  }

  return { camera, overviewCamera, moveCamera: target => setCamera({ ...target, durationMs }) };
}
