import { type ApiClient, createApiClient } from '../api/client';
import type { AppConfig } from '../config';
import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/schema';
import type { DeviceAdapters } from '../platform/adapters';

/** Everything that a service can reach. */
export interface ServiceContext {
  api: ApiClient;
  config: AppConfig;
  database: Database;
  device: DeviceAdapters;
}

export async function createServiceContext(
  device: DeviceAdapters,
  config: AppConfig,
): Promise<ServiceContext> {
  const api = createApiClient(config.apiUrl, () => device.keychain.getToken());
  return { api, config, device, database: await openDatabase(device.databaseDriver) };
}
