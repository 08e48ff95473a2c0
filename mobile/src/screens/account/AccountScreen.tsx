import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteAccountRow, DownloadDataRow, SignOutRow } from './AccountActions';
import { CopyTripsCard } from './CopyTripsCard';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const { status, account } = useSession();

  if (!account) {
    return (
      <Screen header={<ScreenHeader title="Account" />}>
        <EmptyState
          icon={RefreshCw}
          title="Your trips on every phone"
          message="Wayprint works without an account. You only need one to sync your trips and to use Pro.">
          <Button label="Sign in or create account" onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </Screen>
    );
  }

  const isSignedIn = status === 'signedIn';
  return (
    <Screen header={<ScreenHeader title="Account" subtitle={account.username} />}>
      <SyncStatusCard />
      <Footnote>Routes, captions, books and pins sync. Your photos are never uploaded.</Footnote>
      {isSignedIn && <CopyTripsCard username={account.username} />}
      <ListGroup>
        {isSignedIn && <DownloadDataRow />}
        <SignOutRow />
      </ListGroup>
      {isSignedIn && (
        <ListGroup>
          <DeleteAccountRow />
        </ListGroup>
      )}
    </Screen>
  );
}
