import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DateRangeField } from '../../../components/DateRangeField';
import { Dialog } from '../../../components/Dialog';
import { FieldError } from '../../../components/Field';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
import { useSnackbar } from '../../../components/Snackbar';
import { formatCount } from '../../../domain/format';
import type { Trip } from '../../../domain/records';
import { tripDatesSchema } from '../../../domain/trips/tripForm';
import { getValidationMessage } from '../../../domain/validation';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { isScanBlocked } from '../../../platform/photoLibrary';
import { useRescanTripTask, useRestoreTripDatesMutation } from '../../../store/editApi';
import { useGetPhotoPermissionQuery } from '../../../store/photoLibraryApi';
import { ScanProgress } from '../library/ScanProgress';
import { useAccessAction } from '../library/useAccessAction';

interface ChangeDatesDialogProps {
  trip: Trip;
  onClose: () => void;
}

/** Open for as long as it is mounted. Closing it cancels the rescan. */
export function ChangeDatesDialog({ trip, onClose }: ChangeDatesDialogProps): ReactElement {
  const savedDates = { startDate: trip.startDate, endDate: trip.endDate };
  const [dates, setDates] = useState(savedDates);
  const { data: permission } = useGetPhotoPermissionQuery();
  const accessAction = useAccessAction(permission);
  const { state: rescan, start: startRescan } = useRescanTripTask();
  const [restoreTripDates] = useRestoreTripDatesMutation();
  const showSnackbar = useSnackbar();
  const showEditResult = useEditFeedback();
  const datesError = getValidationMessage(tripDatesSchema, dates);
  const hasChanged = dates.startDate !== trip.startDate || dates.endDate !== trip.endDate;

  async function saveDates(): Promise<void> {
    const outcome = await startRescan({ tripId: trip.id, dates });
    if (outcome.status !== 'succeeded') {
      return;
    }
    onClose();
    const { addedCount } = outcome.result;
    const addedText = `${formatCount(addedCount, 'photo')} added`;
    if (hasChanged) {
      showEditResult(
        { data: outcome.result },
        {
          text: addedCount > 0 ? `Dates changed, ${addedText}` : 'Dates changed',
          undoEdit: () => restoreTripDates({ tripId: trip.id, dates: savedDates }),
        },
      );
    } else {
      showSnackbar({ text: addedCount > 0 ? addedText : 'No new photos in these dates' });
    }
  }

  return (
    <Dialog
      isVisible
      title="Change dates"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          {rescan.status !== 'running' && (
            <Button
              label={hasChanged ? 'Save dates' : 'Look for new photos'}
              variant={hasChanged ? 'primary' : 'tonal'}
              isDisabled={datesError !== undefined}
              onPress={saveDates}
            />
          )}
        </ButtonRow>
      }>
      <AppText color="textSecondary">
        Your captions and edits are kept, even on days that you leave out.
      </AppText>
      {rescan.status === 'running' ? (
        <ScanProgress progress={rescan.progress} />
      ) : (
        <>
          <DateRangeField value={dates} error={datesError} onChange={setDates} />
          {permission && isScanBlocked(permission) ? (
            <Banner icon={ImageOff} title="Adding photos needs access." action={accessAction} />
          ) : (
            <LimitedAccessBanner />
          )}
          {rescan.status === 'failed' && <FieldError message={rescan.error.message} />}
        </>
      )}
    </Dialog>
  );
}
