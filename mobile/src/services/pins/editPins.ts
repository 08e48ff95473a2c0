import { v4 as createRandomUuid } from 'uuid';

import { deleteRecords, saveRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { wrapLongitude } from '../../domain/geo/centroid';
import { type PinDraft, pinFormSchema } from '../../domain/pins/pinForm';
import type { Pin } from '../../domain/records';
import { parseInput } from '../parseInput';

/** Creates a pin, or else replaces or restores the one with `draft.id`. Resolves with its id. */
export async function savePin(database: Database, draft: PinDraft): Promise<string> {
  const pin: Pin = {
    id: draft.id ?? createRandomUuid(),
    lat: draft.lat,
    // A map that was dragged across the antimeridian can report a longitude beyond 180.
    lon: wrapLongitude(draft.lon),
    ...parseInput(pinFormSchema, draft),
  };
  await database.transaction().execute(transaction => saveRecords(transaction, 'pin', [pin]));
  return pin.id;
}

export function deletePin(database: Database, pinId: string): Promise<void> {
  return database.transaction().execute(transaction => deleteRecords(transaction, 'pin', [pinId]));
}
