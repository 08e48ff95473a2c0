import { createPageReader, VISIBLE_RECORDS } from '../../mobile/src/database/recordPages';
import { getTripSummaries } from '../../mobile/src/database/trips';
import type { Credentials } from '../../mobile/src/domain/account/credentials';
import { getRecordKey } from '../../mobile/src/domain/sync/recordVersion';
import type { ServiceContext } from '../../mobile/src/services/context';
import { renameTrip } from '../../mobile/src/services/edit/renameTrip';
import { syncRecords } from '../../mobile/src/services/sync/syncRecords';
import { refreshQueuedTrips, resolveQueuedPhotos } from '../../mobile/src/services/sync/tripJobs';

export const FIRST_ACCOUNT: Credentials = { username: 'first', password: 'test-password' };
export const SECOND_ACCOUNT: Credentials = { username: 'second', password: 'test-password' };

/** Runs each step of the background sync once, on one phone after the other. */
export async function syncPhones(...phones: ServiceContext[]): Promise<void> {
  for (const phone of phones) {
    await syncRecords(phone);
    await refreshQueuedTrips(phone.database, 'remote');
    await resolveQueuedPhotos(phone);
  }
}

export async function getTripTitles({ database }: ServiceContext): Promise<string[]> {
  return (await getTripSummaries(database)).map(trip => trip.title).sort();
}

export function setTripTitle(
  { database }: ServiceContext,
  tripId: string,
  title: string,
): Promise<void> {
  return renameTrip(database, { tripId, title });
}

/** The data of each live, visible record, by `kind/id`. */
export async function getLiveData({ database }: ServiceContext): Promise<Record<string, object>> {
  const readPage = createPageReader(VISIBLE_RECORDS);
  const dataByKey: Record<string, object> = {};
  for (let page = await readPage(database); page.length > 0; page = await readPage(database)) {
    for (const record of page) {
      if (record.data) {
        dataByKey[getRecordKey(record)] = record.data;
      }
    }
  }
  return dataByKey;
}
