import { sumBy, uniq } from 'es-toolkit';

import { getCityOrStopName } from '../map/labelStops';
import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { PrintPhoto } from '../print/printPhoto';
import { findCoverPhoto, type PrintSource } from '../print/printSource';
import {
  type BookPage,
  MAX_BOOK_PAGE_COUNT,
  MAX_CAPTION_LENGTH,
  type PageLayout,
  type Stop,
} from '../records';
import { paginatePhotos } from './paginatePhotos';
import { thinBursts } from './thinBursts';

const LAYOUT_BY_PHOTO_COUNT: Record<number, PageLayout> = {
  0: 'map',
  1: 'one',
  2: 'two',
  4: 'four',
};

export interface AutomaticBook {
  pages: BookPage[];
  /** Photos that the page limit left out. Thinned bursts do not count. */
  omittedPhotoCount: number;
}

/** Falls back to the first part when the result is too long for a caption. */
function joinCaptionParts(parts: string[], separator: string): string {
  const caption = uniq(parts).join(separator);
  return caption.length <= MAX_CAPTION_LENGTH ? caption : parts[0];
}

/** The traveller's own captions, or else "Trevi Fountain and Pantheon". */
function suggestCaption(photos: PrintPhoto[]): string {
  const captions = photos.map(photo => photo.caption).filter(caption => caption !== '');
  const stopNames = photos.map(photo => photo.stopName);
  return captions.length > 0
    ? joinCaptionParts(captions, '\n')
    : joinCaptionParts(stopNames, ' and ');
}

/** "Rome to Venice", or "From Rome and back" for a round trip. */
function suggestRouteCaption(stops: Stop[]): string {
  const names = stops.filter(stop => !stop.inTransit).map(getCityOrStopName);
  if (names.every(name => name === names[0])) {
    return names.at(0) ?? '';
  }
  const ends = [names[0], names[names.length - 1]];
  return ends[0] === ends[1] ? `From ${ends[0]} and back` : joinCaptionParts(ends, ' to ');
}

function createPage(photos: PrintPhoto[], caption: string): BookPage {
  const photoIds = photos.map(photo => photo.id);
  return { layout: LAYOUT_BY_PHOTO_COUNT[photos.length], photoIds, caption, style: 'normal' };
}

function countPhotos(groups: PrintPhoto[][]): number {
  return sumBy(groups, group => group.length);
}

/** A cover, the route, then the trip by day and stop. */
export async function createAutomaticBook(
  source: PrintSource,
  checkpoint: Checkpoint,
): Promise<AutomaticBook> {
  const coverPhoto = findCoverPhoto(source);
  const openingPages = [
    // A cover without a caption shows the trip's title, also after the trip is renamed.
    createPage(coverPhoto ? [coverPhoto] : [], ''),
    createPage([], suggestRouteCaption(source.stops)),
  ];
  const days = await mapInBatches(source.days, day => thinBursts(day.photos), {
    batchSize: 1,
    checkpoint,
  });
  const maxPageCount = MAX_BOOK_PAGE_COUNT - openingPages.length;
  const photoGroups = await paginatePhotos(days, maxPageCount, checkpoint);
  return {
    pages: [...openingPages, ...photoGroups.map(group => createPage(group, suggestCaption(group)))],
    omittedPhotoCount: countPhotos(days) - countPhotos(photoGroups),
  };
}
