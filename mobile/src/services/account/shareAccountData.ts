import { fetchAccountExport } from '../../api/account';
import type { ServiceContext } from '../context';
import { throwStorageError } from '../errors';
import { createExportDirectory } from '../exports/exportDirectory';
import { runAuthorized } from './runAuthorized';

/** Offers everything that the server holds about the account, as one JSON file. */
export async function shareAccountData(context: ServiceContext): Promise<void> {
  const { fileSystem, shareSheet } = context.device;
  const json = await runAuthorized(context, ({ token }) => fetchAccountExport(context.api, token));
  await createExportDirectory(fileSystem, 'accountData', async directory => {
    const path = `${directory}/wayprint-account-data.json`;
    await fileSystem.writeText(path, json).catch(throwStorageError);
    await shareSheet.shareFiles({ paths: [path], mimeType: 'application/json' });
  });
}
