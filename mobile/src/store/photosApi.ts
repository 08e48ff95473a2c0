import {
  type CaptionChange,
  type CoverChange,
  setCaption,
  setCoverPhoto,
  setPhotosHidden,
  type VisibilityChange,
} from '../services/photos/editPhotos';
import { baseApi } from './baseApi';

/** The part of `Trips` that a query with captions provides, so that a caption reloads no route. */
export const CAPTIONS_TAG = { type: 'Trips', id: 'captions' } as const;

export const { useSetCaptionMutation, useSetPhotosHiddenMutation, useSetCoverPhotoMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      setCaption: build.mutation<void, CaptionChange>({
        query: change => context => setCaption(context.database, change),
        invalidatesTags: [CAPTIONS_TAG],
      }),
      setPhotosHidden: build.mutation<void, VisibilityChange>({
        query: change => context => setPhotosHidden(context.database, change),
        invalidatesTags: ['Trips'],
      }),
      setCoverPhoto: build.mutation<void, CoverChange>({
        query: change => context => setCoverPhoto(context.database, change),
        invalidatesTags: ['Trips'],
      }),
    }),
  });
