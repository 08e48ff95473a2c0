import type { Coordinates } from '../../domain/geo/coordinates';
import type { LabelTarget } from '../../domain/map/mapLabels';
import { getRectCenter } from '../../domain/map/plane';
import type { MapMarker } from '../../platform/mapView';
import { layOutPhotoMarker, PhotoMarker, type PhotoMarkerProps } from './PhotoMarker';

/** A marker with what `BaseMap` needs to put its label beside it and keep other labels off it. */
export type BaseMapMarker = MapMarker & LabelTarget;

interface PhotoMarkerOptions extends PhotoMarkerProps {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  label?: string;
  onPress?: () => void;
}

export function createPhotoMarker(options: PhotoMarkerOptions): BaseMapMarker {
  const { photoUri, badge, isSelected, ...marker } = options;
  const layout = layOutPhotoMarker(options);
  const { x, y } = getRectCenter(layout.frame);
  return {
    ...marker,
    element: <PhotoMarker photoUri={photoUri} badge={badge} isSelected={isSelected} />,
    offset: [x, y],
    shapes: [layout.photo, layout.badge],
  };
}
