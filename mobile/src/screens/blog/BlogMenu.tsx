import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import type { Photo, TripSummary } from '../../domain/trips/tripSummary';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useRootNavigation } from '../../navigation/routes';
import { useSetCoverPhotoMutation, useSetPhotosHiddenMutation } from '../../store/photosApi';

interface BlogMenuProps {
  trip: TripSummary;
  photo: Photo;
  onEditCaption: () => void;
  /** Called after an Undo of hiding the photo. */
  onRestore: () => void;
}

export function BlogMenu({ trip, photo, onEditCaption, onRestore }: BlogMenuProps): ReactElement {
  const { tripId, id: photoId } = photo;
  const navigation = useRootNavigation();
  const showEditResult = useEditFeedback();
  const [setCoverPhoto] = useSetCoverPhotoMutation();
  const [setPhotosHidden] = useSetPhotosHiddenMutation();
  const noun = photo.isVideo ? 'video' : 'photo';

  async function setAsCover(): Promise<void> {
    showEditResult(await setCoverPhoto({ tripId, photoId }), {
      text: 'Cover changed',
      undoEdit: () => setCoverPhoto({ tripId, photoId: trip.coverPhotoId }),
    });
  }

  async function hidePhoto(): Promise<void> {
    const change = { tripId, photoIds: [photoId] };
    showEditResult(await setPhotosHidden({ ...change, hidden: true }), {
      text: photo.isVideo ? 'Video hidden' : 'Photo hidden',
      undoEdit: () => setPhotosHidden({ ...change, hidden: false }).finally(onRestore),
    });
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
