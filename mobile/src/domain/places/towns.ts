import { asyncNoop } from 'es-toolkit';

import townChunks from '../../generated/townChunks';
import type { Checkpoint } from '../mapInBatches';
import { loadTable } from './packedTable';
import { createTownIndex, type TownIndex } from './townIndex';

let townIndex: TownIndex | undefined;

/** Loads the towns on first use, which keeps them out of app start. */
export async function loadTownIndex(checkpoint: Checkpoint = asyncNoop): Promise<TownIndex> {
  const { default: zones } = await import('../../generated/zones.json');
  townIndex ??= createTownIndex(await loadTable(townChunks, checkpoint), zones);
  return townIndex;
}
