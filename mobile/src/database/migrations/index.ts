import type { Migration } from 'kysely';

import { createRecords } from './001-createRecords';
import { recreateScannedAssets } from './002-recreateScannedAssets';
import { addMarkerStopId } from './003-addMarkerStopId';

/** They run in the order of their keys. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-createRecords': createRecords,
  '002-recreateScannedAssets': recreateScannedAssets,
  '003-addMarkerStopId': addMarkerStopId,
};
