import { getVisiblePhotos } from '../../mobile/src/database/photos';
import { SYNCED_TABLES } from '../../mobile/src/database/recordTables';
import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { DateRange } from '../../mobile/src/domain/time';
import type { Photo, RouteStop, TripSummary } from '../../mobile/src/domain/trips/tripSummary';
import { getTripDetail } from '../../mobile/src/services/trips/getTripDetail';
import type { FakePhotoLibrary } from '../fakes/photoLibrary';
import { createTestContext, createTestTrip, type TestContext } from './testContext';

export interface TripFixture extends TestContext {
  tripId: string;
  library: FakePhotoLibrary;
  getTrip(): Promise<TripSummary>;
  getStops(): Promise<RouteStop[]>;
  getPhotos(): Promise<Photo[]>;
  /** The route as "name: photoCount" for each stop. */
  describeRoute(): Promise<string[]>;
  /** Every row that syncs, with its stamp. */
  getSyncedRows(): Promise<object[]>;
  addAssets(...assets: LibraryAsset[]): void;
}

/** One phone with one saved trip. By default that is Paris and Rome. */
export async function createTripFixture({
  assets,
  dates,
}: { assets?: LibraryAsset[]; dates?: DateRange } = {}): Promise<TripFixture> {
  const context = await createTestContext({ assets });
  const { database } = context;
  const library = context.device.photoLibrary;
  const tripId = await createTestTrip(context, { dates });
  const getStops = async (): Promise<RouteStop[]> => (await getTripDetail(database, tripId)).stops;

  return {
    ...context,
    tripId,
    library,
    getStops,
    getTrip: async () => (await getTripDetail(database, tripId)).trip,
    getPhotos: () => getVisiblePhotos(database, tripId),
    describeRoute: async () => (await getStops()).map(stop => `${stop.name}: ${stop.photoCount}`),
    async getSyncedRows() {
      const queries = SYNCED_TABLES.map(table => database.selectFrom(table).selectAll().execute());
      return (await Promise.all(queries)).flat();
    },
    addAssets: (...newAssets) => library.setAssets([...library.getAssets(), ...newAssets]),
  };
}

/** The same photos as a restored or a second phone holds them. */
export function assignNewIds(assets: LibraryAsset[]): LibraryAsset[] {
  return assets.map(asset => ({ ...asset, id: `new-${asset.id}`, uri: `asset://new-${asset.id}` }));
}
