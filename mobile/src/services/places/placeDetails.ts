import { isNull, omitBy, unionBy } from 'es-toolkit';

import { fetchPlace } from '../../api/places';
import type { PlaceResponse } from '../../api/schema';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { ServiceContext } from '../context';

function getStorageKey(placeId: string): string {
  return `place:${placeId}`;
}

export async function findCachedPlaceDetails(
  storage: KeyValueStorage,
  placeId: string,
): Promise<PlaceResponse | null> {
  const json = await storage.getItem(getStorageKey(placeId));
  return json === null ? null : (JSON.parse(json) as PlaceResponse);
}

/** A source that failed this time must not erase what it delivered before. */
function fillMissingFields(reply: PlaceResponse, cached: PlaceResponse): PlaceResponse {
  const directory = cached.directory ?? reply.directory;
  return {
    ...cached,
    ...omitBy(reply, isNull),
    directory: directory && { ...directory, ...omitBy(reply.directory ?? {}, isNull) },
    attributions: unionBy(reply.attributions, cached.attributions, ({ name }) => name),
    isComplete: cached.isComplete,
  };
}

export async function refreshPlaceDetails(
  { api, device: { storage } }: ServiceContext,
  placeId: string,
): Promise<PlaceResponse> {
  const reply = await fetchPlace(api, placeId);
  const cached = await findCachedPlaceDetails(storage, placeId);
  const details = cached && !reply.isComplete ? fillMissingFields(reply, cached) : reply;
  await storage.setItem(getStorageKey(placeId), JSON.stringify(details));
  return details;
}
