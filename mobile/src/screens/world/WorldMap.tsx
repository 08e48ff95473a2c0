import { clamp } from 'es-toolkit';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Maximize from 'lucide-react-native/icons/maximize';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { BaseMap, OFFLINE_CHIP_HEIGHT } from '../../components/map/BaseMap';
import { useMapViewport } from '../../components/map/useMapViewport';
import type { Coordinates } from '../../domain/geo/coordinates';
import { getMinMapZoom } from '../../domain/map/camera';
import type { Size } from '../../domain/map/plane';
import { showsCamera } from '../../domain/map/viewport';
import { getClusterCamera, getTripCamera, getViewportCenter } from '../../domain/world/worldCamera';
import type { WorldOverview, WorldTrip } from '../../domain/world/worldOverview';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { MAX_MAP_ZOOM } from '../../platform/mapView';
import { FloatingCard } from './FloatingCard';
import { MapOverlay, useOverlayInsets } from './MapOverlay';
import { MarkerChoiceDialog } from './MarkerChoiceDialog';
import { NoTripsCard } from './NoTripsCard';
import { PinDialog } from './PinDialog';
import { PinPositionOverlay } from './PinPositionOverlay';
import { CAROUSEL_HEIGHT, TripCarousel } from './TripCarousel';
import { useClusterMarkers } from './useClusterMarkers';
import { useMarkerChoices } from './useMarkerChoices';
import { usePinCreation } from './usePinCreation';
import { usePinMarkers } from './usePinMarkers';
import { useWorldCamera } from './useWorldCamera';
import { getTotalsHeight, WorldTotals } from './WorldTotals';

interface WorldMapProps {
  overview: WorldOverview;
  size: Size;
}

export function WorldMap({ overview, size }: WorldMapProps): ReactElement {
  const { trips, countryCodes } = overview;
  const insets = useOverlayInsets();
  const { isOnline } = useNetworkStatus();
  const top = insets.top + getTotalsHeight(useWindowDimensions().fontScale);
  const padding = { left: 0, top, right: 0, bottom: insets.bottom + CAROUSEL_HEIGHT };
  const frame = { size, padding: { ...padding, top: top + (isOnline ? 0 : OFFLINE_CHIP_HEIGHT) } };

  const { camera, overviewCamera, moveCamera } = useWorldCamera(trips, frame);
  const { viewport, onRegionChange } = useMapViewport(camera, size);
  const { choices, clearChoices, openTrips, openPins } = useMarkerChoices();
  const pinCreation = usePinCreation();

  function zoomToPoints(points: readonly Coordinates[]): void {
    moveCamera(getClusterCamera(points, frame, viewport.zoom));
  }

  function changeZoom(levelCount: number): void {
    const zoom = clamp(viewport.zoom + levelCount, getMinMapZoom(size), MAX_MAP_ZOOM);
    moveCamera({ center: getViewportCenter(viewport), zoom });
  }

  function locateTrip({ bounds }: WorldTrip): void {
    if (bounds) {
      moveCamera(getTripCamera(bounds, frame));
    }
  }

  const layerOptions = {
    viewport,
    isPressable: !pinCreation.isPositioning,
    onZoomIn: zoomToPoints,
  };
  const layers = [
    useClusterMarkers(trips, { ...layerOptions, onOpen: openTrips }),
    usePinMarkers({ ...layerOptions, onOpen: openPins }),
  ];
  const failedQuery = layers.find(layer => layer.query.isError)?.query;

  const header = (
    <>
      <WorldTotals overview={overview} />
      {failedQuery && (
        <FloatingCard>
          <Banner
            icon={TriangleAlert}
            title="We couldn’t show all your places."
            action={{ label: 'Try again', onPress: failedQuery.refetch }}
          />
        </FloatingCard>
      )}
    </>
  );
  return (
    <>
      <BaseMap
        camera={camera}
        viewport={viewport}
        onRegionChange={onRegionChange}
        padding={padding}
        countryCodes={countryCodes}
        sources={[]}
        markers={layers.flatMap(layer => layer.markers)}
        isInteractive
        onLongPress={pinCreation.createDraft}
      />
      {pinCreation.isPositioning ? (
        <PinPositionOverlay
          onZoom={changeZoom}
          onConfirm={() => pinCreation.createDraft(getViewportCenter(viewport))}
          onCancel={pinCreation.endCreation}
        />
      ) : (
        <MapOverlay
          header={header}
          leadingButton={
            !showsCamera(viewport, overviewCamera) && (
              <IconButton
                icon={Maximize}
                label="Show the overview"
                onPress={() => moveCamera(overviewCamera)}
              />
            )
          }
          trailingButton={
            <IconButton
              icon={MapPinPlus}
              label="Add a pin"
              onPress={pinCreation.startPositioning}
            />
          }
          footer={
            trips.length > 0 ? (
              <TripCarousel key={trips.length} trips={trips} onLocate={locateTrip} />
            ) : (
              <NoTripsCard />
            )
          }
        />
      )}
      {pinCreation.draft && <PinDialog pin={pinCreation.draft} onClose={pinCreation.endCreation} />}
      {choices && <MarkerChoiceDialog choices={choices} onClose={clearChoices} />}
    </>
  );
}
