import { compact } from 'es-toolkit';

import { formatCount } from '../format';

export interface ImportSummary {
  addedTripCount: number;
  updatedTripCount: number;
  photoCount: number;
  bookCount: number;
  pinCount: number;
}

/** "2 trips added, 140 photos, 1 pin", or an empty string when nothing changed. */
export function formatImportSummary(summary: ImportSummary): string {
  const { addedTripCount, updatedTripCount, photoCount, bookCount, pinCount } = summary;
  return compact([
    addedTripCount > 0 && `${formatCount(addedTripCount, 'trip')} added`,
    updatedTripCount > 0 && `${formatCount(updatedTripCount, 'trip')} updated`,
    photoCount > 0 && formatCount(photoCount, 'photo'),
    bookCount > 0 && formatCount(bookCount, 'book'),
    pinCount > 0 && formatCount(pinCount, 'pin'),
  ]).join(', ');
}
