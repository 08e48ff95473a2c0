import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/Snackbar';
import { formatCount } from '../../domain/format';
import { useIsPro } from '../../hooks/useIsPro';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  useDeleteAccountMutation,
  useShareAccountDataMutation,
  useSignOutMutation,
} from '../../store/accountApi';
import { getErrorMessage } from '../../store/serviceError';

export function DownloadDataRow(): ReactElement {
  const showSnackbar = useSnackbar();
  const [shareAccountData, { isLoading }] = useShareAccountDataMutation();

  async function downloadData(): Promise<void> {
    const { error } = await shareAccountData();
    if (error) {
      showSnackbar({ text: getErrorMessage(error) });
    }
  }

  return (
    <ListRow
      icon={Download}
      label="Download my data"
      description={isLoading ? 'Preparing your file…' : 'All that we store about you, in one file.'}
      hasChevron={false}
      onPress={() => isLoading || downloadData()}
    />
  );
}

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [signOut, { isLoading, error }] = useSignOutMutation();
  const { pendingCount } = useSyncStatus();
  const consequence =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will only reach your other phones when you sign in again.`
      : 'They stop syncing until you sign in again.';
  return (
    <>
      <ListRow
        icon={LogOut}
        label="Sign out"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={`Your trips stay on this phone. ${consequence}`}
        confirmLabel="Sign out"
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const proWarning = useIsPro() ? ', and your Pro ends' : '';

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteAccount();
    if (!error) {
      showSnackbar({ text: 'Account deleted' });
    }
  }

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        icon={UserX}
        label="Delete account"
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete your account?"
        message={`Everything on our server is erased for good${proWarning}. The trips on this phone stay.`}
        confirmLabel="Delete account"
        isLoading={deletion.isLoading}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </>
  );
}
