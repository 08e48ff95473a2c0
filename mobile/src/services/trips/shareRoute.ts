import { buildGpx } from '../../domain/trips/gpx';
import type { ServiceContext } from '../context';
import { createExportFile, throwStorageError } from '../print/exportFile';
import { getTripDetail } from './getTripDetail';

export async function shareRoute(
  { database, device }: ServiceContext,
  tripId: string,
): Promise<void> {
  const { trip, stops } = await getTripDetail(database, tripId);
  await createExportFile(device.fileSystem, { title: trip.title, extension: 'gpx' }, async path => {
    await device.fileSystem.writeText(path, buildGpx(trip.title, stops)).catch(throwStorageError);
    await device.shareSheet.shareFiles({ paths: [path], mimeType: 'application/gpx+xml' });
  });
}
