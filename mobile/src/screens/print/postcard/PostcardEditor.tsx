import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import {
  createPostcard,
  type Postcard,
  type PostcardSide,
} from '../../../domain/postcard/postcard';
import type { PrintPhoto } from '../../../domain/print/printPhoto';
import type { PrintSource } from '../../../domain/print/printSource';
import { useExportPostcardTask, useSharePdfMutation } from '../../../store/printApi';
import { getErrorMessage } from '../../../store/serviceError';
import { EditorLayout } from '../EditorLayout';
import { ExportButton } from '../ExportButton';
import { PhotoHint } from '../PhotoHint';
import { PhotoPicker } from '../PhotoPicker';
import { PhotoStrip } from './PhotoStrip';
import { PostcardOptions, PostcardTextFields } from './PostcardControls';
import { PostcardPreview } from './PostcardPreview';

export const POSTCARD_TITLE = 'Postcard';

const HINTS: Record<PostcardSide, string> = {
  front: 'Tap the photo to change it',
  back: 'Leave the message empty to write by hand',
  both: 'Print double-sided, at actual size',
};

interface PostcardEditorProps {
  source: PrintSource;
  initialPhoto: PrintPhoto;
}

export function PostcardEditor({ source, initialPhoto }: PostcardEditorProps): ReactElement {
  // Only what the traveller has changed, so that an untouched greeting follows the photo.
  const [edits, setEdits] = useState<Partial<Postcard>>({});
  const [hasUnexportedText, setHasUnexportedText] = useState(false);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const [pickedPhoto, setPickedPhoto] = useState(initialPhoto);
  const { state, start } = useExportPostcardTask();
  const [sharePdf, sharing] = useSharePdfMutation();
  const postcard = { ...createPostcard(edits.photo ?? initialPhoto), ...edits };
  const { photo, side } = postcard;
  const error = state.status === 'failed' ? state.error : sharing.error;

  function editPostcard(changes: Partial<Postcard>): void {
    setEdits({ ...edits, ...changes });
    if (changes.caption || changes.message) {
      setHasUnexportedText(true);
    }
  }

  function pickPhoto(nextPhoto: PrintPhoto): void {
    editPostcard({ photo: nextPhoto });
    setPickedPhoto(nextPhoto);
  }

  async function exportAndShare(): Promise<void> {
    const outcome = await start(postcard);
    if (outcome.status === 'succeeded') {
      setHasUnexportedText(side === 'front' && postcard.message !== '');
      await sharePdf(outcome.result.path);
    }
  }

  const strip = side === 'front' && source.photos.length > 1 && (
    <PhotoStrip
      key={pickedPhoto.id}
      photos={source.photos}
      selectedPhoto={photo}
      onSelect={nextPhoto => editPostcard({ photo: nextPhoto })}
    />
  );
  return (
    <>
      <EditorLayout
        title={POSTCARD_TITLE}
        subtitle="A4 · 2 cards"
        exportButton={
          <ExportButton isLoading={state.status === 'running'} onPress={exportAndShare} />
        }
        banner={
          error && (
            <Banner
              icon={TriangleAlert}
              tone="danger"
              title="Nothing was exported."
              message={getErrorMessage(error)}
            />
          )
        }
        preview={
          <PostcardPreview postcard={postcard} onPhotoPress={() => setIsPickingPhoto(true)} />
        }
        hint={<PhotoHint photos={side === 'back' ? [] : [photo]} hint={HINTS[side]} />}
        strip={strip}
        options={<PostcardOptions postcard={postcard} onChange={editPostcard} />}
        textFields={<PostcardTextFields postcard={postcard} onChange={editPostcard} />}
      />
      {isPickingPhoto && (
        <PhotoPicker
          source={source}
          selectedPhotoId={photo.id}
          onSelect={pickPhoto}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedText={hasUnexportedText}
        title="Discard this postcard?"
        message="You haven’t exported what you wrote."
      />
    </>
  );
}
