import type { ReactElement } from 'react';

import { TextInputDialog } from '../../../components/TextInputDialog';
import { MAX_STOP_NAME_LENGTH, type Stop } from '../../../domain/records';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { useRenameStopMutation, useUndoStopEditMutation } from '../../../store/editApi';
import type { ServiceError } from '../../../store/serviceError';

interface RenameStopDialogProps {
  stop: Stop;
  onClose: () => void;
}

export function RenameStopDialog({ stop, onClose }: RenameStopDialogProps): ReactElement {
  const showEditResult = useEditFeedback();
  const [renameStop] = useRenameStopMutation();
  const [undoEdit] = useUndoStopEditMutation();

  async function saveName(name: string): Promise<{ error?: Partial<ServiceError> }> {
    const result = await renameStop({ stopId: stop.id, name });
    if (!result.error) {
      showEditResult(result, { text: 'Stop renamed', undoEdit });
    }
    return result;
  }

  return (
    <TextInputDialog
      title="Rename stop"
      label="Name"
      hint="Leave it empty to use the name of the place."
      maxLength={MAX_STOP_NAME_LENGTH}
      initialValue={stop.name}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
