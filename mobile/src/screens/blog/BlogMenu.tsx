import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { useSnackbar } from '../../components/Snackbar';
import type { Photo, TripSummary } from '../../domain/trips/tripSummary';
import { useRootNavigation } from '../../navigation/routes';
import { useSetCoverPhotoMutation, useSetPhotosHiddenMutation } from '../../store/photosApi';
import { getErrorMessage } from '../../store/serviceError';

interface BlogMenuProps {
  trip: TripSummary;
  photo: Photo;
  onEditCaption: () => void;
  /** Called when Undo has shown the hidden photo again. */
  onRestore: () => void;
}

export function BlogMenu({ trip, photo, onEditCaption, onRestore }: BlogMenuProps): ReactElement {
  const { tripId, id: photoId } = photo;
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const [setCoverPhoto] = useSetCoverPhotoMutation();
  const [setPhotosHidden] = useSetPhotosHiddenMutation();
  const noun = photo.isVideo ? 'video' : 'photo';

  async function setAsCover(): Promise<void> {
    const { error } = await setCoverPhoto({ tripId, photoId });
    showSnackbar({ text: error ? getErrorMessage(error) : 'This is now the trip’s cover' });
  }

  async function restorePhoto(): Promise<void> {
    const { error } = await setPhotosHidden({ tripId, photoIds: [photoId], hidden: false });
    if (error) {
      showSnackbar({ text: getErrorMessage(error) });
    } else {
      onRestore();
    }
  }

  async function hidePhoto(): Promise<void> {
    const { error } = await setPhotosHidden({ tripId, photoIds: [photoId], hidden: true });
    const text = photo.isVideo ? 'Video hidden' : 'Photo hidden';
    showSnackbar(
      error
        ? { text: getErrorMessage(error) }
        : { text, action: { label: 'Undo', onPress: restorePhoto } },
    );
  }

  const hasImage = photo.uri !== null && !photo.isVideo;
  const actions: (MenuAction | false)[] = [
    {
      icon: Pencil,
      label: photo.caption === '' ? 'Add caption' : 'Edit caption',
      onPress: onEditCaption,
    },
    hasImage &&
      trip.coverPhotoId !== photoId && {
        icon: ImageIcon,
        label: 'Set as cover',
        onPress: setAsCover,
      },
    hasImage && {
      icon: Mail,
      label: 'Make a postcard',
      onPress: () => navigation.navigate('Postcard', { tripId, photoId }),
    },
    {
      icon: Share,
      label: hasImage ? 'Share' : 'Share trip',
      onPress: () => navigation.navigate('ShareTrip', { tripId, photoId }),
    },
    {
      icon: EyeOff,
      label: `Hide ${noun}`,
      description: 'It stays in your library',
      onPress: hidePhoto,
    },
  ];
  return <ActionMenu title={`This ${noun}`} actions={actions.filter(action => action !== false)} />;
}
