import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map,
  Marker,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../domain/geo/coordinates';
import { type MapMarker, type MapSource, type MapViewProps, MAX_MAP_ZOOM } from '../mapView';

/** Leaves the corner free for a round button. */
const ATTRIBUTION_MARGIN = { left: 72, bottom: 12 };

function toLngLat({ lat, lon }: Coordinates): LngLat {
  return [lon, lat];
}

function toCoordinates([lon, lat]: LngLat): Coordinates {
  return { lat, lon };
}

interface NativeSourceProps {
  source: MapSource;
  previousLayerId?: string;
}

// GeoJSONSource serializes its data on every render, hence `memo`. After a style change Android
// adds the sources again in hash order, hence `afterId`.
const NativeSource = memo(function NativeSource({ source, previousLayerId }: NativeSourceProps) {
  const { id, data, layers } = source;
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer, index) => (
        <Layer key={layer.id} {...layer} afterId={layers[index - 1]?.id ?? previousLayerId} />
      ))}
    </GeoJSONSource>
  );
});

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { id, coordinates, element, offset, accessibilityLabel, onPress } = marker;
  return (
    <Marker id={id} lngLat={toLngLat(coordinates)} offset={offset} onPress={onPress}>
      <View
        collapsable={false}
        accessible={Boolean(accessibilityLabel)}
        aria-hidden={!accessibilityLabel}
        aria-label={accessibilityLabel}
        role={onPress ? 'button' : 'img'}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={onPress}>
        {element}
      </View>
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { mapStyle, sources, markers, camera, isInteractive, attributionInset } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  const [firstLoadedStyle, setFirstLoadedStyle] = useState<MapViewProps['mapStyle']>();
  const isLoaded = firstLoadedStyle !== undefined;

  // Camera's props are compared by value, so they could not return to a place after a gesture.
  useEffect(() => {
    if (isLoaded && camera !== initialCamera) {
      const { center, zoom, durationMs = 0 } = camera;
      void cameraRef.current?.setStop({
        center: toLngLat(center),
        zoom,
        duration: durationMs,
        easing: durationMs > 0 ? 'fly' : undefined,
      });
    }
  }, [camera, initialCamera, isLoaded]);

  return (
    <Map
      // Android discards every layer when the style changes before one has loaded, as it does after
      // a load error. The key replaces such a map.
      key={JSON.stringify(firstLoadedStyle ?? mapStyle)}
      testID="map"
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A surface view ignores round corners and screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={typeof mapStyle === 'string'}
      attributionPosition={{
        left: ATTRIBUTION_MARGIN.left,
        bottom: attributionInset + ATTRIBUTION_MARGIN.bottom,
      }}
      onDidFinishLoadingStyle={() => setFirstLoadedStyle(firstLoadedStyle ?? mapStyle)}
      onDidFailLoadingMap={() => props.onLoadError?.()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        props.onRegionChange?.({ center: toCoordinates(center), zoom })
      }
      onLongPress={({ nativeEvent }) => props.onLongPress?.(toCoordinates(nativeEvent.lngLat))}>
      <Camera
        ref={cameraRef}
        initialViewState={{ center: toLngLat(initialCamera.center), zoom: initialCamera.zoom }}
        maxZoom={MAX_MAP_ZOOM}
      />
      {sources.map((source, index) => (
        <NativeSource
          key={source.id}
          source={source}
          previousLayerId={sources[index - 1]?.layers.at(-1)?.id}
        />
      ))}
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </Map>
  );
}
