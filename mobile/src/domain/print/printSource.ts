import { groupConsecutive } from '../groupConsecutive';
import { type Checkpoint, forEachInBatches, mapInBatches } from '../mapInBatches';
import type { Stop } from '../records';
import { toLocalDate } from '../time';
import type { Photo, TripDetail } from '../trips/tripSummary';
import { formatPhotosHeading, type PrintPhoto } from './printPhoto';

const PHOTOS_PER_BATCH = 250;
const DAYS_PER_BATCH = 20;

export interface PrintDay {
  heading: string;
  photos: PrintPhoto[];
}

/** A trip with the photos that can be printed: visible, and no videos. */
export interface PrintSource extends TripDetail {
  /** In time order, and only those that this phone holds. */
  photos: PrintPhoto[];
  /** The same photos by their local day. */
  days: PrintDay[];
  /** Also has the photos that only another phone holds, which a synced book can refer to. */
  photosById: Map<string, PrintPhoto>;
}

function toPrintPhoto(photo: Photo, stop: Stop): PrintPhoto {
  const { id, uri, width, height, caption, takenAt, utcOffsetMinutes, stopId } = photo;
  return {
    id,
    uri,
    width,
    height,
    caption,
    takenAt,
    utcOffsetMinutes,
    stopId,
    date: toLocalDate(takenAt, utcOffsetMinutes),
    stopName: stop.name,
    city: stop.isInCity && !stop.inTransit ? stop.city : null,
    countryCode: stop.inTransit ? null : stop.countryCode,
  };
}

export function groupByDay(photos: PrintPhoto[]): PrintPhoto[][] {
  return groupConsecutive(photos, (previous, next) => previous.date === next.date);
}

export async function createPrintSource(
  { trip, stops }: TripDetail,
  visiblePhotos: Photo[],
  checkpoint: Checkpoint,
): Promise<PrintSource> {
  const stopsById = new Map(stops.map(stop => [stop.id, stop]));
  const photos: PrintPhoto[] = [];
  const photosById = new Map<string, PrintPhoto>();

  function addPhoto(visiblePhoto: Photo): void {
    const stop = stopsById.get(visiblePhoto.stopId);
    if (stop && !visiblePhoto.isVideo) {
      const photo = toPrintPhoto(visiblePhoto, stop);
      photosById.set(photo.id, photo);
      if (photo.uri !== null) {
        photos.push(photo);
      }
    }
  }

  await forEachInBatches(visiblePhotos, addPhoto, { batchSize: PHOTOS_PER_BATCH, checkpoint });
  await checkpoint();
  const days = await mapInBatches(
    groupByDay(photos),
    dayPhotos => ({ heading: formatPhotosHeading(dayPhotos, trip.startDate), photos: dayPhotos }),
    { batchSize: DAYS_PER_BATCH, checkpoint },
  );
  return { trip, stops, photos, days, photosById };
}

/** The trip's cover, unless it cannot be printed. Undefined when no photo can. */
export function findCoverPhoto({ trip, photos, photosById }: PrintSource): PrintPhoto | undefined {
  const coverPhoto = trip.coverPhoto?.uri ? photosById.get(trip.coverPhoto.id) : undefined;
  return coverPhoto ?? photos.at(0);
}
