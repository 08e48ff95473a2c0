import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createPostcard, type Postcard } from '../../../domain/postcard/postcard';
import type { PrintPhoto } from '../../../domain/print/printPhoto';
import type { PrintSource } from '../../../domain/print/printSource';
import { useExportPostcardTask, useSharePdfMutation } from '../../../store/printApi';
import { getErrorMessage } from '../../../store/serviceError';
import { spacing } from '../../../theme';
import { EditorLayout } from '../EditorLayout';
import { ExportButton } from '../ExportButton';
import { PhotoPicker } from '../PhotoPicker';
import { PhotoStrip } from './PhotoStrip';
import { PostcardControls } from './PostcardControls';
import { PostcardPreview } from './PostcardPreview';

export const POSTCARD_TITLE = 'Postcard';

interface PostcardEditorProps {
  source: PrintSource;
  initialPhoto: PrintPhoto;
}

export function PostcardEditor({ source, initialPhoto }: PostcardEditorProps): ReactElement {
  // Only what the traveller has changed, so that an untouched greeting follows the photo.
  const [edits, setEdits] = useState<Partial<Postcard>>({});
  const [hasUnexportedText, setHasUnexportedText] = useState(false);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { state, start } = useExportPostcardTask();
  const [sharePdf, sharing] = useSharePdfMutation();
  const postcard = { ...createPostcard(edits.photo ?? initialPhoto), ...edits };
  const error = state.status === 'failed' ? state.error : sharing.error;

  function editPostcard(changes: Partial<Postcard>): void {
    setEdits({ ...edits, ...changes });
    if (changes.caption || changes.message) {
      setHasUnexportedText(true);
    }
  }

  async function exportAndShare(): Promise<void> {
    const outcome = await start(postcard);
    if (outcome.status === 'succeeded') {
      setHasUnexportedText(postcard.side === 'front' && postcard.message !== '');
      await sharePdf(outcome.result.path);
    }
  }

  const exportButton = (
    <ExportButton isLoading={state.status === 'running'} onPress={exportAndShare} />
  );
  return (
    <EditorLayout
      header={<ScreenHeader title={POSTCARD_TITLE} subtitle="A4 · 2 cards" action={exportButton} />}
      controls={<PostcardControls postcard={postcard} onChange={editPostcard} />}>
      {error && (
        <View style={styles.banner}>
          <Banner icon={TriangleAlert} tone="danger" title={getErrorMessage(error)} />
        </View>
      )}
      <PostcardPreview postcard={postcard} onPhotoPress={() => setIsPickingPhoto(true)} />
      {postcard.side === 'front' && (
        <PhotoStrip
          photos={source.photos}
          selectedPhotoId={postcard.photo.id}
          onSelect={photo => editPostcard({ photo })}
        />
      )}
      {isPickingPhoto && (
        <PhotoPicker
          source={source}
          selectedPhotoId={postcard.photo.id}
          onSelect={photo => editPostcard({ photo })}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedText={hasUnexportedText}
        title="Discard this postcard?"
        message="You haven’t exported what you wrote."
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter },
});
