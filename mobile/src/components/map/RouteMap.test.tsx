import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Provider } from 'react-redux';

import { FakeMapView } from '../../../../dev/preview/map/FakeMapView';
import {
  COLOSSEUM,
  createRouteStops,
  PANTHEON,
  VENICE,
} from '../../../../dev/testing/testMapPlaces';
import { AppConfigContext } from '../../hooks/useAppConfig';
import { PlatformContext } from '../../hooks/usePlatform';
import type { PlatformAdapters } from '../../platform/adapters';
import type { MapViewProps } from '../../platform/mapView';
import { networkSlice, setNetworkStatus } from '../../store/networkSlice';
import { RouteMap } from './RouteMap';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const STYLE_URL = 'https://tiles.example/style.json';
const platform = { views: { MapView: FakeMapView } } as PlatformAdapters;

async function renderRouteMap(
  props: Partial<ComponentProps<typeof RouteMap>> = {},
  mapStyleUrl?: string,
) {
  const store = configureStore({ reducer: { network: networkSlice.reducer } });
  render(
    <Provider store={store}>
      <PlatformContext value={platform}>
        <AppConfigContext value={{ apiUrl: '', storeUrl: '', mapStyleUrl }}>
          <RouteMap
            stops={createRouteStops(COLOSSEUM, PANTHEON, VENICE)}
            countryCodes={['IT']}
            padding={{ left: 0, top: 100, right: 0, bottom: 400 }}
            {...props}
          />
        </AppConfigContext>
      </PlatformContext>
    </Provider>,
  );
  const nativeEvent = { layout: { width: 390, height: 844 } };
  await act(async () => fireEvent(screen.getByTestId('map-container'), 'layout', { nativeEvent }));
  return {
    setIsOnline: (isOnline: boolean) =>
      act(async () => store.dispatch(setNetworkStatus({ isOnline, wifiAddress: null }))),
  };
}

function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props as MapViewProps;
}

function getDrawnSourceIds() {
  return getMapProps()
    .sources.filter(source => source.data.features.length > 0)
    .map(source => source.id);
}

describe('RouteMap', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  it('reports a press on a stop', async () => {
    const onStopPress = jest.fn();
    await renderRouteMap({ onStopPress });

    fireEvent.press(screen.getByRole('button', { name: 'Stop 3, Venice' }));

    expect(onStopPress).toHaveBeenCalledWith('stop-3');
  });

  it('splits a merged marker when it is pressed', async () => {
    await renderRouteMap();

    fireEvent.press(screen.getByRole('button', { name: 'Stops 1 to 2, Rome' }));

    expect(screen.getByRole('button', { name: 'Stop 2, Pantheon' })).toBeOnTheScreen();
  });

  it('returns to the whole route after zooming in', async () => {
    await renderRouteMap();
    fireEvent.press(screen.getByRole('button', { name: 'Stops 1 to 2, Rome' }));

    fireEvent.press(screen.getByRole('button', { name: 'Show the whole route' }));

    expect(screen.getByRole('button', { name: 'Stop 3, Venice' })).toBeOnTheScreen();
  });

  it('clears the selection to show the whole route', async () => {
    const onClearSelection = jest.fn();
    await renderRouteMap({ selectedStopId: 'stop-2', onClearSelection });

    fireEvent.press(screen.getByRole('button', { name: 'Show the whole route' }));

    expect(onClearSelection).toHaveBeenCalledTimes(1);
  });

  it('selects the next visit when a marker cannot be split', async () => {
    const onStopPress = jest.fn();
    const stops = createRouteStops(VENICE, COLOSSEUM, VENICE);
    await renderRouteMap({ stops, selectedStopId: 'stop-1', onStopPress });

    fireEvent.press(screen.getByRole('button', { name: 'Stop 1, Venice' }));

    expect(onStopPress).toHaveBeenCalledWith('stop-3');
  });

  it('centers the selected stop', async () => {
    await renderRouteMap({ selectedStopId: 'stop-2' });

    expect(getMapProps().camera.center.lon).toBeCloseTo(PANTHEON.lon);
  });

  it('keeps its camera after a gesture', async () => {
    await renderRouteMap();
    const { camera, onRegionChange } = getMapProps();

    act(() => onRegionChange?.({ center: VENICE, zoom: 8 }));

    expect(getMapProps().camera).toBe(camera);
  });

  it('moves without animation under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderRouteMap();

    expect(getMapProps().camera.durationMs).toBe(0);
  });

  it('has no buttons when it is not interactive', async () => {
    await renderRouteMap({ isInteractive: false });

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('replaces the bundled map with a configured style', async () => {
    await renderRouteMap({}, STYLE_URL);

    expect(getMapProps().mapStyle).toBe(STYLE_URL);
    expect(getDrawnSourceIds()).toEqual(['route']);
  });

  it('draws the bundled map when the style fails to load', async () => {
    await renderRouteMap({}, STYLE_URL);

    act(() => getMapProps().onLoadError?.());

    expect(getDrawnSourceIds()).toEqual(['overview', 'detail', 'route']);
  });

  it('draws the bundled map and a chip when offline', async () => {
    const { setIsOnline } = await renderRouteMap({}, STYLE_URL);

    await setIsOnline(false);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
    expect(getDrawnSourceIds()).toEqual(['overview', 'detail', 'route']);
  });

  it('retries a failed style after reconnecting', async () => {
    const { setIsOnline } = await renderRouteMap({}, STYLE_URL);
    act(() => getMapProps().onLoadError?.());

    await setIsOnline(false);
    await setIsOnline(true);

    expect(getMapProps().mapStyle).toBe(STYLE_URL);
  });
});
