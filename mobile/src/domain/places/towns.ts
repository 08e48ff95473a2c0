import { createTownIndex, type TownIndex } from './townIndex';

let townIndex: TownIndex | undefined;

/** Loads the towns on first use, which keeps them out of app start. */
export async function loadTownIndex(): Promise<TownIndex> {
  townIndex ??= createTownIndex((await import('../../generated/towns.json')).default);
  return townIndex;
}
