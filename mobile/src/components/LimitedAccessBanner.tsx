import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { useGetPhotoPermissionQuery, useSelectMorePhotosMutation } from '../store/photoLibraryApi';
import { Banner } from './Banner';

export function LimitedAccessBanner(): ReactElement | null {
  const { data: permission } = useGetPhotoPermissionQuery();
  const [selectMorePhotos] = useSelectMorePhotosMutation();
  if (permission?.access !== 'limited') {
    return null;
  }
  return (
    <Banner
      icon={Images}
      title="Limited access."
      message="Wayprint sees only the photos you picked."
      action={{ label: 'Pick more', onPress: selectMorePhotos }}
    />
  );
}
