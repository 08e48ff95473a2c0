import BookOpen from 'lucide-react-native/icons/book-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { BookDraft } from '../../../domain/book/bookDraft';
import { PAGE_LIMIT_MESSAGE } from '../../../domain/book/bookPages';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { formatCount } from '../../../domain/format';
import type { BookPage } from '../../../domain/records';
import { spacing } from '../../../theme';
import { EditorLayout } from '../EditorLayout';
import { ExportButton } from '../ExportButton';
import { ExportDialog } from './ExportDialog';
import { PageControls } from './PageControls';
import { PageStrip } from './PageStrip';
import { SelectedPage } from './SelectedPage';
import { useBookEditor } from './useBookEditor';

export const BOOK_TITLE = 'Photo book';

interface BookEditorProps {
  draft: BookDraft;
  options: BookLayoutOptions;
  savedPages: BookPage[] | null;
}

export function BookEditor({ draft, options, savedPages }: BookEditorProps): ReactElement {
  const editor = useBookEditor(draft, savedPages);
  const [isExporting, setIsExporting] = useState(false);

  const header = (
    <ScreenHeader
      title={BOOK_TITLE}
      subtitle={`A5 · ${formatCount(editor.visiblePages.length, 'page')}`}
      action={<ExportButton onPress={() => setIsExporting(true)} />}
    />
  );
  return (
    <EditorLayout header={header} controls={<PageControls editor={editor} />}>
      {editor.hasSaveFailed && (
        <View style={styles.banner}>
          <Banner
            icon={TriangleAlert}
            tone="danger"
            title="Your changes aren’t saved."
            action={{ label: 'Try again', onPress: editor.retrySave }}
          />
        </View>
      )}
      {editor.isSampled && (
        <View style={styles.banner}>
          <Banner
            icon={BookOpen}
            tone="accent"
            title={PAGE_LIMIT_MESSAGE}
            message="This one has a selection from every day."
          />
        </View>
      )}
      <SelectedPage editor={editor} options={options} />
      <PageStrip editor={editor} options={options} />
      {isExporting && <ExportDialog editor={editor} onClose={() => setIsExporting(false)} />}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
});
