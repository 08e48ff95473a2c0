import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ActionCard } from '../../../components/ActionCard';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LabelledProgress } from '../../../components/LabelledProgress';
import { formatImportSummary, type ImportSummary } from '../../../domain/backup/importSummary';
import type { RestoreProgress } from '../../../services/backup/restoreBackup';
import { useRestoreBackupTask } from '../../../store/backupTasks';

const STEP_LABELS: Record<RestoreProgress['step'], string> = {
  read: 'Reading the file',
  check: 'Checking the file',
  merge: 'Restoring',
  refresh: 'Preparing your trips',
};

function RestoreResult({ summary }: { summary: ImportSummary }): ReactElement {
  const description = formatImportSummary(summary);
  return description === '' ? (
    <Banner
      icon={CircleCheck}
      tone="accent"
      title="Already up to date."
      message="This backup holds nothing newer than your phone."
    />
  ) : (
    <Banner icon={CircleCheck} tone="accent" title="Backup restored." message={`${description}.`} />
  );
}

export function RestoreCard(): ReactElement {
  const { state, start, cancel } = useRestoreBackupTask();
  const progress = state.status === 'running' ? state.progress : null;
  return (
    <ActionCard
      icon={ArchiveRestore}
      title="Restore"
      message="Add a backup to this phone. Newer edits stay, and deleted trips come back.">
      {state.status === 'succeeded' && state.result && <RestoreResult summary={state.result} />}
      {state.status === 'failed' && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="Nothing was restored."
          message={state.error.message}
        />
      )}
      {progress ? (
        <>
          <LabelledProgress
            label={STEP_LABELS[progress.step]}
            showsPercentage={progress.step === 'read'}
            {...progress}
          />
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={progress.step === 'refresh'}
            onPress={cancel}
          />
        </>
      ) : (
        <Button
          label="Choose a backup"
          variant="tonal"
          icon={FolderOpen}
          isLoading={state.status === 'running'}
          onPress={start}
        />
      )}
    </ActionCard>
  );
}
