import type { Timestamp } from '../domain/time';
import type { Database, DeviceStateRow } from './schema';

export function getDeviceState(database: Database): Promise<DeviceStateRow> {
  return database.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();
}

/** The server's time, as far as this phone knows it. */
export async function getCorrectedTime(database: Database): Promise<Timestamp> {
  const { clockOffsetMs } = await getDeviceState(database);
  return Date.now() + clockOffsetMs;
}

export async function updateDeviceState(
  database: Database,
  changes: Partial<DeviceStateRow>,
): Promise<void> {
  await database.updateTable('deviceState').set(changes).execute();
}
