import { dismissDates, getOpenSuggestions, restoreDates } from '../database/suggestedTrips';
import type { SuggestedTrip } from '../domain/suggestions/suggestedTrip';
import { addSuggestedTrips } from '../services/suggestions/addSuggestedTrips';
import {
  findRecentTrips,
  findTrips,
  type FindTripsProgress,
} from '../services/suggestions/findTrips';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';

export const {
  useGetSuggestionsQuery,
  useDismissSuggestionMutation,
  useRestoreSuggestionMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getSuggestions: build.query<SuggestedTrip[], void>({
      query: () => context => getOpenSuggestions(context.database),
      providesTags: ['Suggestions', 'Trips'],
    }),
    dismissSuggestion: build.mutation<void, SuggestedTrip>({
      query: suggestion => context => dismissDates(context.database, suggestion),
      invalidatesTags: ['Suggestions'],
    }),
    restoreSuggestion: build.mutation<void, SuggestedTrip>({
      query: suggestion => context => restoreDates(context.database, suggestion),
      invalidatesTags: ['Suggestions'],
    }),
  }),
});

export const useFindTripsTask = createTaskHook<void, void, FindTripsProgress>(
  (context, _input, options) => findTrips(context, options),
  { invalidatesTags: ['Suggestions'] },
);

export const useFindRecentTripsTask = createTaskHook<void, void, never>(
  (context, _input, { signal }) => findRecentTrips(context, signal),
  { invalidatesTags: ['Suggestions'] },
);

export const useAddSuggestedTripsTask = createTaskHook(addSuggestedTrips, {
  invalidatesTags: ['Trips'],
});
