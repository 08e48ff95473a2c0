import BookOpen from 'lucide-react-native/icons/book-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import type { BookDraft } from '../../../domain/book/bookDraft';
import { COVER_INDEX, formatPageName, PAGE_LIMIT_MESSAGE } from '../../../domain/book/bookPages';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { formatCount } from '../../../domain/format';
import type { BookPage } from '../../../domain/records';
import { EditorLayout } from '../EditorLayout';
import { ExportButton } from '../ExportButton';
import { PhotoHint } from '../PhotoHint';
import { CaptionField } from './CaptionField';
import { ExportDialog } from './ExportDialog';
import { PageControls } from './PageControls';
import { PageStrip } from './PageStrip';
import { SelectedPage } from './SelectedPage';
import { type BookEditorState, useBookEditor } from './useBookEditor';

export const BOOK_TITLE = 'Photo book';

function renderBanner(editor: BookEditorState): ReactElement | null {
  if (editor.hasSaveFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title="Your changes aren’t saved."
        action={{ label: 'Try again', onPress: editor.retrySave }}
      />
    );
  }
  if (editor.isSampled && editor.pageIndex === COVER_INDEX) {
    return (
      <Banner
        icon={BookOpen}
        tone="accent"
        title={PAGE_LIMIT_MESSAGE}
        message="This one has a selection from every day."
      />
    );
  }
  return null;
}

interface BookEditorProps {
  draft: BookDraft;
  options: BookLayoutOptions;
  savedPages: BookPage[] | null;
}

export function BookEditor({ draft, options, savedPages }: BookEditorProps): ReactElement {
  const editor = useBookEditor(draft, savedPages);
  const [isExporting, setIsExporting] = useState(false);
  const { page } = editor;
  const pageName = formatPageName(editor.pageIndex);
  const hint = page.layout === 'map' ? pageName : `${pageName} · Tap a photo to change it`;
  return (
    <>
      <EditorLayout
        title={BOOK_TITLE}
        subtitle={`A5 · ${formatCount(editor.visiblePages.length, 'page')}`}
        exportButton={<ExportButton onPress={() => setIsExporting(true)} />}
        banner={renderBanner(editor)}
        preview={<SelectedPage editor={editor} options={options} />}
        hint={<PhotoHint photos={page.photos} hint={hint} />}
        strip={<PageStrip editor={editor} options={options} />}
        options={<PageControls editor={editor} />}
        textFields={<CaptionField editor={editor} />}
      />
      <DiscardGuard
        hasUnsavedText={editor.hasSaveFailed}
        title="Discard your changes?"
        message="Your last changes to this book aren’t saved."
      />
      {isExporting && <ExportDialog editor={editor} onClose={() => setIsExporting(false)} />}
    </>
  );
}
