import type { Database, DeviceStateRow } from './schema';

export function getDeviceState(database: Database): Promise<DeviceStateRow> {
  return database.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();
}

export async function updateDeviceState(
  database: Database,
  changes: Partial<DeviceStateRow>,
): Promise<void> {
  await database.updateTable('deviceState').set(changes).execute();
}
