import { ApiError } from '../../api/client';
import { getDeviceState } from '../../database/deviceState';
import type { Database } from '../../database/schema';
import type { Keychain } from '../../platform/keychain';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { endSession } from './session';

export interface Authorization {
  userId: string;
  token: string;
}

/** Inside a transaction no sign-in can complete, so the token is that of `userId`. */
async function findAuthorization(
  transaction: Database,
  keychain: Keychain,
): Promise<Authorization | null> {
  const { signedInUserId: userId } = await getDeviceState(transaction);
  // A phone that was restored from a system backup has no token. The server refuses the empty one.
  return userId === null ? null : { userId, token: (await keychain.getToken()) ?? '' };
}

/**
 * Runs `sendRequests` for the signed-in account with that account's token, even if another account
 * signs in meanwhile. A 401 ends the session that it was meant for.
 */
export async function runAuthorized<Result>(
  { database, device: { keychain } }: ServiceContext,
  sendRequests: (authorization: Authorization) => Promise<Result>,
): Promise<Result> {
  const authorization = await database
    .transaction()
    .execute(transaction => findAuthorization(transaction, keychain));
  if (!authorization) {
    throw new UserError('sign_in_required', 'Sign in first');
  }
  try {
    return await sendRequests(authorization);
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await database.transaction().execute(async transaction => {
        if ((await findAuthorization(transaction, keychain))?.token === authorization.token) {
          await endSession(transaction, keychain, 'expired');
        }
      });
    }
    throw error;
  }
}
