import type { MedalSummary } from '../domain/awards/medal';
import { getMedals, getNewMedals } from '../services/awards/getMedals';
import { baseApi } from './baseApi';

export const awardsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMedals: build.query<MedalSummary[], void>({
      query: () => context => getMedals(context.database),
      structuralSharing: false,
      providesTags: ['Trips'],
      // The tab unsubscribes when it loses focus. Coming back without an edit should cost nothing.
      keepUnusedDataFor: Infinity,
    }),
    getNewMedals: build.query<MedalSummary[], string>({
      query: tripId => context => getNewMedals(context.database, tripId),
      providesTags: ['Trips'],
    }),
  }),
});

export const { useGetMedalsQuery, useGetNewMedalsQuery } = awardsApi;
