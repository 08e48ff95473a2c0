import axios, { type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { ErrorCode, ErrorResponse } from './schema';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = AxiosInstance;

/** A request that the server refused, or that got no reply. */
export class ApiError extends Error {
  /** The HTTP status, or null when no reply arrived. */
  readonly status: number | null;
  /** The server's error code, or null when the reply has none. */
  readonly code: ErrorCode | null;

  constructor({ response, message }: AxiosError<Partial<ErrorResponse> | undefined>) {
    super(response?.data?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
  }
}

export function createTokenConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Adds the token from `getToken` to each request that does not bring its own. */
export function createApiClient(
  baseURL: string,
  getToken: () => Promise<string | null>,
): ApiClient {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.request.use(async request => {
    const token = request.headers.hasAuthorization() ? null : await getToken();
    if (token !== null) {
      request.headers.setAuthorization(`Bearer ${token}`);
    }
    return request;
  });
  client.interceptors.response.use(undefined, (error: AxiosError<Partial<ErrorResponse>>) => {
    throw new ApiError(error);
  });
  return client;
}
