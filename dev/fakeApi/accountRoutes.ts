import { randomUUID } from 'node:crypto';

import { Router } from 'express';
import type { Server as LiveServer } from 'socket.io';

import type { AccountExport, LoginRequest, SessionResponse } from '../../mobile/src/api/schema';
import { signUpSchema } from '../../mobile/src/domain/account/credentials';
import { RecordStore } from './recordStore';
import { type FakeAccount, type FakeApiState, getToken, HttpError, requireAccount } from './state';

export function createAccountRoutes(state: FakeApiState, liveServer: LiveServer): Router {
  function createSession(account: FakeAccount): SessionResponse {
    const token = randomUUID();
    state.accountsByToken.set(token, account);
    return { token, account: account.profile };
  }

  function revokeToken(token: string): void {
    state.accountsByToken.delete(token);
    liveServer.in(token).disconnectSockets();
  }

  return Router()
    .post('/auth/signup', (request, response) => {
      const { data: credentials } = signUpSchema.safeParse(request.body);
      if (!credentials) {
        throw new HttpError(422, 'validation_failed', 'username or password is invalid');
      }
      const { username, password } = credentials;
      if (state.accounts.has(username.toLowerCase())) {
        throw new HttpError(409, 'username_taken', 'username is taken');
      }
      const account: FakeAccount = {
        profile: { userId: randomUUID(), username, proUntil: null, lastSyncAt: null },
        password,
        createdAt: new Date().toISOString(),
        store: new RecordStore(),
        redeemedCodes: [],
      };
      state.accounts.set(username.toLowerCase(), account);
      response.status(201).json(createSession(account));
    })
    .post('/auth/login', (request, response) => {
      const { username, password } = request.body as LoginRequest;
      const account = state.accounts.get(username.toLowerCase());
      if (account?.password !== password) {
        throw new HttpError(401, 'invalid_credentials', 'username or password is wrong');
      }
      response.json(createSession(account));
    })
    .post('/auth/logout', (request, response) => {
      requireAccount(state, request);
      revokeToken(getToken(request));
      response.sendStatus(204);
    })
    .get('/account', (request, response) => {
      response.json(requireAccount(state, request).profile);
    })
    .get('/account/export', (request, response) => {
      const account = requireAccount(state, request);
      response.json({
        account: account.profile,
        accountCreatedAt: account.createdAt,
        feedback: state.feedback.filter(item => item.author === account).map(item => item.message),
        proCodes: account.redeemedCodes,
        records: account.store.getRecords(),
      } satisfies AccountExport);
    })
    .delete('/account', (request, response) => {
      const account = requireAccount(state, request);
      state.accounts.delete(account.profile.username.toLowerCase());
      for (const [token, owner] of state.accountsByToken) {
        if (owner === account) {
          revokeToken(token);
        }
      }
      response.sendStatus(204);
    });
}
