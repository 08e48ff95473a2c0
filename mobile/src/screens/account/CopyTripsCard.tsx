import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { ActionCard } from '../../components/ActionCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LabelledProgress } from '../../components/LabelledProgress';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/Snackbar';
import { formatCount } from '../../domain/format';
import type { CountProgress } from '../../domain/progress';
import { useCopyArchivedTripsTask, useGetCopyableCountQuery } from '../../store/accountApi';

interface CopyProgressProps {
  contents: string;
  progress: CountProgress | null;
  onCancel: () => void;
}

function CopyProgress({ contents, progress, onCancel }: CopyProgressProps): ReactElement {
  const isCommitted = progress !== null && progress.completedCount === progress.totalCount;
  return (
    <ActionCard
      icon={Copy}
      title={`Copying ${contents}`}
      message="Stay on this screen until it’s done.">
      <LabelledProgress
        label={isCommitted ? 'Preparing your trips' : 'Copying'}
        completedCount={0}
        showsPercentage
        {...progress}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isCommitted} onPress={onCancel} />
    </ActionCard>
  );
}

/** Shown while another account has left trips or pins on this phone. */
export function CopyTripsCard({ username }: { username: string }): ReactElement | null {
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: tripCount = 0 } = useGetCopyableCountQuery('trip');
  const { data: pinCount = 0 } = useGetCopyableCountQuery('pin');
  const { state, start, cancel } = useCopyArchivedTripsTask();
  const contents = compact([
    tripCount > 0 && formatCount(tripCount, 'trip'),
    pinCount > 0 && formatCount(pinCount, 'pin'),
  ]).join(' and ');

  async function copyTrips(): Promise<void> {
    setIsConfirming(false);
    const outcome = await start();
    if (outcome.status === 'succeeded') {
      showSnackbar({ text: `${contents} copied` });
    }
  }

  if (contents === '') {
    return null;
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="Nothing was copied."
          message={state.error.message}
        />
      )}
      {state.status === 'running' ? (
        <CopyProgress contents={contents} progress={state.progress} onCancel={cancel} />
      ) : (
        <ListGroup>
          <ListRow
            icon={Copy}
            label="Copy trips on this phone to this account"
            description={`Another account has ${contents} here, hidden while you’re signed in.`}
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Copy ${contents}?`}
        message={`The copies are uploaded to ${username}. The other account keeps its own. Only do this if both accounts are yours.`}
        confirmLabel="Copy"
        onConfirm={copyTrips}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
