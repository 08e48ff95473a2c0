import { getVisiblePhotos } from '../database/photos';
import { getTripSummaries } from '../database/trips';
import type { CountProgress } from '../domain/progress';
import type { DateRange } from '../domain/time';
import type { RouteDraft } from '../domain/trips/routeDraft';
import type { Photo, TripDetail, TripSummary } from '../domain/trips/tripSummary';
import { createCheckpoint } from '../services/scheduling';
import { createTrip, type NewTrip } from '../services/trips/createTrip';
import { deleteTrip } from '../services/trips/deleteTrip';
import { getTripDetail } from '../services/trips/getTripDetail';
import { type ScanProgress, scanRoute } from '../services/trips/scanRoute';
import { shareRoute } from '../services/trips/shareRoute';
import { suggestTripDates } from '../services/trips/suggestTripDates';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';
import { CAPTIONS_TAG } from './photosApi';
import { reuseCachedTrip } from './reuseCachedTrip';

export const tripsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTrips: build.query<TripSummary[], void>({
      query: () => context => getTripSummaries(context.database),
      providesTags: ['Trips'],
    }),
    getTrip: build.query<TripDetail, string>({
      query: tripId => async (context, _signal, cachedDetail) => {
        const detail = await getTripDetail(context.database, tripId);
        return cachedDetail ? reuseCachedTrip(cachedDetail as TripDetail, detail) : detail;
      },
      structuralSharing: false,
      providesTags: ['Trips'],
    }),
    getTripPhotos: build.query<Photo[], string>({
      query: tripId => (context, signal) =>
        getVisiblePhotos(context.database, tripId, createCheckpoint(signal)),
      // Comparing thousands of items with the cached ones would block the UI.
      structuralSharing: false,
      providesTags: [CAPTIONS_TAG],
    }),
    getSuggestedDates: build.query<DateRange, void>({
      query: () => context => suggestTripDates(context.device.photoLibrary),
    }),
    shareRoute: build.mutation<void, string>({
      query: tripId => context => shareRoute(context, tripId),
    }),
    deleteTrip: build.mutation<void, string>({
      query: tripId => context => deleteTrip(context.database, tripId),
      invalidatesTags: ['Trips'],
    }),
  }),
});

export const {
  useGetTripsQuery,
  useGetTripQuery,
  useGetTripPhotosQuery,
  useGetSuggestedDatesQuery,
  useDeleteTripMutation,
  useShareRouteMutation,
} = tripsApi;

export const useScanRouteTask = createTaskHook<DateRange, RouteDraft, ScanProgress>(
  (context, dates, options) => scanRoute(context.device.photoLibrary, dates, options),
);

export const useCreateTripTask = createTaskHook<NewTrip, string, CountProgress>(
  (context, newTrip, options) => createTrip(context.database, newTrip, options),
  { invalidatesTags: ['Trips'] },
);
