import { asyncNoop } from 'es-toolkit';

import { getVisiblePhotos } from '../../mobile/src/database/photos';
import type { LibraryAsset } from '../../mobile/src/domain/assets';
import { planShow, type ShowPlan } from '../../mobile/src/domain/tv/planShow';
import { getTripDetail } from '../../mobile/src/services/trips/getTripDetail';
import { createTestContext, createTestTrip } from './testContext';

/** The show of a trip that is built from `assets`. */
export async function createTestShowPlan(
  assets: LibraryAsset[],
  title?: string,
): Promise<ShowPlan> {
  const context = await createTestContext({ assets });
  const tripId = await createTestTrip(context, { title });
  const detail = await getTripDetail(context.database, tripId);
  return planShow(detail, await getVisiblePhotos(context.database, tripId), 'km', asyncNoop);
}
