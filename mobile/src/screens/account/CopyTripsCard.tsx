import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/Snackbar';
import { formatCount } from '../../domain/format';
import { useCopyArchivedTripsMutation, useGetCopyableCountQuery } from '../../store/accountApi';
import { getErrorMessage } from '../../store/serviceError';

/** Shown while another account has left trips or pins on this phone. */
export function CopyTripsCard({ username }: { username: string }): ReactElement | null {
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: tripCount = 0 } = useGetCopyableCountQuery('trip');
  const { data: pinCount = 0 } = useGetCopyableCountQuery('pin');
  const [copyArchivedTrips, copying] = useCopyArchivedTripsMutation();
  const contents = compact([
    tripCount > 0 && formatCount(tripCount, 'trip'),
    pinCount > 0 && formatCount(pinCount, 'pin'),
  ]).join(' and ');

  async function copyTrips(): Promise<void> {
    const { error } = await copyArchivedTrips();
    if (!error) {
      setIsConfirming(false);
      showSnackbar({ text: `${contents} copied` });
    }
  }

  if (contents === '') {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Copy}
          label="Copy trips on this phone to this account"
          description={`Another account has ${contents} here, hidden while you’re signed in.`}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Copy ${contents}?`}
        message={`The copies are uploaded to ${username}. The other account keeps its own. Only do this if both accounts are yours.`}
        confirmLabel="Copy"
        isLoading={copying.isLoading}
        error={copying.error && getErrorMessage(copying.error)}
        onConfirm={copyTrips}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
