import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import type { AddTripsProgress } from '../../../services/suggestions/addSuggestedTrips';

interface AddAllFooterProps {
  tripCount: number;
  /** Set while trips are being added. */
  progress: AddTripsProgress | null;
  onAddAll: () => void;
  onCancel: () => void;
}

export function AddAllFooter({
  tripCount,
  progress,
  onAddAll,
  onCancel,
}: AddAllFooterProps): ReactElement {
  if (!progress) {
    return (
      <Button
        label={tripCount === 1 ? 'Add this trip' : `Add all ${tripCount} trips`}
        onPress={onAddAll}
      />
    );
  }
  const { addedCount, totalCount, currentSuggestion } = progress;
  return (
    <>
      <AppText variant="mono" color="textMuted" numberOfLines={1}>
        {`adding ${addedCount + 1} of ${totalCount} · ${currentSuggestion.title}`}
      </AppText>
      <ProgressBar label="Adding trips" completedCount={addedCount} totalCount={totalCount} />
      <Button label="Stop adding" variant="secondary" onPress={onCancel} />
    </>
  );
}
