import { sumBy } from 'es-toolkit';

import type { AssetReference, LibraryAsset } from '../../domain/assets';
import { groupConsecutive } from '../../domain/groupConsecutive';
import type { CountProgress } from '../../domain/progress';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { type AssetSource, splitIntoWindows } from './scanLibrary';

/** The runs of `listing` that consist of selected assets only. */
function findSelectedRuns(listing: AssetReference[], selectedIds: Set<string>): AssetReference[][] {
  const isSelected = (reference: AssetReference): boolean => selectedIds.has(reference.id);
  const runs = groupConsecutive(
    listing,
    (previous, next) => isSelected(previous) === isSelected(next),
  );
  return runs.filter(run => isSelected(run[0]));
}

/**
 * Reads `selection`, a subset of `listing`, oldest first. The library reads by time range and
 * Android opens every file in it, so the ranges leave out the rest of `listing`.
 */
export async function readSelectedAssets(
  photoLibrary: AssetSource,
  { listing, selection }: { listing: AssetReference[]; selection: AssetReference[] },
  { signal, onProgress }: TaskOptions<CountProgress> = {},
): Promise<LibraryAsset[]> {
  const checkpoint = createCheckpoint(signal);
  const unreadIds = new Set(selection.map(reference => reference.id));
  await checkpoint();
  const scanWindows = findSelectedRuns(listing, unreadIds).flatMap(splitIntoWindows);
  const totalCount = sumBy(scanWindows, scanWindow => scanWindow.assetCount);
  const assets: LibraryAsset[] = [];
  let completedCount = 0;
  for (const { range, assetCount } of scanWindows) {
    for (const asset of await photoLibrary.readAssets(range)) {
      // Two runs can share a timestamp, and then each reads the other's assets too.
      if (unreadIds.delete(asset.id)) {
        assets.push(asset);
      }
    }
    completedCount += assetCount;
    onProgress?.({ completedCount, totalCount });
    await checkpoint();
  }
  return assets;
}
