import type { ApiClient } from './client';
import type { PlaceResponse } from './schema';

export async function fetchPlace(api: ApiClient, placeId: string): Promise<PlaceResponse> {
  return (await api.get<PlaceResponse>(`/place/${encodeURIComponent(placeId)}`)).data;
}
