import { fetchAccountExport } from '../../api/account';
import type { ServiceContext } from '../context';
import { runAuthorized } from './runAuthorized';

/** Offers everything that the server holds about the account, as one JSON file. */
export async function shareAccountData(context: ServiceContext): Promise<void> {
  const { fileSystem, shareSheet } = context.device;
  const json = await runAuthorized(context, ({ token }) => fetchAccountExport(context.api, token));
  const path = `${fileSystem.cacheDirectory}/wayprint-account-data.json`;
  await fileSystem.writeText(path, json);
  await shareSheet.shareFiles({ paths: [path], mimeType: 'application/json' });
}
