import type { ApiClient } from './client';
import type { AccountResponse } from './schema';

const EXPORT_TIMEOUT_MS = 300_000;

export async function fetchAccount(api: ApiClient): Promise<AccountResponse> {
  return (await api.get<AccountResponse>('/account')).data;
}

/** Resolves with the JSON text of an `AccountExport`. */
export async function fetchAccountExport(api: ApiClient): Promise<string> {
  const response = await api.get<string>('/account/export', {
    responseType: 'text',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return response.data;
}

export async function deleteRemoteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}
