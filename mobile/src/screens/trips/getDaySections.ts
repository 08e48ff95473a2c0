import { groupBy } from 'es-toolkit';

import type { PhotoSection } from '../../components/PhotoGrid';
import {
  formatPhotosHeading,
  type PrintPhoto,
  type PrintSource,
} from '../../domain/print/printPhoto';

export function getDaySections({ trip, photos }: PrintSource): PhotoSection<PrintPhoto>[] {
  return Object.values(groupBy(photos, photo => photo.date)).map(dayPhotos => ({
    heading: formatPhotosHeading(dayPhotos, trip.startDate),
    photos: dayPhotos,
  }));
}
