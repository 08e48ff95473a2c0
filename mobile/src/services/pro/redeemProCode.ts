import { postRedemption } from '../../api/pro';
import { updateAccount } from '../../database/accounts';
import { getDeviceState } from '../../database/deviceState';
import { proCodeSchema } from '../../domain/account/proCode';
import type { Session } from '../../domain/account/session';
import { getSession } from '../account/session';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { parseInput } from '../parseInput';

export async function redeemProCode(
  { api, database }: ServiceContext,
  code: string,
): Promise<Session> {
  const { signedInUserId } = await getDeviceState(database);
  if (signedInUserId === null) {
    throw new UserError('sign_in_required', 'Sign in first');
  }
  const { proUntil } = await postRedemption(api, { code: parseInput(proCodeSchema, code) });
  await updateAccount(database, signedInUserId, {
    proUntil: Date.parse(proUntil),
    proCheckedAt: Date.now(),
  });
  return getSession(database);
}
