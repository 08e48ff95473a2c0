import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PhotoAccess } from '../../platform/photoLibrary';
import {
  useOpenSettingsMutation,
  useRequestPhotoPermissionMutation,
} from '../../store/photoLibraryApi';

/** `PhotoAccessState` promises that photos never leave the phone, which is not true of a show. */
export function PhotoAccessPrompt({ access }: { access: PhotoAccess }): ReactElement {
  const [requestPermission] = useRequestPhotoPermissionMutation();
  const [openSettings] = useOpenSettingsMutation();
  return (
    <EmptyState
      icon={ImageOff}
      title="Photo access is off"
      message="Wayprint needs it to put this trip’s photos on the big screen.">
      {access === 'undetermined' ? (
        <Button label="Allow photo access" onPress={requestPermission} />
      ) : (
        <Button label="Open settings" icon={Settings} onPress={openSettings} />
      )}
    </EmptyState>
  );
}
