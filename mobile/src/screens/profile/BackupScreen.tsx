import type { ReactElement } from 'react';

import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BackupCard } from './backup/BackupCard';
import { RestoreCard } from './backup/RestoreCard';

export function BackupScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Back up and restore" />}>
      <BackupCard />
      <RestoreCard />
      <Footnote>
        A backup holds no photos: Wayprint finds them again in your library. It does show where you
        have been, so keep it somewhere private.
      </Footnote>
    </Screen>
  );
}
