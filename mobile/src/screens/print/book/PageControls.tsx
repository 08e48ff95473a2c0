import type { ReactElement } from 'react';

import { setPageLayout, updatePage } from '../../../domain/book/bookEdits';
import { StyleControl } from '../StyleControl';
import { LayoutControl } from './LayoutControl';
import type { BookEditorState } from './useBookEditor';

export function PageControls({ editor }: { editor: BookEditorState }): ReactElement {
  const { source, pages, page, savePages } = editor;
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
    </>
  );
}
