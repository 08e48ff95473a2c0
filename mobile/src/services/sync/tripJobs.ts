import { clearAwardMarks } from '../../database/dirtyMarks';
import type { Database } from '../../database/schema';
import { getTripJobs, removeTripJob } from '../../database/tripJobs';
import type { CountProgress } from '../../domain/sync/syncState';
import { refreshAwards } from '../awards/refreshAwards';
import { createCheckpoint } from '../scheduling';
import { refreshTrip } from '../trips/refreshTrip';

/**
 * Refreshes each trip whose records were merged, once however many pages they came in. Awards that
 * follow from a `remote` change are not pushed, because the phone that made it has pushed them.
 * Resolves with whether there was such a trip.
 */
export async function refreshQueuedTrips(
  database: Database,
  origin: 'local' | 'remote',
  onProgress?: (progress: CountProgress) => void,
): Promise<boolean> {
  const jobs = await getTripJobs(database, 'refresh');
  const checkpoint = createCheckpoint();
  for (const [index, job] of jobs.entries()) {
    onProgress?.({ completedCount: index, totalCount: jobs.length });
    await database.transaction().execute(async transaction => {
      await refreshTrip(transaction, job.tripId);
      await removeTripJob(transaction, job.id);
      // Sharing the last job's transaction keeps a crash from leaving the awards outdated.
      if (index === jobs.length - 1) {
        const awardIds = await refreshAwards(transaction);
        await clearAwardMarks(transaction, origin === 'remote' ? awardIds : []);
      }
    });
    await checkpoint();
  }
  return jobs.length > 0;
}
