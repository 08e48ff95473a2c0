import { formatCount, formatDate, formatDateRange, formatLocalTime } from '../format';
import { type Checkpoint, mapInBatches } from '../mapInBatches';
import { getCountryName } from '../places/countries';
import type { Stop } from '../records';
import type { DistanceUnit } from '../settings';
import { countDays, toLocalDate } from '../time';
import { getTitleSuffix } from '../titleSuffix';
import { formatTripTotals } from '../trips/formatTripTotals';
import { getDayNumber } from '../trips/groupStopsByDay';
import { selectHighlights } from '../trips/selectHighlights';
import type { Photo, TripDetail, TripSummary } from '../trips/tripSummary';
import { MAX_MEDIA_COUNT } from './limits';
import type { Slide } from './showFormat';
import { locateMarker, planSketches, type ShowSketch } from './showSketches';

const MAX_NAMED_COUNTRY_COUNT = 4;
const SLIDES_PER_BATCH = 25;

type LocalPhoto = Photo & { uri: string };

/** `slide` is served. The rest, which locates the asset and the route, stays on the phone. */
export interface PlannedSlide<Source = LocalPhoto | undefined> {
  slide: Slide;
  source: Source;
  sketch: ShowSketch;
}

export interface ShowPlan {
  title: PlannedSlide;
  media: PlannedSlide<LocalPhoto>[];
  closing: PlannedSlide;
  /** Every visible photo and video of the trip. */
  totalCount: number;
  /** Those that this phone holds. */
  localCount: number;
}

function formatHeading(heading: string): Pick<Slide, 'heading' | 'headingSuffix'> {
  return { heading, headingSuffix: getTitleSuffix(heading) };
}

/** "day 4 · Tue 18 Nov 2025 · 15:30" */
function formatCaptureTime({ takenAt, utcOffsetMinutes }: Photo, trip: TripSummary): string {
  const date = toLocalDate(takenAt, utcOffsetMinutes);
  return [
    `day ${getDayNumber(trip.startDate, date)}`,
    formatDate(date, 'EEE d MMM yyyy'),
    formatLocalTime(takenAt, utcOffsetMinutes),
  ].join(' · ');
}

function formatCountries({ countryCodes }: TripSummary): string {
  return countryCodes.length > MAX_NAMED_COUNTRY_COUNT
    ? `${countryCodes.length} countries`
    : countryCodes.map(getCountryName).join(', ');
}

function createMediaSlide(
  slideIndex: number,
  {
    photo,
    stop,
    trip,
    sketch,
  }: { photo: Photo; stop: Stop; trip: TripSummary; sketch: ShowSketch },
): Slide {
  return {
    kind: photo.isVideo ? 'video' : 'photo',
    overline: formatCaptureTime(photo, trip),
    ...formatHeading(stop.name),
    caption: photo.caption,
    mediaFileName: `${slideIndex}.${photo.isVideo ? 'mp4' : 'jpg'}`,
    backdropFileName: photo.isVideo ? null : `${slideIndex}-backdrop.jpg`,
    sketchFileName: sketch.fileName,
    marker: locateMarker(sketch, stop),
  };
}

function createTitleSlide(trip: TripSummary, sketch: ShowSketch): Slide {
  return {
    kind: 'title',
    overline: `${formatDateRange(trip)} · ${formatCount(countDays(trip), 'day')}`,
    ...formatHeading(trip.title),
    caption: formatCountries(trip),
    mediaFileName: 'cover.jpg',
    backdropFileName: 'cover-backdrop.jpg',
    sketchFileName: sketch.fileName,
    marker: null,
  };
}

function createClosingSlide(trip: TripSummary, sketch: ShowSketch, unit: DistanceUnit): Slide {
  return {
    ...createTitleSlide(trip, sketch),
    kind: 'closing',
    overline: 'thanks for watching',
    caption: formatTripTotals(trip, unit),
    mediaFileName: null,
  };
}

function findCoverPhoto({ coverPhoto }: TripSummary, photos: LocalPhoto[]): LocalPhoto | undefined {
  const stills = photos.filter(photo => !photo.isVideo);
  return stills.find(photo => photo.id === coverPhoto?.id) ?? stills.at(0);
}

/** `photos` are the trip's visible photos and videos, in time order. */
export async function planShow(
  { trip, stops }: TripDetail,
  photos: Photo[],
  unit: DistanceUnit,
  checkpoint: Checkpoint,
): Promise<ShowPlan> {
  const { wholeRoute, closingRoute, segmentsByStopId } = await planSketches(
    stops,
    trip.countryCodes,
    checkpoint,
  );
  await checkpoint();
  const stopsById = new Map(stops.map(stop => [stop.id, stop]));
  await checkpoint();
  // During a sync, a photo can belong to a stop that is not on the route yet.
  const localPhotos = photos.filter(
    (photo): photo is LocalPhoto => photo.uri !== null && stopsById.has(photo.stopId),
  );
  await checkpoint();
  const cover = findCoverPhoto(trip, localPhotos);
  await checkpoint();

  function planMediaSlide([index, photo]: [number, LocalPhoto]): PlannedSlide<LocalPhoto> {
    const sketch = segmentsByStopId.get(photo.stopId) ?? wholeRoute;
    const stop = stopsById.get(photo.stopId)!;
    return {
      slide: createMediaSlide(index + 1, { photo, stop, trip, sketch }),
      source: photo,
      sketch,
    };
  }

  const entries = [...selectHighlights(localPhotos, MAX_MEDIA_COUNT).entries()];
  return {
    title: { slide: createTitleSlide(trip, wholeRoute), source: cover, sketch: wholeRoute },
    media: await mapInBatches(entries, planMediaSlide, { batchSize: SLIDES_PER_BATCH, checkpoint }),
    closing: {
      slide: createClosingSlide(trip, closingRoute, unit),
      source: cover,
      sketch: closingRoute,
    },
    totalCount: photos.length,
    localCount: localPhotos.length,
  };
}

/** In the order of the manifest's `slides`. */
export function listPlannedSlides({ title, media, closing }: ShowPlan): PlannedSlide[] {
  return [title, ...media, closing];
}
