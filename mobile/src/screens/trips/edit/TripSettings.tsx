import Calendar from 'lucide-react-native/icons/calendar';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { TextInputDialog } from '../../../components/TextInputDialog';
import { formatDateRange } from '../../../domain/format';
import { MAX_TRIP_TITLE_LENGTH } from '../../../domain/records';
import type { TripSummary } from '../../../domain/trips/tripSummary';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import { useRootNavigation } from '../../../navigation/routes';
import { useRenameTripMutation } from '../../../store/editApi';
import { ChangeDatesDialog } from './ChangeDatesDialog';
import { Hint } from './Hint';

export function TripSettings({ trip }: { trip: TripSummary }): ReactElement {
  const navigation = useRootNavigation();
  const showEditResult = useEditFeedback();
  const [renameTrip] = useRenameTripMutation();
  const [openDialog, setOpenDialog] = useState<'title' | 'dates' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const tripId = trip.id;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Pencil}
          label={trip.title}
          accessibilityLabel={`Rename trip, ${trip.title}`}
          onPress={() => setOpenDialog('title')}
        />
        <ListRow
          icon={Calendar}
          label={formatDateRange(trip)}
          accessibilityLabel={`Change dates, ${formatDateRange(trip)}`}
          onPress={() => setOpenDialog('dates')}
        />
        <ListRow
          icon={ImageIcon}
          label="Cover photo"
          value={trip.coverPhoto?.id === trip.coverPhotoId ? 'chosen' : 'automatic'}
          onPress={() => navigation.navigate('ChooseCover', { tripId })}
        />
      </ListGroup>
      {trip.photoCount > 0 && <Hint text="Tap a photo to hide it. It stays in your library." />}
      {openDialog === 'title' && (
        <TextInputDialog
          title="Rename trip"
          label="Title"
          maxLength={MAX_TRIP_TITLE_LENGTH}
          initialValue={trip.title}
          onSave={async title => {
            const result = await renameTrip({ tripId, title });
            if (!result.error) {
              showEditResult(result, {
                text: 'Trip renamed',
                undoEdit: () => renameTrip({ tripId, title: trip.title }),
              });
            }
            return result;
          }}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'dates' && <ChangeDatesDialog trip={trip} onClose={closeDialog} />}
    </>
  );
}
