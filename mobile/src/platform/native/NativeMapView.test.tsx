import { Camera, GeoJSONSource, Layer, Marker } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { Ref } from 'react';
import { View } from 'react-native';

import type { MapSource, MapViewProps } from '../mapView';
import { NativeMapView } from './NativeMapView';

const mockSetStop = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    Map: 'Map',
    Layer: 'Layer',
    Marker: 'Marker',
    GeoJSONSource: jest.fn(({ children }) => children),
    Camera: function MockCamera({ ref }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return null;
    },
  };
});

const ROME = { lat: 41.9, lon: 12.5 };
const STYLE_URL = 'https://maps.example.com/light.json';
const VENICE_CAMERA = { center: { lat: 45.4, lon: 12.3 }, zoom: 9, durationMs: 900 };

function createSource(id: string): MapSource {
  return { id, data: { type: 'FeatureCollection', features: [] }, layers: [{ id, type: 'line' }] };
}

const props: MapViewProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  sources: [createSource('land'), createSource('route')],
  markers: [],
  camera: { center: ROME, zoom: 5 },
  isInteractive: true,
  attributionInset: 0,
};

function emitMapEvent(name: string, nativeEvent: object | null = null) {
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });
}

function renderMarker() {
  const onPress = jest.fn();
  const marker = { id: 'rome', coordinates: ROME, element: <View />, accessibilityLabel: 'Rome' };
  render(<NativeMapView {...props} markers={[{ ...marker, onPress }]} />);
  return onPress;
}

describe('NativeMapView', () => {
  beforeEach(() => jest.clearAllMocks());

  it('starts at the camera, longitude first', () => {
    render(<NativeMapView {...props} />);

    expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({
      center: [12.5, 41.9],
      zoom: 5,
    });
  });

  it('flies to a new camera', () => {
    render(<NativeMapView {...props} />);
    emitMapEvent('didFinishLoadingStyle');

    screen.rerender(<NativeMapView {...props} camera={VENICE_CAMERA} />);

    expect(mockSetStop.mock.calls).toEqual([
      [{ center: [12.3, 45.4], zoom: 9, duration: 900, easing: 'fly' }],
    ]);
  });

  it('defers a camera move until the style has loaded', () => {
    render(<NativeMapView {...props} />);
    screen.rerender(<NativeMapView {...props} camera={VENICE_CAMERA} />);
    expect(mockSetStop).not.toHaveBeenCalled();

    emitMapEvent('didFinishLoadingStyle');

    expect(mockSetStop).toHaveBeenCalledTimes(1);
  });

  it('replaces the native map when the style changes before one has loaded', () => {
    render(<NativeMapView {...props} mapStyle={STYLE_URL} />);
    const failedMap = screen.getByTestId('map');

    screen.rerender(<NativeMapView {...props} />);

    expect(failedMap).not.toBeOnTheScreen();
  });

  it('keeps the native map when a loaded style changes', () => {
    render(<NativeMapView {...props} mapStyle={STYLE_URL} />);
    const loadedMap = screen.getByTestId('map');
    emitMapEvent('didFinishLoadingStyle');

    screen.rerender(<NativeMapView {...props} />);

    expect(loadedMap).toBeOnTheScreen();
  });

  it('does not render an unchanged source again', () => {
    render(<NativeMapView {...props} />);

    screen.rerender(<NativeMapView {...props} sources={[...props.sources]} />);

    expect(GeoJSONSource).toHaveBeenCalledTimes(props.sources.length);
  });

  it('orders each layer above the previous one', () => {
    render(<NativeMapView {...props} />);

    expect(screen.UNSAFE_getAllByType(Layer).map(layer => layer.props.afterId)).toEqual([
      undefined,
      'land',
    ]);
  });

  it('reports a region change', () => {
    const onRegionChange = jest.fn();
    render(<NativeMapView {...props} onRegionChange={onRegionChange} />);

    emitMapEvent('regionDidChange', { center: [12.5, 41.9], zoom: 7, bounds: [11, 40, 14, 43] });

    expect(onRegionChange).toHaveBeenCalledWith({ center: ROME, zoom: 7 });
  });

  it('reports the coordinates of a long press', () => {
    const onLongPress = jest.fn();
    render(<NativeMapView {...props} onLongPress={onLongPress} />);

    emitMapEvent('longPress', { lngLat: [12.5, 41.9] });

    expect(onLongPress).toHaveBeenCalledWith(ROME);
  });

  it('reports a load failure', () => {
    const onLoadError = jest.fn();
    render(<NativeMapView {...props} onLoadError={onLoadError} />);

    emitMapEvent('didFailLoadingMap');

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('reports a press on a marker', () => {
    const onPress = renderMarker();

    fireEvent.press(screen.UNSAFE_getByType(Marker));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('lets a screen reader activate a marker', () => {
    const onPress = renderMarker();

    fireEvent(screen.getByRole('button', { name: 'Rome' }), 'accessibilityAction');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
