import type { ReactElement } from 'react';

import { TextField } from '../../../components/TextField';
import { updatePage } from '../../../domain/book/bookEdits';
import { COVER_INDEX } from '../../../domain/book/bookPages';
import { MAX_CAPTION_LENGTH } from '../../../domain/records';
import { useLastDefined } from '../../../hooks/useLastDefined';
import type { BookEditorState } from './useBookEditor';

export function CaptionField({ editor }: { editor: BookEditorState }): ReactElement {
  const { source, pages, page, pageIndex, savePages } = editor;
  const isCover = pageIndex === COVER_INDEX;
  // A single-line field would drop the line breaks of a caption from the blog. The field stays
  // multiline when the last one is deleted, because changing its kind takes its focus.
  const multilinePageIndex = useLastDefined(page.caption.includes('\n') ? pageIndex : undefined);
  return (
    <TextField
      label={isCover ? 'Cover title' : 'Caption'}
      placeholder={isCover ? source.trip.title : 'Add a caption'}
      value={page.caption}
      maxLength={MAX_CAPTION_LENGTH}
      multiline={pageIndex === multilinePageIndex}
      onChangeText={caption => savePages(updatePage(pages, page, { caption }))}
    />
  );
}
