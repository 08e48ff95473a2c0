import { getVisiblePhotos } from '../../database/photos';
import type { Database } from '../../database/schema';
import { type BookDraft, createBookDraft } from '../../domain/book/bookDraft';
import type { Checkpoint } from '../../domain/mapInBatches';
import { createPrintSource, type PrintSource } from '../../domain/print/printSource';
import { createTravelCard, type TravelCardDraft } from '../../domain/print/travelCardLayout';
import { getTripDetail } from '../trips/getTripDetail';

export async function getPrintSource(
  database: Database,
  tripId: string,
  checkpoint: Checkpoint,
): Promise<PrintSource> {
  const detail = await getTripDetail(database, tripId);
  const photos = await getVisiblePhotos(database, tripId, checkpoint);
  return createPrintSource(detail, photos, checkpoint);
}

export async function getBookDraft(
  database: Database,
  tripId: string,
  checkpoint: Checkpoint,
): Promise<BookDraft> {
  return createBookDraft(await getPrintSource(database, tripId, checkpoint), checkpoint);
}

export async function getTravelCardDraft(
  database: Database,
  tripId: string,
  checkpoint: Checkpoint,
): Promise<TravelCardDraft> {
  return createTravelCard(await getTripDetail(database, tripId), checkpoint);
}
