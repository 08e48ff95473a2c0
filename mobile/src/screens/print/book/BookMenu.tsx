import Paintbrush from 'lucide-react-native/icons/paintbrush';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { BookEditorState } from './useBookEditor';

export function BookMenu({ editor }: { editor: BookEditorState }): ReactElement {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function applyStyleToBook(): void {
    const styledPages = editor.pages.map(page => ({ ...page, style: editor.page.style }));
    editor.savePagesWithUndo(styledPages, 'Style applied to every page');
  }

  function resetBook(): void {
    setIsConfirmingReset(false);
    editor.savePages(null);
    editor.selectPage(0);
  }

  const styleAction: MenuAction = {
    icon: Paintbrush,
    label: 'Use this style everywhere',
    description: 'Every page gets the style of this one',
    onPress: applyStyleToBook,
  };
  const resetAction: MenuAction = {
    icon: RotateCcw,
    label: 'Start over',
    description: 'Go back to the automatic layout',
    isDestructive: true,
    onPress: () => setIsConfirmingReset(true),
  };
  return (
    <>
      <ActionMenu
        title="Photo book"
        actions={editor.isAutomatic ? [styleAction] : [styleAction, resetAction]}
      />
      <ConfirmDialog
        isVisible={isConfirmingReset}
        title="Start over?"
        message="The book is laid out afresh from the trip’s photos. Your layouts, styles and page captions are lost."
        confirmLabel="Start over"
        isDestructive
        onConfirm={resetBook}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
