import type { PlaceResponse } from '../api/schema';
import type { VisitedPlace } from '../domain/placeCard/visitedPlace';
import { getVisitedPlace } from '../services/places/getVisitedPlace';
import { findCachedPlaceDetails, refreshPlaceDetails } from '../services/places/placeDetails';
import { baseApi } from './baseApi';

export const { useGetVisitedPlaceQuery, useGetCachedPlaceDetailsQuery, useFetchPlaceDetailsQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getVisitedPlace: build.query<VisitedPlace, string>({
        query: stopId => context => getVisitedPlace(context.database, stopId),
        providesTags: ['Trips'],
      }),
      getCachedPlaceDetails: build.query<PlaceResponse | null, string>({
        query: placeId => context => findCachedPlaceDetails(context.device.storage, placeId),
      }),
      fetchPlaceDetails: build.query<PlaceResponse, string>({
        query: placeId => context => refreshPlaceDetails(context, placeId),
        providesTags: ['Account'],
      }),
    }),
  });
