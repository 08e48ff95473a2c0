import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSnackbar } from '../../../components/Snackbar';
import type { Trip } from '../../../domain/records';
import { useRootNavigation } from '../../../navigation/routes';
import { useDeleteTripMutation } from '../../../store/tripsApi';

export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [deleteTrip, deletion] = useDeleteTripMutation();

  async function confirmDelete(): Promise<void> {
    const { error } = await deleteTrip(trip.id);
    if (!error) {
      navigation.popTo('Tabs');
      showSnackbar({ text: 'Trip deleted' });
    }
  }

  return (
    <>
      <ActionMenu
        title={trip.title}
        actions={[
          {
            icon: Pencil,
            label: 'Edit trip',
            onPress: () => navigation.navigate('EditTrip', { tripId: trip.id }),
          },
          {
            icon: Trash,
            label: 'Delete trip',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this trip?"
        message="Its stops, captions, book and medals are deleted for good. The photos stay in your library."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isLoading}
        error={deletion.error?.message}
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
