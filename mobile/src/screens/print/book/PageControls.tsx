import type { ReactElement } from 'react';

import { TextField } from '../../../components/TextField';
import { setPageLayout, updatePage } from '../../../domain/book/bookEdits';
import { COVER_INDEX } from '../../../domain/book/bookPages';
import { MAX_CAPTION_LENGTH } from '../../../domain/records';
import { StyleControl } from '../StyleControl';
import { LayoutControl } from './LayoutControl';
import type { BookEditorState } from './useBookEditor';

export function PageControls({ editor }: { editor: BookEditorState }): ReactElement {
  const { source, pages, page, savePages } = editor;
  const isCover = editor.pageIndex === COVER_INDEX;
  return (
    <>
      <LayoutControl
        value={page.layout}
        onChange={layout => savePages(setPageLayout(pages, page, layout, source))}
      />
      <StyleControl
        value={page.style}
        onChange={style => savePages(updatePage(pages, page, { style }))}
      />
      <TextField
        label={isCover ? 'Cover title' : 'Caption'}
        placeholder={isCover ? source.trip.title : 'Add a caption'}
        value={page.caption}
        maxLength={MAX_CAPTION_LENGTH}
        // A single-line field would drop the line breaks of a caption from the blog.
        multiline={page.caption.includes('\n')}
        onChangeText={caption => savePages(updatePage(pages, page, { caption }))}
      />
    </>
  );
}
