import { keyBy } from 'es-toolkit';

import type { Database } from '../../database/schema';
import { getStopCells, getStopPreviews } from '../../database/stopCells';
import type { ClusterArea } from '../../domain/world/clusterArea';
import { clusterCells, getCellDegrees } from '../../domain/world/clusterCells';
import type { StopCluster } from '../../domain/world/stopCluster';

/** Reads in one transaction, so that an edit cannot remove a stop between the two queries. */
export function getStopClusters(database: Database, area: ClusterArea): Promise<StopCluster[]> {
  return database.transaction().execute(async transaction => {
    const cells = await getStopCells(transaction, area, getCellDegrees(area.zoom));
    const clusters = clusterCells(cells, area.zoom);
    const stopIds = clusters.map(cluster => cluster.stopId);
    const stopsById = keyBy(await getStopPreviews(transaction, stopIds), stop => stop.id);
    return clusters.map(cluster => {
      const { previewPhotos, ...stop } = stopsById[cluster.stopId];
      const photoUri = previewPhotos.find(photo => photo.uri !== null)?.uri ?? null;
      return { ...cluster, stop, photoUri };
    });
  });
}
