import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCamera, MapViewProps } from '../../../mobile/src/platform/mapView';

/** A map for Jest: it renders the markers, and reaches each camera at once. */
export function FakeMapView({ markers, camera, onRegionChange }: MapViewProps): ReactElement {
  const reportRegion = useEffectEvent(({ center, zoom }: MapCamera) =>
    onRegionChange?.({ center, zoom }),
  );
  useEffect(() => reportRegion(camera), [camera]);

  return (
    <View testID="map">
      {markers.map(({ id, element, accessibilityLabel, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          aria-hidden={!accessibilityLabel}
          onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}
