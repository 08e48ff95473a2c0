import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/format';
import { canListPhotos } from '../../../platform/photoLibrary';
import type { LibraryStatus } from '../../../services/library/checkTripLibrary';
import { useAccessAction } from './useAccessAction';

function describePlaceholders({ permission, placeholderCount }: LibraryStatus): {
  title: string;
  message: string;
} {
  const photoCount = formatCount(placeholderCount, 'photo');
  if (!canListPhotos(permission)) {
    return { title: 'Photo access is off.', message: 'Turn it on to see this trip’s photos.' };
  }
  if (!permission.canReadLocation) {
    return {
      title: 'Photo locations are hidden.',
      message: `Wayprint needs them to find ${photoCount}.`,
    };
  }
  if (permission.access === 'limited') {
    return { title: 'Limited access.', message: `Wayprint can’t see ${photoCount} of this trip.` };
  }
  return {
    title: `${formatCount(placeholderCount, 'photo wasn’t', 'photos weren’t')} found on this phone.`,
    message:
      'Wayprint keeps your route and captions. Photos appear once they’re in this phone’s library.',
  };
}

/** Explains why the trip shows placeholders, and offers the access that would replace them. */
export function PlaceholderBanner({ status }: { status: LibraryStatus }): ReactElement {
  const action = useAccessAction(status.permission);
  return (
    <Banner
      icon={ImageOff}
      tone={action ? 'warning' : 'accent'}
      action={action}
      {...describePlaceholders(status)}
    />
  );
}
