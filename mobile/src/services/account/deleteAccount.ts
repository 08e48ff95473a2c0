import { deleteRemoteAccount } from '../../api/account';
import { removeAccount } from '../../database/accounts';
import { updateDeviceState } from '../../database/deviceState';
import { releaseRecords } from '../../database/ownership';
import type { Session } from '../../domain/account/session';
import type { ServiceContext } from '../context';
import { removeExports } from '../exports/exportDirectory';
import { completeOwnerSwitch } from './completeOwnerSwitch';
import { runAuthorized } from './runAuthorized';
import { getSession } from './session';

/** Deletes the account on the server. Its records stay on this phone as a guest's. */
export function deleteAccount(context: ServiceContext): Promise<Session> {
  const { api, database, device } = context;
  return runAuthorized(context, async ({ userId, token }) => {
    await completeOwnerSwitch(database);
    await deleteRemoteAccount(api, token);
    await database.transaction().execute(async transaction => {
      await releaseRecords(transaction, userId);
      await removeAccount(transaction, userId);
      await updateDeviceState(transaction, { signedInUserId: null, visibleOwnerId: null });
    });
    await device.keychain.clearToken();
    await removeExports(device.fileSystem, 'accountData');
    return getSession(database);
  });
}
