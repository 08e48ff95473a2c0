import type { ReactElement } from 'react';

import { LabelledProgress } from '../../../components/LabelledProgress';
import type { CountProgress } from '../../../domain/progress';

/** `progress` is null until the first photos are read. */
export function ScanProgress({ progress }: { progress: CountProgress | null }): ReactElement {
  if (!progress) {
    return <LabelledProgress label="Looking for photos" completedCount={0} />;
  }
  return progress.completedCount < progress.totalCount ? (
    <LabelledProgress label="Reading photos" {...progress} />
  ) : (
    <LabelledProgress label="Updating your route" completedCount={0} />
  );
}
