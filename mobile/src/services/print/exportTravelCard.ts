import { TRAVEL_CARD_PIXEL_SIZE } from '../../domain/print/travelCardLayout';
import type { DeviceAdapters } from '../../platform/adapters';
import type { ViewCapture } from '../../platform/viewCapture';
import { UserError } from '../errors';
import type { ExportKind } from '../exports/exportDirectory';
import { createExportFile } from '../exports/exportFile';

export interface TravelCardRequest {
  /** The mounted card. */
  view: Parameters<ViewCapture['captureView']>[0];
  title: string;
}

function captureTravelCard(
  { fileSystem, viewCapture }: DeviceAdapters,
  { view, title }: TravelCardRequest,
  kind: ExportKind,
): Promise<string> {
  return createExportFile(fileSystem, { kind, title, extension: 'png' }, async path => {
    await fileSystem.moveFile(await viewCapture.captureView(view, TRAVEL_CARD_PIXEL_SIZE), path);
    return path;
  });
}

export async function shareTravelCard(
  device: DeviceAdapters,
  request: TravelCardRequest,
): Promise<void> {
  const path = await captureTravelCard(device, request, 'sharedTravelCard');
  await device.shareSheet.shareFiles({ paths: [path], mimeType: 'image/png' });
}

export async function saveTravelCard(
  device: DeviceAdapters,
  request: TravelCardRequest,
): Promise<void> {
  const path = await captureTravelCard(device, request, 'savedTravelCard');
  await device.photoLibrary.saveImage(path).catch(() => {
    throw new UserError(
      'save_failed',
      'The card couldn’t be saved. Check in Settings that Wayprint may add photos, or share it instead.',
    );
  });
}
