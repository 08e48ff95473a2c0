import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import type { Coordinates } from '../domain/geo/coordinates';
import type { Camera } from '../domain/map/camera';

export const MAX_MAP_ZOOM = 18;

export type MapStyle = StyleSpecification;

export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>;

/** Memoize each source: a new `data` object is serialized and sent to the map again. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: MapLayer[];
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Is centered on `coordinates`, and must draw nothing outside its own frame. */
  element: ReactElement;
  /** Moves `element` right and down, in points. */
  offset?: [x: number, y: number];
  /** Screen readers skip a marker that has none. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** `fitCamera` computes the center and zoom that fit a set of points inside a padding. */
export interface MapCamera extends Camera {
  /** The length of the move to this camera. Defaults to 0. */
  durationMs?: number;
}

/** A north-up Web Mercator map that fills its parent. */
export interface MapViewProps {
  /** A style, or its URL. */
  mapStyle: MapStyle | string;
  /** Drawn above the style, first at the bottom. Their ids and order must not change. */
  sources: MapSource[];
  markers: MapMarker[];
  /** The map moves whenever this is a new object, and stays where the user leaves it otherwise. */
  camera: MapCamera;
  isInteractive: boolean;
  /** The distance of the tile provider's credit from the bottom edge, in points. */
  attributionInset: number;
  /** Called when a gesture or a camera move has ended. */
  onRegionChange?: (region: Camera) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called when `mapStyle` cannot be loaded. */
  onLoadError?: () => void;
}
