import { sortBy } from 'es-toolkit';

import { isAwardEarned } from '../../database/awards';
import { getPhotosFromStop } from '../../database/photoRanges';
import { findVisibleStop, getCandidateStops } from '../../database/placeStops';
import type { Database } from '../../database/schema';
import {
  isSamePlace,
  type PlaceVisit,
  type VisitedPlace,
} from '../../domain/placeCard/visitedPlace';
import { getLandmarkTitle } from '../../domain/places/placeId';
import type { Stop, TripPhoto } from '../../domain/records';
import { getAwardId } from '../../domain/trips/recordIds';
import { UserError } from '../errors';

function getAssetKey({ assetId, takenAt }: TripPhoto): string {
  return `${assetId}@${takenAt}`;
}

/** An asset that overlapping trips share is listed once, by preference under the trip of `stop`. */
async function getVisits(database: Database, stop: Stop): Promise<PlaceVisit[]> {
  const candidateStops = await getCandidateStops(database, stop);
  const visitedStops = candidateStops.filter(candidate => isSamePlace(stop, candidate));
  const visits: PlaceVisit[] = [];
  const listedAssetKeys = new Set<string>();
  for (const visitedStop of sortBy(visitedStops, [({ tripId }) => tripId !== stop.tripId])) {
    const { id: stopId, tripTitle, photoCount } = visitedStop;
    const stopPhotos = await getPhotosFromStop(database, visitedStop, {
      offset: 0,
      limit: photoCount,
    });
    const photos = stopPhotos.filter(photo => !listedAssetKeys.has(getAssetKey(photo)));
    photos.forEach(photo => listedAssetKeys.add(getAssetKey(photo)));
    if (photos.length > 0) {
      visits.push({ stopId, tripTitle, photos });
    }
  }
  return sortBy(visits, [visit => visit.photos[0].takenAt]);
}

export async function getVisitedPlace(database: Database, stopId: string): Promise<VisitedPlace> {
  const stop = await findVisibleStop(database, stopId);
  if (!stop) {
    throw new UserError('stop_not_found', 'This place is no longer part of a trip.');
  }
  const key = getLandmarkTitle(stop.placeId);
  return {
    stop,
    visits: await getVisits(database, stop),
    hasMedal:
      key !== null && (await isAwardEarned(database, getAwardId({ kind: 'landmark', key }))),
  };
}
