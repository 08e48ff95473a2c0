import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ServiceContext } from '../services/context';
import { type ServiceError, toServiceError } from './serviceError';

/** What an endpoint's `query` returns: the service call to run. */
type ServiceCall = (
  context: ServiceContext,
  signal: AbortSignal,
  cachedResult: unknown,
) => Promise<unknown>;

function getCachedResult({ getState, queryCacheKey = '' }: BaseQueryApi): unknown {
  const { api } = getState() as { api: { queries: Partial<Record<string, { data?: unknown }>> } };
  return api.queries[queryCacheKey]?.data;
}

const runServiceCall: BaseQueryFn<ServiceCall, unknown, ServiceError> = async (
  serviceCall,
  api,
) => {
  try {
    const result = await serviceCall(api.extra as ServiceContext, api.signal, getCachedResult(api));
    // RTK Query takes undefined for a missing result, and Immer would walk all of an unfrozen one.
    return { data: Object.freeze(result ?? null) };
  } catch (error) {
    return { error: toServiceError(error) };
  }
};

/** `Trips` also covers stops, photos, and all that is derived from them, such as awards. */
const CACHE_TAGS = [
  'Trips',
  'Pins',
  'Books',
  'PhotoLibrary',
  'Suggestions',
  'Account',
  'Feedback',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

/** What a pull, a restore or a change of account can make outdated. */
export const RECORD_TAGS: CacheTag[] = ['Trips', 'Pins', 'Books'];

/** Each area adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: runServiceCall,
  tagTypes: CACHE_TAGS,
  // Reading SQLite again is cheap, and a closed screen's photos should not stay in memory.
  keepUnusedDataFor: 0,
  // By default no query reloads while any is pending, such as one that waits for the server.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
