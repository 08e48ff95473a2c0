import type { BannerAction } from '../../../components/Banner';
import type { PhotoPermission } from '../../../platform/photoLibrary';
import {
  useOpenSettingsMutation,
  useRequestPhotoPermissionMutation,
  useSelectMorePhotosMutation,
} from '../../../store/photoLibraryApi';

/** The step that widens `permission`. Undefined when nothing is left to grant. */
export function useAccessAction(permission: PhotoPermission | undefined): BannerAction | undefined {
  const [requestPermission] = useRequestPhotoPermissionMutation();
  const [selectMorePhotos] = useSelectMorePhotosMutation();
  const [openSettings] = useOpenSettingsMutation();

  if (permission?.access === 'undetermined') {
    return { label: 'Allow access', onPress: requestPermission };
  }
  if (permission?.access === 'denied' || permission?.canReadLocation === false) {
    return { label: 'Open settings', onPress: openSettings };
  }
  return permission?.access === 'limited'
    ? { label: 'Pick more', onPress: selectMorePhotos }
    : undefined;
}
