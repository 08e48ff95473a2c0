import { useGetPhotoPermissionQuery } from '../store/photoLibraryApi';

/** A value that changes whenever the photo library or the access to it may have changed. */
export function useLibraryRevision(): number | undefined {
  return useGetPhotoPermissionQuery().fulfilledTimeStamp;
}
