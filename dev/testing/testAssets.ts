import type { AssetLocation, LibraryAsset } from '../../mobile/src/domain/assets';
import type { DateRange } from '../../mobile/src/domain/time';

export const EIFFEL_TOWER = { lat: 48.8584, lon: 2.2945 };
export const COLOSSEUM = { lat: 41.8902, lon: 12.4922 };
export const TREVI_FOUNTAIN = { lat: 41.9009, lon: 12.4833 };

export function createTestAsset(
  takenAtIso: string,
  location: AssetLocation | null,
  overrides: Partial<LibraryAsset> = {},
): LibraryAsset {
  const id = overrides.id ?? `asset-${takenAtIso}`;
  return {
    id,
    uri: `asset://${id}`,
    takenAt: Date.parse(takenAtIso),
    location,
    width: 4000,
    height: 3000,
    isVideo: false,
    ...overrides,
  };
}

export const PARIS_AND_ROME_DATES: DateRange = { startDate: '2026-05-10', endDate: '2026-05-14' };

/** Three stops with three, two and one photo. */
export const PARIS_AND_ROME_ASSETS: LibraryAsset[] = [
  createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER),
  createTestAsset('2026-05-10T08:05:00Z', EIFFEL_TOWER),
  createTestAsset('2026-05-10T08:10:00Z', EIFFEL_TOWER),
  createTestAsset('2026-05-13T08:00:00Z', COLOSSEUM),
  createTestAsset('2026-05-13T08:05:00Z', COLOSSEUM),
  createTestAsset('2026-05-14T16:00:00Z', TREVI_FOUNTAIN),
];
