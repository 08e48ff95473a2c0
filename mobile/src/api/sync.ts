import { type ApiClient, createTokenConfig } from './client';
import type { SyncRequest, SyncResponse } from './schema';

export async function postSync(
  api: ApiClient,
  token: string,
  body: SyncRequest,
): Promise<SyncResponse> {
  return (await api.post<SyncResponse>('/sync', body, createTokenConfig(token))).data;
}
