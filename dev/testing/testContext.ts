import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { DateRange } from '../../mobile/src/domain/time';
import { createServiceContext, type ServiceContext } from '../../mobile/src/services/context';
import { createTrip } from '../../mobile/src/services/trips/createTrip';
import { scanRoute } from '../../mobile/src/services/trips/scanRoute';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { PARIS_AND_ROME_ASSETS, PARIS_AND_ROME_DATES } from './testAssets';

export interface TestContext extends ServiceContext {
  device: FakeDevice;
}

interface TestContextOptions {
  assets?: LibraryAsset[];
  /** The address of a server that the test started. Without one, a request fails before it is sent. */
  apiUrl?: string;
}

/** One phone with a fake device and a real, migrated, in-memory database. */
export async function createTestContext({
  assets = PARIS_AND_ROME_ASSETS,
  apiUrl = '',
}: TestContextOptions = {}): Promise<TestContext> {
  const device = await createFakeDevice({ assets });
  const config = { apiUrl, storeUrl: 'https://example.com/get-wayprint' };
  return { ...(await createServiceContext(device, config)), device };
}

/** Scans the phone's library and saves the result, as New trip does. Resolves with the trip's id. */
export async function createTestTrip(
  { database, device }: ServiceContext,
  { title = 'Test trip', dates = PARIS_AND_ROME_DATES }: { title?: string; dates?: DateRange } = {},
): Promise<string> {
  const route = await scanRoute(device.photoLibrary, dates, {});
  return createTrip(database, { title, dates, route });
}
