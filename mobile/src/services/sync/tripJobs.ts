import { differenceBy } from 'es-toolkit';

import { clearAwardMarks } from '../../database/dirtyMarks';
import type { Database } from '../../database/schema';
import { getTripJobs, removeTripJob } from '../../database/tripJobs';
import type { CountProgress } from '../../domain/progress';
import { canListPhotos } from '../../platform/photoLibrary';
import { refreshAwards } from '../awards/refreshAwards';
import type { ServiceContext } from '../context';
import { resolveTripPhotos } from '../library/resolveTripPhotos';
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
      const changedRange = await removeTripJob(transaction, job.id);
      await refreshTrip(transaction, job.tripId, changedRange);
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

/**
 * Finds this phone's assets for merged photo links. A job waits for photo access and for its trip
 * to arrive and be refreshed. One that fails stays queued and does not hold up the others.
 */
export async function resolveQueuedPhotos(
  context: ServiceContext,
  onChange?: () => void,
): Promise<void> {
  const { database, device } = context;
  const jobs = differenceBy(
    await getTripJobs(database, 'resolvePhotos'),
    await getTripJobs(database, 'refresh'),
    job => job.tripId,
  ).filter(job => job.isTripVisible);
  if (!canListPhotos(await device.photoLibrary.getPermission())) {
    return;
  }
  const checkpoint = createCheckpoint();
  const errors: unknown[] = [];
  for (const job of jobs) {
    try {
      if (await resolveTripPhotos(context, job.tripId)) {
        onChange?.();
      }
      await removeTripJob(database, job.id);
    } catch (error) {
      errors.push(error);
    }
    await checkpoint();
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
