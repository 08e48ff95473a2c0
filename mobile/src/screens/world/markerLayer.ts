import type { BaseMapMarker } from '../../components/map/baseMapMarker';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Viewport } from '../../domain/map/viewport';

export interface MarkerLayerOptions<Item> {
  viewport: Viewport;
  isPressable: boolean;
  onZoomIn: (points: readonly Coordinates[]) => void;
  /** Gets several items when no zoom separates them. */
  onOpen: (items: Item[]) => void;
}

export interface MarkerLayer {
  markers: BaseMapMarker[];
  query: { isError: boolean; refetch: () => unknown };
}
