import { noop } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FieldError } from '../../../components/Field';
import { ProgressBar } from '../../../components/ProgressBar';
import { useSettings } from '../../../hooks/useSettings';
import { useExportBookTask, useSharePdfMutation } from '../../../store/printApi';
import { getErrorMessage } from '../../../store/serviceError';
import { ExportOptions } from './ExportOptions';
import { ExportSummary } from './ExportSummary';
import type { BookEditorState } from './useBookEditor';

interface ExportDialogProps {
  editor: BookEditorState;
  onClose: () => void;
}

/** Stays open under the share sheet, which iOS cannot present while a dialog is closing. */
export function ExportDialog({ editor, onClose }: ExportDialogProps): ReactElement {
  const { source, pages, visiblePages } = editor;
  const { distanceUnit } = useSettings();
  const [isForPrintShop, setIsForPrintShop] = useState(false);
  const { state, start, cancel } = useExportBookTask();
  const [sharePdf, sharing] = useSharePdfMutation();

  async function exportAndShare(): Promise<void> {
    const outcome = await start({ source, pages, distanceUnit, isForPrintShop });
    // The traveller reads which photos were left out before sharing.
    if (outcome.status === 'succeeded' && outcome.result.skippedPhotoNames.length === 0) {
      await sharePdf(outcome.result.path);
    }
  }

  if (state.status === 'running') {
    const { completedPageCount = 0, totalPageCount = visiblePages.length } = state.progress ?? {};
    // Only Cancel ends an export, which can take minutes. A stray tap outside does nothing.
    return (
      <Dialog isVisible title="Making your book" onClose={noop}>
        <ProgressBar
          label="Export progress"
          completedCount={completedPageCount}
          totalCount={totalPageCount}
        />
        <AppText variant="mono" color="textMuted">
          page {completedPageCount + 1} of {totalPageCount} · keep the app open
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </Dialog>
    );
  }
  if (state.status === 'succeeded') {
    return (
      <Dialog isVisible title="Your book is ready" onClose={onClose}>
        <ExportSummary book={state.result} />
        {sharing.error && <FieldError message={getErrorMessage(sharing.error)} />}
        <Button label="Share or print" icon={Share} onPress={() => sharePdf(state.result.path)} />
        <Button label="Done" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog isVisible title="Export your book" onClose={onClose}>
      <ExportOptions
        pages={visiblePages}
        isForPrintShop={isForPrintShop}
        onPrintShopChange={setIsForPrintShop}
      />
      {state.status === 'failed' && <FieldError message={state.error.message} />}
      <Button
        label={state.status === 'failed' ? 'Try again' : 'Create PDF'}
        onPress={exportAndShare}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
