import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import type { PhotoPermission } from '../platform/photoLibrary';
import {
  useOpenSettingsMutation,
  useRequestPhotoPermissionMutation,
} from '../store/photoLibraryApi';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Explains a `permission` that blocks scanning, and offers the way to grant it. */
export function PhotoAccessState({ permission }: { permission: PhotoPermission }): ReactElement {
  const [requestPermission] = useRequestPhotoPermissionMutation();
  const [openSettings] = useOpenSettingsMutation();
  const settingsButton = <Button label="Open settings" icon={Settings} onPress={openSettings} />;

  if (permission.access === 'undetermined') {
    return (
      <EmptyState
        icon={Images}
        title="Wayprint needs your photos"
        message="It reads when and where each one was taken. They never leave this phone.">
        <Button label="Allow photo access" onPress={requestPermission} />
      </EmptyState>
    );
  }
  if (permission.access === 'denied') {
    return (
      <EmptyState
        icon={ImageOff}
        title="Photo access is off"
        message="Turn it on in Settings to build trips from your photos. They never leave this phone.">
        {settingsButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MapPinOff}
      title="Photo locations are hidden"
      message="Wayprint can see your photos, but not where they were taken. In Settings, turn photo access off and on again.">
      {settingsButton}
      <Button label="Ask me again" variant="text" onPress={requestPermission} />
    </EmptyState>
  );
}
