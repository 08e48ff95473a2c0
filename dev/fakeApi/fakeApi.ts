import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import express, { type NextFunction, type Request, type Response } from 'express';
import { Server as LiveServer } from 'socket.io';

import type { ErrorResponse } from '../../mobile/src/api/schema';
import { createAccountRoutes } from './accountRoutes';
import { createFeatureRoutes } from './featureRoutes';
import { createState, type FakeApiState, HttpError } from './state';

export interface Behavior {
  delayMs?: number;
  /** Drops each connection before it handles the request. */
  isUnreachable?: boolean;
  /** Answers each request with a 503. */
  isRefusing?: boolean;
  /** Handles each request, then drops the connection instead of replying. */
  isLosingReplies?: boolean;
}

export interface FakeApi extends FakeApiState {
  url: string;
  /** Replaces the previous behavior. `{}` is a healthy server. */
  setBehavior: (behavior: Behavior) => void;
  createProCode: () => Promise<string>;
  close: () => Promise<void>;
}

function attachLiveServer(httpServer: Server, state: FakeApiState): LiveServer {
  return new LiveServer(httpServer, { serveClient: false }).use((socket, next) => {
    const token = String(socket.handshake.auth.token);
    const account = state.accountsByToken.get(token);
    if (account) {
      void socket.join([token, account.profile.userId]);
    }
    next(account ? undefined : new Error('unauthorized'));
  });
}

function sendError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (error instanceof HttpError) {
    const { status, code, message } = error;
    response.status(status).json({ code, message } satisfies ErrorResponse);
  } else {
    next(error);
  }
}

/** Serves the backend's API from memory, on a free port. */
export async function startFakeApi(): Promise<FakeApi> {
  const state = createState();
  const app = express();
  const httpServer = createServer(app);
  const liveServer = attachLiveServer(httpServer, state);
  let behavior: Behavior = {};

  async function applyBehavior(
    request: Request,
    response: Response,
    next: NextFunction,
  ): Promise<void> {
    const { delayMs = 0, isUnreachable, isRefusing, isLosingReplies } = behavior;
    await delay(delayMs);
    if (isUnreachable) {
      request.socket.destroy();
      return;
    }
    if (isRefusing) {
      throw new HttpError(503, 'database_unavailable', 'The database is unavailable');
    }
    if (isLosingReplies) {
      response.send = () => response.destroy();
    }
    next();
  }

  app.use(applyBehavior, express.json({ limit: '5mb' }));
  app.use(createAccountRoutes(state, liveServer), createFeatureRoutes(state, liveServer));
  app.use(sendError);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    ...state,
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    async createProCode() {
      const code = randomBytes(6).toString('hex').toUpperCase();
      state.isUsedByProCode.set(code, false);
      return code;
    },
    async close() {
      httpServer.closeAllConnections();
      await liveServer.close();
    },
  };
}
