import { type AssetSelection, dismissAssets } from '../database/inspectedAssets';
import type { CountProgress } from '../domain/progress';
import { addNewPhotos, type RescanResult } from '../services/edit/rescanTrip';
import {
  checkTripLibrary,
  type LibraryCheck,
  type LibraryStatus,
} from '../services/library/checkTripLibrary';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';

export const { useDismissNewPhotosMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    dismissNewPhotos: build.mutation<void, AssetSelection>({
      query: selection => context => dismissAssets(context.database, selection),
    }),
  }),
});

export const useCheckTripLibraryTask = createTaskHook<LibraryCheck, LibraryStatus, never>(
  checkTripLibrary,
);

export const useAddNewPhotosTask = createTaskHook<AssetSelection, RescanResult, CountProgress>(
  addNewPhotos,
  {
    invalidatesTags: ['Trips'],
  },
);
