import { keyBy } from 'es-toolkit';

import { formatCount, formatDate, formatDateRange, formatLocalTime } from '../format';
import { getCountryName } from '../places/countries';
import type { DistanceUnit } from '../settings';
import { countDays, toLocalDate } from '../time';
import { getTitleSuffix } from '../titleSuffix';
import { formatTripTotals } from '../trips/formatTripTotals';
import { getDayNumber } from '../trips/groupStopsByDay';
import { selectHighlights } from '../trips/selectHighlights';
import type { Photo, TripDetail, TripSummary } from '../trips/tripSummary';
import { MAX_MEDIA_COUNT } from './limits';
import type { Slide } from './showFormat';
import { locateMarker, planSketches, type ShowSketch, type ShowSketches } from './showSketches';

const MAX_NAMED_COUNTRY_COUNT = 4;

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

function planMediaSlides(
  { trip, stops }: TripDetail,
  photos: LocalPhoto[],
  sketches: ShowSketches,
): PlannedSlide<LocalPhoto>[] {
  const stopsById = keyBy(stops, stop => stop.id);
  return photos.map((photo, index) => {
    const stop = stopsById[photo.stopId];
    const sketch = sketches.segmentsByStopId.get(stop.id) ?? sketches.wholeRoute;
    const slide: Slide = {
      kind: photo.isVideo ? 'video' : 'photo',
      overline: formatCaptureTime(photo, trip),
      ...formatHeading(stop.name),
      caption: photo.caption,
      mediaFileName: `${index + 1}.${photo.isVideo ? 'mp4' : 'jpg'}`,
      backdropFileName: photo.isVideo ? null : `${index + 1}-backdrop.jpg`,
      sketchFileName: sketch.fileName,
      marker: locateMarker(sketch, stop),
    };
    return { slide, source: photo, sketch };
  });
}

/** `photos` are the trip's visible photos and videos, in time order. */
export function planShow(detail: TripDetail, photos: Photo[], unit: DistanceUnit): ShowPlan {
  const { trip, stops } = detail;
  const sketches = planSketches(stops, trip.countryCodes);
  // During a sync, a photo can belong to a stop that is not on the route yet.
  const stopIds = new Set(stops.map(stop => stop.id));
  const localPhotos = photos.filter(
    (photo): photo is LocalPhoto => photo.uri !== null && stopIds.has(photo.stopId),
  );
  const stills = localPhotos.filter(photo => !photo.isVideo);
  const cover = stills.find(photo => photo.id === trip.coverPhoto?.id) ?? stills.at(0);

  const titleSlide: Slide = {
    kind: 'title',
    overline: `${formatDateRange(trip)} · ${formatCount(countDays(trip), 'day')}`,
    ...formatHeading(trip.title),
    caption: formatCountries(trip),
    mediaFileName: 'cover.jpg',
    backdropFileName: 'cover-backdrop.jpg',
    sketchFileName: sketches.wholeRoute.fileName,
    marker: null,
  };
  const closingSlide: Slide = {
    ...titleSlide,
    kind: 'closing',
    overline: 'thanks for watching',
    caption: formatTripTotals(trip, unit),
    mediaFileName: null,
    sketchFileName: sketches.closingRoute.fileName,
  };
  return {
    title: { slide: titleSlide, source: cover, sketch: sketches.wholeRoute },
    media: planMediaSlides(detail, selectHighlights(localPhotos, MAX_MEDIA_COUNT), sketches),
    closing: { slide: closingSlide, source: cover, sketch: sketches.closingRoute },
    totalCount: photos.length,
    localCount: localPhotos.length,
  };
}

/** In the order of the manifest's `slides`. */
export function listPlannedSlides({ title, media, closing }: ShowPlan): PlannedSlide[] {
  return [title, ...media, closing];
}
