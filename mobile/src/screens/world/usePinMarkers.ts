import { useMemo } from 'react';

import { groupMarkers } from '../../domain/map/markerGroups';
import { isNearViewport } from '../../domain/map/viewport';
import type { Pin } from '../../domain/records';
import { MAX_CLUSTER_ZOOM } from '../../domain/world/worldCamera';
import { useGetPinsQuery } from '../../store/pinsApi';
import type { MarkerLayer, MarkerLayerOptions } from './markerLayer';
import { createPinMarker, PIN_SIZE } from './PinMarker';

export function usePinMarkers(options: MarkerLayerOptions<Pin>): MarkerLayer {
  const { viewport, isPressable, onZoomIn, onOpen } = options;
  const { zoom } = viewport;
  const query = useGetPinsQuery();
  const groups = useMemo(
    () => groupMarkers(query.data ?? [], { zoom, minDistance: PIN_SIZE }),
    [query.data, zoom],
  );

  function handlePress(pins: Pin[]): void {
    if (pins.length > 1 && Math.round(zoom) < MAX_CLUSTER_ZOOM) {
      onZoomIn(pins);
    } else {
      onOpen(pins);
    }
  }

  const markers = groups
    .filter(group => isNearViewport(viewport, group.anchor))
    .map(group => createPinMarker(group, isPressable ? () => handlePress(group.items) : undefined));
  return { markers, query };
}
