import { getPins } from '../database/pins';
import type { PinDraft } from '../domain/pins/pinForm';
import type { Pin } from '../domain/records';
import { deletePin, savePin } from '../services/pins/editPins';
import { baseApi } from './baseApi';

export const { useGetPinsQuery, useSavePinMutation, useDeletePinMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getPins: build.query<Pin[], void>({
        query: () => context => getPins(context.database),
        providesTags: ['Pins'],
      }),
      savePin: build.mutation<string, PinDraft>({
        query: draft => context => savePin(context.database, draft),
        invalidatesTags: ['Pins'],
      }),
      deletePin: build.mutation<void, string>({
        query: pinId => context => deletePin(context.database, pinId),
        invalidatesTags: ['Pins'],
      }),
    }),
  });
