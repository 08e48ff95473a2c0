import { sumBy } from 'es-toolkit';

import { getDeviceState } from '../../database/deviceState';
import { getTripSummaries } from '../../database/trips';
import { getProStatus } from '../../domain/account/session';
import { APP_VERSION } from '../../domain/appVersion';
import { getSession } from '../account/session';
import type { ServiceContext } from '../context';
import { countPendingRecords } from '../sync/syncRecords';

/** Versions, states and counts only: nothing that tells where or when the user travelled. */
export async function collectDiagnostics(
  { database, device }: ServiceContext,
  systemName: string,
): Promise<string> {
  const permission = await device.photoLibrary.getPermission();
  const session = await getSession(database);
  const trips = await getTripSummaries(database);
  const { clockOffsetMs } = await getDeviceState(database);
  return [
    `app version: ${APP_VERSION}`,
    `system: ${systemName}`,
    `photo access: ${permission.access}`,
    `location tags readable: ${permission.canReadLocation}`,
    `trips: ${trips.length}`,
    `stops: ${sumBy(trips, trip => trip.stopCount)}`,
    `photos: ${sumBy(trips, trip => trip.photoCount)}`,
    `session: ${session.status}`,
    `pro: ${getProStatus(session, Date.now())}`,
    `unsynced records: ${await countPendingRecords(database)}`,
    `clock offset: ${clockOffsetMs} ms`,
  ].join('\n');
}
