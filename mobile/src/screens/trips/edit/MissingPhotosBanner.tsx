import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/format';

export function MissingPhotosBanner({
  missingCount,
}: {
  missingCount: number;
}): ReactElement | null {
  if (missingCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={ImageOff}
      tone="accent"
      title={`${formatCount(missingCount, 'photo is', 'photos are')} no longer on this phone.`}
      message="Photos that you restore come back here."
    />
  );
}
