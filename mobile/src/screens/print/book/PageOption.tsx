import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '../../../components/Touchable';
import { formatPageName } from '../../../domain/book/bookPages';
import { createThemedStyles, spacing } from '../../../theme';
import type { BookEditorState } from './useBookEditor';

/** The distance from a thumbnail to the outer edge of its selection outline. */
export const PAGE_OPTION_INSET = 5;
const OUTLINE_WIDTH = 2;

interface PageOptionProps {
  editor: BookEditorState;
  pageIndex: number;
  /** The page's thumbnail. */
  children: ReactNode;
}

export function PageOption({ editor, pageIndex, children }: PageOptionProps): ReactElement {
  const styles = useStyles();
  const isSelected = pageIndex === editor.pageIndex;
  const { caption } = editor.visiblePages[pageIndex];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatPageName(pageIndex), caption].filter(Boolean).join(', ')}
      onPress={() => editor.selectPage(pageIndex)}
      style={[styles.option, isSelected && styles.selectedOption]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    padding: PAGE_OPTION_INSET - OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: spacing.sm,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.accent },
}));
