import { type ApiClient, createTokenConfig } from './client';
import type { AccountResponse } from './schema';

const EXPORT_TIMEOUT_MS = 300_000;

export async function fetchAccount(api: ApiClient, token: string): Promise<AccountResponse> {
  return (await api.get<AccountResponse>('/account', createTokenConfig(token))).data;
}

/** Resolves with the JSON text of an `AccountExport`. */
export async function fetchAccountExport(api: ApiClient, token: string): Promise<string> {
  const response = await api.get<string>('/account/export', {
    ...createTokenConfig(token),
    responseType: 'text',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return response.data;
}

export async function deleteRemoteAccount(api: ApiClient, token: string): Promise<void> {
  await api.delete('/account', createTokenConfig(token));
}
