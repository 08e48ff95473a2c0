import type { ImportSummary } from '../../mobile/src/domain/backup/importSummary';
import {
  restoreBackup,
  type RestoreProgress,
} from '../../mobile/src/services/backup/restoreBackup';
import { shareBackup } from '../../mobile/src/services/backup/shareBackup';
import type { TaskOptions } from '../../mobile/src/services/scheduling';
import type { TestContext } from './testContext';

export async function createBackup(context: TestContext): Promise<string> {
  await shareBackup(context, {});
  const { shares } = context.device.shareSheet;
  return Buffer.from(shares[shares.length - 1].files[0].bytes).toString();
}

export function restoreText(
  context: TestContext,
  text: string,
  options: TaskOptions<RestoreProgress> = {},
): Promise<ImportSummary | null> {
  context.device.documentPicker.setPickedContent(text);
  return restoreBackup(context, options);
}
