import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VisiblePage } from '../../../domain/book/bookPages';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { A5 } from '../../../domain/print/paper';
import { spacing } from '../../../theme';
import { PAGE_OPTION_INSET, PageOption } from './PageOption';
import { PageThumbnail } from './PageThumbnail';
import type { BookEditorState } from './useBookEditor';

const THUMBNAIL_WIDTH = 52;
const ITEM_WIDTH = THUMBNAIL_WIDTH + 2 * PAGE_OPTION_INSET;
const ITEM_HEIGHT = Math.ceil((THUMBNAIL_WIDTH * A5.height) / A5.width) + 2 * PAGE_OPTION_INSET;
const SIDE_PADDING = spacing.gutter - PAGE_OPTION_INSET;

interface PageStripProps {
  editor: BookEditorState;
  options: BookLayoutOptions;
}

/** Every page in a row, which keeps the selected one in its middle. */
export function PageStrip({ editor, options }: PageStripProps): ReactElement {
  const listRef = useRef<FlashListRef<VisiblePage>>(null);
  const windowWidth = useWindowDimensions().width;
  const { pageIndex } = editor;
  const offset = Math.max(0, SIDE_PADDING + (pageIndex + 0.5) * ITEM_WIDTH - windowWidth / 2);
  const [initialIndex] = useState(Math.round(offset / ITEM_WIDTH));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: true });
  }, [offset]);

  return (
    <View role="radiogroup" aria-label="Pages" style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={editor.visiblePages}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <PageOption editor={editor} pageIndex={index}>
            <PageThumbnail
              page={item}
              pageIndex={index}
              options={options}
              width={THUMBNAIL_WIDTH}
            />
          </PageOption>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: ITEM_HEIGHT },
  content: { paddingHorizontal: SIDE_PADDING },
});
