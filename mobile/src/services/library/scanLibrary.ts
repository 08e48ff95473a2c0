import type { AssetReference, LibraryAsset } from '../../domain/assets';
import type { TimeRange } from '../../domain/time';
import type { PhotoLibrary } from '../../platform/photoLibrary';
import { createCheckpoint } from '../scheduling';

const WINDOW_ASSET_COUNT = 100;

export type AssetSource = Pick<PhotoLibrary, 'listAssets' | 'readAssets'>;

export interface ScanWindow {
  range: TimeRange;
  assetCount: number;
}

export interface ScanBatch {
  /** Oldest first. */
  assets: LibraryAsset[];
  scannedCount: number;
  totalCount: number;
}

export interface ScanLibraryOptions {
  signal?: AbortSignal;
  onBatch: (batch: ScanBatch) => void | Promise<void>;
}

/**
 * Splits `references`, oldest first, into disjoint time ranges of about 100 assets. Assets with
 * the same capture time stay together, because a time range cannot separate them.
 */
export function splitIntoWindows(
  references: readonly Pick<AssetReference, 'takenAt'>[],
): ScanWindow[] {
  const windows: ScanWindow[] = [];
  let openWindow: ScanWindow | undefined;
  for (const { takenAt } of references) {
    if (
      !openWindow ||
      (openWindow.assetCount >= WINDOW_ASSET_COUNT && takenAt > openWindow.range.endTime)
    ) {
      openWindow = { range: { startTime: takenAt, endTime: takenAt }, assetCount: 0 };
      windows.push(openWindow);
    }
    openWindow.range.endTime = takenAt;
    openWindow.assetCount++;
  }
  return windows;
}

/**
 * Reads the assets in `range`, oldest first, one window at a time. Android opens each file for
 * its location, so one read of the whole range could neither show progress nor be cancelled.
 */
export async function scanLibrary(
  photoLibrary: AssetSource,
  range: TimeRange,
  { signal, onBatch }: ScanLibraryOptions,
): Promise<void> {
  const checkpoint = createCheckpoint(signal);
  const references = await photoLibrary.listAssets(range);
  await checkpoint();
  let scannedCount = 0;
  for (const scanWindow of splitIntoWindows(references)) {
    const assets = await photoLibrary.readAssets(scanWindow.range);
    await checkpoint();
    scannedCount += scanWindow.assetCount;
    await onBatch({ assets, scannedCount, totalCount: references.length });
    await checkpoint();
  }
}
