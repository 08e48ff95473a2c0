import { range } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { movePage } from '../../../domain/book/bookEdits';
import { COVER_INDEX } from '../../../domain/book/bookPages';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { A5 } from '../../../domain/print/paper';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { PAGE_OPTION_INSET, PageOption } from './PageOption';
import { PageThumbnail } from './PageThumbnail';
import type { BookEditorState } from './useBookEditor';

const COLUMN_COUNT = 3;
const SIDE_PADDING = spacing.gutter - PAGE_OPTION_INSET;
const LABEL_HEIGHT = 26;
/** The grid mounts every page, so only rows this close to the viewport get their content. */
const OVERSCAN_ROW_COUNT = 2;

interface ReorderModalProps {
  editor: BookEditorState;
  options: BookLayoutOptions;
  onClose: () => void;
}

export function ReorderModal({ editor, options, onClose }: ReorderModalProps): ReactElement {
  const { pages, visiblePages, pageIndex } = editor;
  const windowSize = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [initialRow] = useState(Math.max(0, Math.floor(pageIndex / COLUMN_COUNT) - 1));
  const [topRow, setTopRow] = useState(initialRow);
  // Pages have no id, so the grid tracks each by the index that it had when the modal opened.
  const [pageKeys, setPageKeys] = useState(() => range(visiblePages.length));
  const items = visiblePages.map((page, index) => ({ page, key: `${pageKeys[index] ?? index}` }));

  const width = (windowSize.width - 2 * SIDE_PADDING) / COLUMN_COUNT - 2 * PAGE_OPTION_INSET;
  const height = (width * A5.height) / A5.width;
  const rowHeight = height + 2 * PAGE_OPTION_INSET + LABEL_HEIGHT;
  const contentHeight = Math.ceil(items.length / COLUMN_COUNT) * rowHeight;

  /** The selected page keeps its content too, because a drag can scroll far from where it began. */
  function hasContent(index: number): boolean {
    const row = Math.floor(index / COLUMN_COUNT) - topRow;
    const isNearViewport =
      row >= -OVERSCAN_ROW_COUNT && row < windowSize.height / rowHeight + OVERSCAN_ROW_COUNT;
    return isNearViewport || index === pageIndex;
  }

  function reorderPages(fromIndex: number, toIndex: number): void {
    const keys = [...pageKeys];
    keys.splice(toIndex, 0, ...keys.splice(fromIndex, 1));
    setPageKeys(keys);
    editor.savePages(movePage(pages, visiblePages[fromIndex], visiblePages[toIndex]));
    editor.selectPage(toIndex);
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Earlier"
        accessibilityLabel="Move page earlier"
        icon={ArrowLeft}
        variant="secondary"
        isDisabled={pageIndex <= COVER_INDEX + 1}
        onPress={() => reorderPages(pageIndex, pageIndex - 1)}
      />
      <Button
        label="Later"
        accessibilityLabel="Move page later"
        icon={ArrowRight}
        variant="secondary"
        isDisabled={pageIndex === COVER_INDEX || pageIndex === visiblePages.length - 1}
        onPress={() => reorderPages(pageIndex, pageIndex + 1)}
      />
    </ButtonRow>
  );
  return (
    <FullScreenModal
      title="Reorder pages"
      subtitle="hold and drag a page"
      footer={footer}
      onClose={onClose}>
      <Animated.ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={() =>
          scrollViewRef.current?.scrollTo({ y: initialRow * rowHeight, animated: false })
        }
        onScroll={event => setTopRow(Math.floor(event.nativeEvent.contentOffset.y / rowHeight))}
        contentContainerStyle={[styles.content, { minHeight: contentHeight }]}>
        <Sortable.Grid
          data={items}
          columns={COLUMN_COUNT}
          customHandle
          scrollableRef={scrollViewRef}
          onDragStart={({ fromIndex }) => editor.selectPage(fromIndex)}
          onDragEnd={({ fromIndex, toIndex }) => reorderPages(fromIndex, toIndex)}
          renderItem={({ item: { page }, index }) =>
            hasContent(index) ? (
              <Sortable.Handle mode={index === COVER_INDEX ? 'fixed-order' : 'draggable'}>
                <PageOption editor={editor} pageIndex={index}>
                  <PageThumbnail page={page} pageIndex={index} options={options} width={width} />
                </PageOption>
                <AppText
                  aria-hidden
                  variant="mono"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  style={styles.label}>
                  {index === COVER_INDEX ? 'cover' : index + 1}
                </AppText>
              </Sortable.Handle>
            ) : (
              <View style={{ height: rowHeight }} />
            )
          }
        />
      </Animated.ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIDE_PADDING },
  label: { height: LABEL_HEIGHT },
});
