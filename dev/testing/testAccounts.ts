import { keyBy, mapValues } from 'es-toolkit';

import { createPageReader, VISIBLE_RECORDS } from '../../mobile/src/database/recordPages';
import { getTripSummaries } from '../../mobile/src/database/trips';
import type { Credentials } from '../../mobile/src/domain/account/credentials';
import { getRecordKey, type RecordVersion } from '../../mobile/src/domain/sync/recordVersion';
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

/** Each live, visible record, by `kind/id`. */
export async function getLiveRecords({
  database,
}: ServiceContext): Promise<Record<string, RecordVersion>> {
  const readPage = createPageReader(VISIBLE_RECORDS);
  const records: RecordVersion[] = [];
  for (let page = await readPage(database); page.length > 0; page = await readPage(database)) {
    records.push(...page.filter(record => record.data !== null));
  }
  return keyBy(records, getRecordKey);
}

export async function getLiveData(phone: ServiceContext): Promise<Record<string, object | null>> {
  return mapValues(await getLiveRecords(phone), record => record.data);
}
