import type { PhotoPermission } from '../platform/photoLibrary';
import { baseApi } from './baseApi';

export const {
  useGetPhotoPermissionQuery,
  useRequestPhotoPermissionMutation,
  useSelectMorePhotosMutation,
  useOpenSettingsMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPhotoPermission: build.query<PhotoPermission, void>({
      query: () => context => context.device.photoLibrary.getPermission(),
      providesTags: ['PhotoLibrary'],
    }),
    requestPhotoPermission: build.mutation<PhotoPermission, void>({
      query: () => context => context.device.photoLibrary.requestPermission(),
      invalidatesTags: ['PhotoLibrary'],
    }),
    selectMorePhotos: build.mutation<void, void>({
      query: () => context => context.device.photoLibrary.selectMorePhotos(),
      invalidatesTags: ['PhotoLibrary'],
    }),
    openSettings: build.mutation<void, void>({
      query: () => context => context.device.photoLibrary.openSettings(),
    }),
  }),
});
