import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useSnackbar } from '../../../components/Snackbar';
import type { BookDraft } from '../../../domain/book/bookDraft';
import { getVisiblePages, type VisiblePage } from '../../../domain/book/bookPages';
import type { PrintSource } from '../../../domain/print/printSource';
import type { BookPage } from '../../../domain/records';
import { useSaveBookMutation } from '../../../store/printApi';

export interface BookEditorState {
  source: PrintSource;
  /** As in the record. The functions of `bookEdits` take and return these. */
  pages: BookPage[];
  visiblePages: VisiblePage[];
  /** An index in `visiblePages`. */
  pageIndex: number;
  page: VisiblePage;
  isAutomatic: boolean;
  /** The automatic layout had to leave out photos. */
  isSampled: boolean;
  hasSaveFailed: boolean;
  selectPage: (pageIndex: number) => void;
  /** Shows and saves an edit. Null returns to the automatic layout. */
  savePages: (pages: BookPage[] | null) => void;
  savePagesWithUndo: (pages: BookPage[], message: string) => void;
  retrySave: () => void;
}

/** Shows the traveller's latest edit, or else the saved book, or else the automatic one. */
export function useBookEditor(
  { source, automaticBook }: Omit<BookDraft, 'map'>,
  savedPages: BookPage[] | null,
): BookEditorState {
  const showSnackbar = useSnackbar();
  const [saveBook, { isError: hasSaveFailed }] = useSaveBookMutation();
  const [latestEdit, setLatestEdit] = useState<{ pages: BookPage[] | null }>();
  const [selectedIndex, selectPage] = useState(0);

  const editedPages = latestEdit ? latestEdit.pages : savedPages;
  const pages = editedPages ?? automaticBook.pages;
  const visiblePages = useMemo(() => getVisiblePages(pages, source), [pages, source]);
  const pageIndex = Math.min(selectedIndex, visiblePages.length - 1);

  function writePages(nextPages: BookPage[] | null): void {
    // An earlier Undo would revert this edit too.
    showSnackbar(null);
    setLatestEdit({ pages: nextPages });
    void saveBook({ tripId: source.trip.id, pages: nextPages });
  }

  function savePages(nextPages: BookPage[] | null): void {
    // Tapping the current layout or style is no edit, and must not store the automatic book.
    if (!isEqual(nextPages, pages)) {
      writePages(nextPages);
    }
  }

  function savePagesWithUndo(nextPages: BookPage[], text: string): void {
    function undoEdit(): void {
      writePages(editedPages);
      selectPage(pageIndex);
    }
    savePages(nextPages);
    showSnackbar({ text, action: { label: 'Undo', onPress: undoEdit } });
  }

  return {
    source,
    pages,
    visiblePages,
    pageIndex,
    page: visiblePages[pageIndex],
    isAutomatic: editedPages === null,
    isSampled: editedPages === null && automaticBook.omittedPhotoCount > 0,
    hasSaveFailed,
    selectPage,
    savePages,
    savePagesWithUndo,
    retrySave: () => writePages(editedPages),
  };
}
