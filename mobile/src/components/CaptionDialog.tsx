import type { ReactElement } from 'react';

import { MAX_CAPTION_LENGTH, type TripPhoto } from '../domain/records';
import { useSetCaptionMutation } from '../store/photosApi';
import { TextInputDialog } from './TextInputDialog';

interface CaptionDialogProps {
  photo: Pick<TripPhoto, 'id' | 'caption'>;
  onClose: () => void;
}

export function CaptionDialog({ photo, onClose }: CaptionDialogProps): ReactElement {
  const [setCaption] = useSetCaptionMutation();
  return (
    <TextInputDialog
      title={photo.caption === '' ? 'Add a caption' : 'Edit caption'}
      label="Caption"
      hint={`Up to ${MAX_CAPTION_LENGTH} characters`}
      placeholder="What do you want to remember?"
      multiline
      maxLength={MAX_CAPTION_LENGTH}
      initialValue={photo.caption}
      onSave={caption => setCaption({ photoId: photo.id, caption })}
      onClose={onClose}
    />
  );
}
