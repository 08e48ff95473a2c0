import type { ImportSummary } from '../domain/backup/importSummary';
import type { CountProgress } from '../domain/progress';
import { restoreBackup, type RestoreProgress } from '../services/backup/restoreBackup';
import { shareBackup } from '../services/backup/shareBackup';
import { RECORD_TAGS } from './baseApi';
import { createTaskHook } from './createTaskHook';

export const useShareBackupTask = createTaskHook<void, void, CountProgress>(
  (context, _input, options) => shareBackup(context, options),
);

export const useRestoreBackupTask = createTaskHook<void, ImportSummary | null, RestoreProgress>(
  (context, _input, options) => restoreBackup(context, options),
  { invalidatesTags: RECORD_TAGS },
);
