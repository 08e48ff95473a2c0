import type { AccountResponse, SessionResponse } from '../../api/schema';
import { findVisibleAccount, saveAccount, updateAccount } from '../../database/accounts';
import { getDeviceState, updateDeviceState } from '../../database/deviceState';
import { assignGuestRecords, clearAwards } from '../../database/ownership';
import type { Database } from '../../database/schema';
import { type Account, GUEST_SESSION, type Session } from '../../domain/account/session';
import type { Keychain } from '../../platform/keychain';
import { refreshAwards } from '../awards/refreshAwards';
import type { ServiceContext } from '../context';

export function toAccount({
  userId,
  username,
  proUntil,
}: AccountResponse): Omit<Account, 'lastSyncAt'> {
  return {
    userId,
    username,
    proUntil: proUntil === null ? null : Date.parse(proUntil),
    proCheckedAt: Date.now(),
  };
}

export function getSession(database: Database): Promise<Session> {
  return database.transaction().execute(async transaction => {
    const { signedInUserId, clockOffsetMs } = await getDeviceState(transaction);
    const account = await findVisibleAccount(transaction);
    if (account?.isSessionExpired) {
      return { status: 'expired', account, clockOffsetMs };
    }
    return account && signedInUserId !== null
      ? { status: 'signedIn', account, clockOffsetMs }
      : GUEST_SESSION;
  });
}

export async function startSession(
  { database, device }: ServiceContext,
  { token, account }: SessionResponse,
): Promise<Session> {
  const { userId } = account;
  // No account is signed in while the token changes, so a crash cannot pair it with another one.
  await updateDeviceState(database, { signedInUserId: null });
  await device.keychain.setToken(token);
  await database.transaction().execute(async transaction => {
    const { visibleOwnerId: previousOwnerId } = await getDeviceState(transaction);
    await saveAccount(transaction, toAccount(account));
    await updateDeviceState(transaction, { signedInUserId: userId, visibleOwnerId: userId });
    await assignGuestRecords(transaction, userId);
    if (previousOwnerId !== userId) {
      await updateDeviceState(transaction, { isOwnerSwitchPending: true });
      await clearAwards(transaction);
      await refreshAwards(transaction);
    }
  });
  return getSession(database);
}

/** The account's records stay visible and keep their owner. Call it inside a transaction. */
export async function endSession(
  transaction: Database,
  keychain: Keychain,
  reason: 'signedOut' | 'expired',
): Promise<void> {
  const { visibleOwnerId } = await getDeviceState(transaction);
  await updateDeviceState(transaction, { signedInUserId: null });
  if (visibleOwnerId !== null) {
    await updateAccount(transaction, visibleOwnerId, { isSessionExpired: reason === 'expired' });
  }
  await keychain.clearToken();
}
