import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { AttributionControl, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import {
  type MapCamera,
  type MapSource,
  type MapViewProps,
  MAX_MAP_ZOOM,
} from '../../../mobile/src/platform/mapView';
import { BrowserMarker } from './BrowserMarker';
import { exposeRenderedState, forwardMapEvents } from './mapEvents';
import { syncSources } from './syncSources';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, { center, zoom }: MapCamera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    center,
    zoom,
    minZoom: 0,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map.addControl(new AttributionControl({ compact: true }), 'bottom-left');
}

function moveCamera(map: MapLibreMap, { center, zoom, durationMs }: MapCamera): void {
  // The camera is computed for the container's current size, which the map may not have seen yet.
  if (map.getCanvas().clientHeight !== map.getContainer().clientHeight) {
    map.resize();
  }
  if (!durationMs) {
    map.jumpTo({ center, zoom });
  } else {
    map.flyTo({ center, zoom, duration: durationMs });
  }
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { mapStyle, sources, markers, camera, isInteractive, attributionInset } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  /** Is null while a style is loading. */
  const addedSourcesRef = useRef<MapSource[]>(null);
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const newMap = createMap(containerRef.current!, initialCamera);
    forwardMapEvents(newMap, () => getProps());
    exposeRenderedState(newMap);
    newMap.on('style.load', () => {
      addedSourcesRef.current = getProps().sources;
      syncSources(newMap, addedSourcesRef.current, []);
    });
    newMap.on('error', ({ error }) => {
      if (addedSourcesRef.current) {
        console.error(error);
      } else {
        getProps().onLoadError?.();
      }
    });
    setMap(newMap);
    return () => newMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    addedSourcesRef.current = null;
    map?.setStyle(mapStyle, { diff: false });
  }, [map, mapStyle]);

  useEffect(() => {
    if (map && addedSourcesRef.current) {
      syncSources(map, sources, addedSourcesRef.current);
      addedSourcesRef.current = sources;
    }
  }, [map, sources]);

  useEffect(() => {
    if (map && camera !== initialCamera) {
      moveCamera(map, camera);
    }
  }, [map, camera, initialCamera]);

  const style = {
    '--attribution-inset': `${attributionInset}px`,
    pointerEvents: isInteractive ? 'auto' : 'none',
  } as CSSProperties;
  return (
    <div ref={containerRef} data-testid="map" className="map-view" style={style}>
      {map && markers.map(marker => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
