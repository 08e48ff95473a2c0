import { range } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { movePage } from '../../../domain/book/bookEdits';
import { COVER_INDEX } from '../../../domain/book/bookPages';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { A5 } from '../../../domain/print/paper';
import { createThemedStyles, spacing } from '../../../theme';
import { PAGE_OPTION_INSET, PageOption } from './PageOption';
import { PageThumbnail } from './PageThumbnail';
import type { BookEditorState } from './useBookEditor';

const COLUMN_COUNT = 3;
const SIDE_PADDING = spacing.gutter - PAGE_OPTION_INSET;
const LABEL_HEIGHT = 26;
/** The grid mounts every page, so only rows this close to the viewport load their photos. */
const OVERSCAN_ROW_COUNT = 2;

interface ReorderModalProps {
  editor: BookEditorState;
  options: BookLayoutOptions;
  onClose: () => void;
}

export function ReorderModal({ editor, options, onClose }: ReorderModalProps): ReactElement {
  const { pages, visiblePages, pageIndex } = editor;
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [topRow, setTopRow] = useState(0);
  // Pages have no id, so the grid tracks each by the index that it had when the modal opened.
  const [pageKeys, setPageKeys] = useState(() => range(visiblePages.length));
  const items = visiblePages.map((page, index) => ({ page, key: `${pageKeys[index] ?? index}` }));

  const width = (windowSize.width - 2 * SIDE_PADDING) / COLUMN_COUNT - 2 * PAGE_OPTION_INSET;
  const height = (width * A5.height) / A5.width;
  const rowHeight = height + 2 * PAGE_OPTION_INSET + LABEL_HEIGHT;

  function isNearViewport(index: number): boolean {
    const row = Math.floor(index / COLUMN_COUNT) - topRow;
    return row >= -OVERSCAN_ROW_COUNT && row < windowSize.height / rowHeight + OVERSCAN_ROW_COUNT;
  }

  function reorderPages(fromIndex: number, toIndex: number): void {
    const keys = [...pageKeys];
    keys.splice(toIndex, 0, ...keys.splice(fromIndex, 1));
    setPageKeys(keys);
    editor.savePages(movePage(pages, visiblePages[fromIndex], visiblePages[toIndex]));
    editor.selectPage(toIndex);
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label="Earlier"
        accessibilityLabel="Move page earlier"
        icon={ArrowLeft}
        variant="secondary"
        isDisabled={pageIndex <= COVER_INDEX + 1}
        onPress={() => reorderPages(pageIndex, pageIndex - 1)}
        style={styles.button}
      />
      <Button
        label="Later"
        accessibilityLabel="Move page later"
        icon={ArrowRight}
        variant="secondary"
        isDisabled={pageIndex === COVER_INDEX || pageIndex === visiblePages.length - 1}
        onPress={() => reorderPages(pageIndex, pageIndex + 1)}
        style={styles.button}
      />
    </View>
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
        onScroll={event => setTopRow(Math.floor(event.nativeEvent.contentOffset.y / rowHeight))}
        contentContainerStyle={styles.content}>
        <Sortable.Grid
          data={items}
          columns={COLUMN_COUNT}
          customHandle
          scrollableRef={scrollViewRef}
          onDragEnd={({ fromIndex, toIndex }) => reorderPages(fromIndex, toIndex)}
          renderItem={({ item: { page }, index }) => (
            <Sortable.Handle mode={index === COVER_INDEX ? 'fixed-order' : 'draggable'}>
              <PageOption editor={editor} pageIndex={index}>
                {isNearViewport(index) ? (
                  <PageThumbnail page={page} pageIndex={index} options={options} width={width} />
                ) : (
                  <View style={[styles.placeholder, { width, height }]} />
                )}
              </PageOption>
              <AppText
                aria-hidden
                variant="mono"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}>
                {index === COVER_INDEX ? 'cover' : index + 1}
              </AppText>
            </Sortable.Handle>
          )}
        />
      </Animated.ScrollView>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: SIDE_PADDING },
  placeholder: { backgroundColor: colors.border },
  label: { height: LABEL_HEIGHT },
  footer: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
