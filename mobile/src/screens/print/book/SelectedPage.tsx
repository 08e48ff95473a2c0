import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useSnackbar } from '../../../components/Snackbar';
import {
  addPageAfter,
  getUsedPhotoIds,
  removePage,
  replacePhoto,
} from '../../../domain/book/bookEdits';
import { COVER_INDEX, formatPageName, PAGE_LIMIT_MESSAGE } from '../../../domain/book/bookPages';
import { type BookLayoutOptions, layOutBookPage } from '../../../domain/book/pageLayout';
import { MAX_BOOK_PAGE_COUNT } from '../../../domain/records';
import { spacing } from '../../../theme';
import { PhotoPicker } from '../PhotoPicker';
import { EditablePage } from '../preview/EditablePage';
import { PreviewArea } from '../preview/PreviewArea';
import { BookMenu } from './BookMenu';
import { ReorderModal } from './ReorderModal';
import type { BookEditorState } from './useBookEditor';

interface SelectedPageProps {
  editor: BookEditorState;
  options: BookLayoutOptions;
}

/** The large preview, between the buttons that add, reorder and remove pages. */
export function SelectedPage({ editor, options }: SelectedPageProps): ReactElement {
  const { source, pages, page, pageIndex } = editor;
  const showSnackbar = useSnackbar();
  const [isReordering, setIsReordering] = useState(false);
  const [replacedPhotoId, setReplacedPhotoId] = useState<string | null>(null);
  const layout = useMemo(
    () => layOutBookPage(page, pageIndex, options),
    [page, pageIndex, options],
  );
  const pageName = formatPageName(pageIndex);

  function addPage(): void {
    if (editor.visiblePages.length >= MAX_BOOK_PAGE_COUNT) {
      showSnackbar({ text: PAGE_LIMIT_MESSAGE });
      return;
    }
    editor.savePages(addPageAfter(pages, page, source));
    editor.selectPage(pageIndex + 1);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.buttons}>
          <IconButton icon={Plus} label="Add page" onPress={addPage} />
          <IconButton
            icon={ArrowLeftRight}
            label="Reorder pages"
            onPress={() => setIsReordering(true)}
          />
        </View>
        <PreviewArea pageSize={layout}>
          {width => (
            <EditablePage
              page={layout}
              width={width}
              onPhotoPress={photo => setReplacedPhotoId(photo.id)}
            />
          )}
        </PreviewArea>
        <View style={styles.buttons}>
          <IconButton
            icon={Trash}
            label="Remove page"
            isDisabled={pageIndex === COVER_INDEX}
            onPress={() => editor.savePagesWithUndo(removePage(pages, page), `${pageName} removed`)}
          />
          <BookMenu editor={editor} />
        </View>
      </View>
      {replacedPhotoId !== null && (
        <PhotoPicker
          source={source}
          selectedPhotoId={replacedPhotoId}
          bookPhotoIds={getUsedPhotoIds(pages)}
          onSelect={photo => editor.savePages(replacePhoto(pages, page, replacedPhotoId, photo.id))}
          onClose={() => setReplacedPhotoId(null)}
        />
      )}
      {isReordering && (
        <ReorderModal editor={editor} options={options} onClose={() => setIsReordering(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.md },
});
