import { getEditableStops } from '../database/stops';
import type { EditableStop } from '../domain/edit/editableStop';
import type { CountProgress } from '../domain/progress';
import type { StopWithPhotos } from '../domain/trips/tripSummary';
import {
  mergeStops,
  renameStop,
  setStopInTransit,
  splitStop,
  type StopEdit,
  type StopMerge,
  type StopRename,
  type StopSplit,
  type TransitChange,
  undoStopEdit,
} from '../services/edit/editStops';
import { renameTrip, type TripRename } from '../services/edit/renameTrip';
import {
  type DatesChange,
  type RescanResult,
  rescanTrip,
  restoreTripDates,
} from '../services/edit/rescanTrip';
import { requireStopWithPhotos } from '../services/trips/requireRecords';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';

export const editApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEditableStops: build.query<EditableStop[], string>({
      query: tripId => context => getEditableStops(context.database, tripId),
      structuralSharing: false,
      providesTags: ['Trips'],
    }),
    getStopWithPhotos: build.query<StopWithPhotos, string>({
      query: stopId => context => requireStopWithPhotos(context.database, stopId),
      providesTags: ['Trips'],
    }),
    renameTrip: build.mutation<void, TripRename>({
      query: rename => context => renameTrip(context.database, rename),
      invalidatesTags: ['Trips'],
    }),
    restoreTripDates: build.mutation<void, DatesChange>({
      query: change => context => restoreTripDates(context.database, change),
      invalidatesTags: ['Trips'],
    }),
    mergeStops: build.mutation<StopEdit, StopMerge>({
      query: merge => context => mergeStops(context.database, merge),
      invalidatesTags: ['Trips'],
    }),
    splitStop: build.mutation<StopEdit, StopSplit>({
      query: split => context => splitStop(context.database, split),
      invalidatesTags: ['Trips'],
    }),
    renameStop: build.mutation<StopEdit, StopRename>({
      query: rename => context => renameStop(context.database, rename),
      invalidatesTags: ['Trips'],
    }),
    setStopInTransit: build.mutation<StopEdit, TransitChange>({
      query: change => context => setStopInTransit(context.database, change),
      invalidatesTags: ['Trips'],
    }),
    undoStopEdit: build.mutation<void, StopEdit>({
      query: edit => context => undoStopEdit(context.database, edit),
      invalidatesTags: ['Trips'],
    }),
  }),
});

export const {
  useGetEditableStopsQuery,
  useGetStopWithPhotosQuery,
  useRenameTripMutation,
  useRestoreTripDatesMutation,
  useMergeStopsMutation,
  useSplitStopMutation,
  useRenameStopMutation,
  useSetStopInTransitMutation,
  useUndoStopEditMutation,
} = editApi;

export const useRescanTripTask = createTaskHook<DatesChange, RescanResult, CountProgress>(
  rescanTrip,
  {
    invalidatesTags: ['Trips'],
  },
);
