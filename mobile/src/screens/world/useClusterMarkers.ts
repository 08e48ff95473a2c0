import { useIsFocused } from '@react-navigation/native';
import { compact, keyBy, orderBy } from 'es-toolkit';

import { type BaseMapMarker, createPhotoMarker } from '../../components/map/baseMapMarker';
import { formatCount } from '../../domain/format';
import { isNearViewport } from '../../domain/map/viewport';
import { getClusterArea } from '../../domain/world/clusterArea';
import {
  formatBadgeCount,
  getClusterCorners,
  getClusterName,
  isOnePlace,
  isWholeTrip,
  type StopCluster,
} from '../../domain/world/stopCluster';
import type { WorldTrip } from '../../domain/world/worldOverview';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useGetStopClustersQuery } from '../../store/worldApi';
import type { MarkerLayer, MarkerLayerOptions } from './markerLayer';

/** A whole trip or a single place opens when it is pressed. Any other cluster zooms in. */
export function useClusterMarkers(
  trips: readonly WorldTrip[],
  { viewport, isPressable, onZoomIn, onOpen }: MarkerLayerOptions<WorldTrip>,
): MarkerLayer {
  const query = useGetStopClustersQuery(getClusterArea(viewport), { skip: !useIsFocused() });
  const clusters = useLastDefined(query.data) ?? [];
  const tripsById = keyBy(trips, trip => trip.id);

  function createMarker(cluster: StopCluster): BaseMapMarker | null {
    const clusterTrips = compact(cluster.tripIds.map(tripId => tripsById[tripId]));
    // The clusters of a deleted trip remain until their query has run again.
    if (clusterTrips.length === 0) {
      return null;
    }
    const isTrip = isWholeTrip(cluster, clusterTrips);
    const name = getClusterName(cluster, clusterTrips);

    function handlePress(): void {
      if (isTrip || isOnePlace(cluster)) {
        onOpen(orderBy(clusterTrips, ['startDate'], ['desc']));
      } else {
        onZoomIn(getClusterCorners(cluster));
      }
    }

    return createPhotoMarker({
      id: cluster.stopId,
      coordinates: cluster,
      photoUri: isTrip ? clusterTrips[0].coverUri : cluster.photoUri,
      badge: formatBadgeCount(cluster.photoCount),
      label: name,
      accessibilityLabel: `${name}, ${formatCount(cluster.photoCount, 'photo')}`,
      onPress: isPressable ? handlePress : undefined,
    });
  }

  const nearbyClusters = clusters.filter(cluster => isNearViewport(viewport, cluster));
  return { markers: compact(nearbyClusters.map(createMarker)), query };
}
