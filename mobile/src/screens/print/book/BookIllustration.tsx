import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { BookDraft } from '../../../domain/book/bookDraft';
import { getVisiblePages } from '../../../domain/book/bookPages';
import { type BookLayoutOptions, layOutBookPage } from '../../../domain/book/pageLayout';
import type { PrintPage } from '../../../domain/print/printPage';
import { shadows } from '../../../theme';
import { PagePreview } from '../preview/PagePreview';

interface BookIllustrationProps {
  draft: BookDraft;
  options: BookLayoutOptions;
}

/** The cover, the route, and the last page that has several photos, if any has. */
function layOutSamplePages(draft: BookDraft, options: BookLayoutOptions): PrintPage[] {
  const pages = getVisiblePages(draft.automaticBook.pages, draft.source);
  const photoPage = pages.filter(page => page.photos.length > 1).at(-1) ?? pages[pages.length - 1];
  return [pages[0], pages[1], photoPage].map(page =>
    layOutBookPage(page, page.recordIndex, options),
  );
}

/** Three pages of the traveller's own book, for the lock screen. */
export function BookIllustration({ draft, options }: BookIllustrationProps): ReactElement {
  const [cover, routePage, photoPage] = useMemo(
    () => layOutSamplePages(draft, options),
    [draft, options],
  );
  return (
    <>
      <PagePreview page={routePage} width={148} style={styles.leftPage} />
      <PagePreview page={photoPage} width={148} style={styles.rightPage} />
      <PagePreview page={cover} width={178} style={styles.cover} />
    </>
  );
}

const styles = StyleSheet.create({
  leftPage: {
    position: 'absolute',
    transform: [{ translateX: -96 }, { translateY: 10 }, { rotate: '-9deg' }],
  },
  rightPage: {
    position: 'absolute',
    transform: [{ translateX: 96 }, { translateY: 10 }, { rotate: '9deg' }],
  },
  cover: { boxShadow: shadows.floating },
});
