import type { Request } from 'express';

import type {
  AccountResponse,
  ErrorCode,
  ExportedFeedback,
  ExportedProCode,
  PlaceResponse,
  WeatherResponse,
} from '../../mobile/src/api/schema';
import type { RecordStore } from './recordStore';

export interface FakeAccount {
  profile: AccountResponse;
  password: string;
  createdAt: string;
  store: RecordStore;
  redeemedCodes: ExportedProCode[];
}

export interface FakeApiState {
  /** By lower-case username. */
  accounts: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
  isUsedByProCode: Map<string, boolean>;
  feedback: { author: FakeAccount | undefined; message: ExportedFeedback }[];
  /** By place id. Any other place is answered as an upstream failure. */
  places: Map<string, PlaceResponse>;
  weatherDays: WeatherResponse[];
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function createState(): FakeApiState {
  return {
    accounts: new Map(),
    accountsByToken: new Map(),
    isUsedByProCode: new Map(),
    feedback: [],
    places: new Map(),
    weatherDays: [],
  };
}

export function getToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

export function findAccount(state: FakeApiState, request: Request): FakeAccount | undefined {
  return state.accountsByToken.get(getToken(request));
}

export function requireAccount(state: FakeApiState, request: Request): FakeAccount {
  const account = findAccount(state, request);
  if (!account) {
    throw new HttpError(401, 'unauthorized', 'The token is missing or revoked');
  }
  return account;
}

export function hasPro(account: FakeAccount | undefined): boolean {
  return new Date(account?.profile.proUntil ?? 0) > new Date();
}
