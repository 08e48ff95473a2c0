import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSnackbar } from '../../../components/Snackbar';
import type { Trip } from '../../../domain/records';
import { useRootNavigation } from '../../../navigation/routes';
import { getErrorMessage } from '../../../store/serviceError';
import { useDeleteTripMutation, useShareRouteMutation } from '../../../store/tripsApi';

export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [deleteTrip, deletion] = useDeleteTripMutation();
  const [shareRoute] = useShareRouteMutation();

  async function exportRoute(): Promise<void> {
    const { error } = await shareRoute(trip.id);
    if (error) {
      showSnackbar({ text: getErrorMessage(error) });
    }
  }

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
            icon: Route,
            label: 'Export route',
            description: 'A GPX file for other map apps',
            onPress: exportRoute,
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
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
