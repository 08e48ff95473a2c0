import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { LabelledProgress } from '../../../components/LabelledProgress';
import type { CountProgress } from '../../../domain/progress';
import type { TaskState } from '../../../store/createTaskHook';

/** A smaller trip is saved so quickly that its progress bar would only flicker. */
const MIN_PROGRESS_PHOTO_COUNT = 1000;

interface NewTripFooterProps {
  scan: TaskState<unknown, unknown>;
  creation: TaskState<unknown, CountProgress>;
  hasValidDates: boolean;
  onScan: () => void;
  /** Cancels the running scan or creation. */
  onCancel: () => void;
  /** Undefined until the form is valid and has a route. */
  onCreate?: () => void;
}

export function NewTripFooter(props: NewTripFooterProps): ReactElement {
  const { scan, creation, hasValidDates, onScan, onCancel, onCreate } = props;
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={onCancel} />;
  const progress = creation.status === 'running' ? creation.progress : null;

  if (scan.status === 'running') {
    return cancelButton;
  }
  if (progress && progress.totalCount >= MIN_PROGRESS_PHOTO_COUNT) {
    return (
      <>
        <LabelledProgress label="Saving your trip" {...progress} />
        {cancelButton}
      </>
    );
  }
  if (hasValidDates && (scan.status === 'cancelled' || scan.status === 'failed')) {
    return <Button label="Search again" onPress={onScan} />;
  }
  return (
    <>
      {creation.status === 'failed' && <FieldError message={creation.error.message} />}
      <Button
        label="Create trip"
        isDisabled={!onCreate}
        isLoading={creation.status === 'running'}
        onPress={() => onCreate?.()}
      />
    </>
  );
}
