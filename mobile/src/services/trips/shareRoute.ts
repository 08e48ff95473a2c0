import { buildGpx } from '../../domain/trips/gpx';
import type { ServiceContext } from '../context';
import { throwStorageError } from '../errors';
import { createExportFile } from '../exports/exportFile';
import { createCheckpoint } from '../scheduling';
import { getTripDetail } from './getTripDetail';

export async function shareRoute(
  { database, device }: ServiceContext,
  tripId: string,
): Promise<void> {
  const { trip, stops } = await getTripDetail(database, tripId);
  const gpx = await buildGpx(trip.title, stops, createCheckpoint());
  const file = { kind: 'route', title: trip.title, extension: 'gpx' } as const;
  await createExportFile(device.fileSystem, file, async path => {
    await device.fileSystem.writeText(path, gpx).catch(throwStorageError);
    await device.shareSheet.shareFiles({ paths: [path], mimeType: 'application/gpx+xml' });
  });
}
