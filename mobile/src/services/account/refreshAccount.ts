import { fetchAccount } from '../../api/account';
import { updateAccount } from '../../database/accounts';
import type { ServiceContext } from '../context';
import { runAuthorized } from './runAuthorized';
import { toAccount } from './session';

/** Renews the Pro cache. */
export function refreshAccount(context: ServiceContext): Promise<void> {
  return runAuthorized(context, async ({ userId, token }) => {
    const account = toAccount(await fetchAccount(context.api, token));
    await updateAccount(context.database, userId, account);
  });
}
