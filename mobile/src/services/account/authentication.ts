import { noop } from 'es-toolkit';

import { postLogin, postLogout, postSignup } from '../../api/auth';
import { type Credentials, signInSchema, signUpSchema } from '../../domain/account/credentials';
import type { Session } from '../../domain/account/session';
import type { ServiceContext } from '../context';
import { parseInput } from '../parseInput';
import { endSession, getSession, startSession } from './session';

export async function signUp(context: ServiceContext, credentials: Credentials): Promise<Session> {
  const response = await postSignup(context.api, parseInput(signUpSchema, credentials));
  return startSession(context, response);
}

export async function signIn(context: ServiceContext, credentials: Credentials): Promise<Session> {
  const response = await postLogin(context.api, parseInput(signInSchema, credentials));
  return startSession(context, response);
}

export async function signOut({ api, database, device }: ServiceContext): Promise<Session> {
  const token = await device.keychain.getToken();
  await database
    .transaction()
    .execute(transaction => endSession(transaction, device.keychain, 'signedOut'));
  if (token !== null) {
    // Signing out works offline too. The token, which the phone no longer has, then just expires.
    postLogout(api, token).catch(noop);
  }
  return getSession(database);
}
