import type { ClusterArea } from '../domain/world/clusterArea';
import type { StopCluster } from '../domain/world/stopCluster';
import type { WorldOverview } from '../domain/world/worldOverview';
import { getStopClusters } from '../services/world/getStopClusters';
import { getWorldOverview } from '../services/world/getWorldOverview';
import { baseApi } from './baseApi';

/** Returning to the tab, or to an area of the map, reads nothing again unless a trip has changed. */
const CACHE_DURATION_SECONDS = 120;

export const worldApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getWorldOverview: build.query<WorldOverview, void>({
      query: () => context => getWorldOverview(context.database),
      providesTags: ['Trips'],
      keepUnusedDataFor: CACHE_DURATION_SECONDS,
    }),
    getStopClusters: build.query<StopCluster[], ClusterArea>({
      query: area => context => getStopClusters(context.database, area),
      providesTags: ['Trips'],
      keepUnusedDataFor: CACHE_DURATION_SECONDS,
    }),
  }),
});

export const { useGetWorldOverviewQuery, useGetStopClustersQuery } = worldApi;
