import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ActionCard } from '../../../components/ActionCard';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LabelledProgress } from '../../../components/LabelledProgress';
import { formatCount } from '../../../domain/format';
import { useShareBackupTask } from '../../../store/backupTasks';
import { useGetTripsQuery } from '../../../store/tripsApi';

export function BackupCard(): ReactElement {
  const { state, start, cancel } = useShareBackupTask();
  const tripCount = useGetTripsQuery().data?.length;
  const trips = tripCount ? formatCount(tripCount, 'trip') : 'your trips';
  return (
    <ActionCard
      icon={Archive}
      title="Back up"
      message={`Save ${trips} with all routes, captions, books and pins in one file.`}>
      {state.status === 'failed' && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="No backup was made."
          message={state.error.message}
        />
      )}
      {state.status === 'running' ? (
        <>
          <LabelledProgress label="Writing the file" completedCount={0} {...state.progress} />
          <Button label="Cancel" variant="secondary" onPress={cancel} />
        </>
      ) : (
        <Button label="Create backup" icon={Share} onPress={start} />
      )}
    </ActionCard>
  );
}
