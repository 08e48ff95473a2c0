import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import {
  deleteRemoteAccount,
  fetchAccount,
  fetchAccountExport,
} from '../../mobile/src/api/account';
import { postLogin, postLogout, postSignup } from '../../mobile/src/api/auth';
import { type ApiClient, createApiClient } from '../../mobile/src/api/client';
import { postFeedback } from '../../mobile/src/api/feedback';
import { openLiveSocket } from '../../mobile/src/api/liveUpdates';
import { postRedemption } from '../../mobile/src/api/pro';
import type { SyncRecord, SyncRequest } from '../../mobile/src/api/schema';
import { postSync } from '../../mobile/src/api/sync';
import { startFakeApi } from './fakeApi';
import { startRealBackend } from './realBackend';
import {
  createBookRecord,
  createPinRecord,
  createTombstone,
  createTripRecord,
} from './sampleRecords';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-02-01T00:00:00.000Z';

describe.each([
  ['the in-memory server', startFakeApi],
  ['the real backend', startRealBackend],
])('%s', (_name, startServer) => {
  let server: Awaited<ReturnType<typeof startServer>>;
  let api: ApiClient;
  let credentials: { username: string; password: string };
  let token: string;

  function sendSync(records: SyncRecord[], overrides: Partial<SyncRequest> = {}) {
    return postSync(api, token, { cursor: null, deviceId: 'a', records, ...overrides });
  }

  beforeAll(async () => {
    server = await startServer();
    api = createApiClient(server.url, async () => token ?? null);
  }, 120_000);
  afterAll(() => server?.close());

  beforeEach(async () => {
    credentials = { username: `user-${randomUUID().slice(0, 8)}`, password: 'test-password' };
    ({ token } = await postSignup(api, credentials));
  });

  it('refuses a username that is taken in another letter case', async () => {
    const username = credentials.username.toUpperCase();
    await expect(postSignup(api, { ...credentials, username })).rejects.toMatchObject({
      status: 409,
      code: 'username_taken',
    });
  });

  it('refuses a wrong password', async () => {
    const login = postLogin(api, { ...credentials, password: 'wrong-password' });
    await expect(login).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('revokes the token at logout', async () => {
    await postLogout(api, token);
    await expect(fetchAccount(api, token)).rejects.toMatchObject({ status: 401 });
  });

  it('refuses an empty token', async () => {
    await expect(fetchAccount(api, '')).rejects.toMatchObject({ status: 401 });
  });

  it('ends every session of a deleted account', async () => {
    const otherSession = await postLogin(api, credentials);
    await deleteRemoteAccount(api, token);
    await expect(fetchAccount(api, otherSession.token)).rejects.toMatchObject({ status: 401 });
  });

  it('does not echo an accepted record', async () => {
    expect((await sendSync([createPinRecord()])).records).toEqual([]);
  });

  it('answers a losing push with the winner', async () => {
    const winner = createPinRecord({ updatedAt: LATER });
    const { cursor } = await sendSync([winner]);
    const reply = await sendSync([{ ...winner, updatedAt: EARLIER }], { cursor });
    expect(reply.records).toEqual([winner]);
  });

  it('breaks a tie by the greater device id', async () => {
    const pin = createPinRecord();
    await sendSync([pin], { deviceId: 'a' });
    await sendSync([createTombstone(pin)], { deviceId: 'b' });
    expect((await sendSync([])).records).toEqual([createTombstone(pin)]);
  });

  it('returns a future stamp clamped to its own time', async () => {
    const pin = createPinRecord({ updatedAt: '2999-01-01T00:00:00.000Z' });
    const { records, serverTime } = await sendSync([pin]);
    expect(records).toEqual([{ ...pin, updatedAt: serverTime }]);
  });

  it('rejects an invalid record alone', async () => {
    const validPin = createPinRecord();
    const invalidPin = createPinRecord({ data: { ...validPin.data, lat: 91 } });
    expect((await sendSync([invalidPin, validPin])).rejected).toMatchObject([
      { id: invalidPin.id },
    ]);
    expect((await sendSync([])).records).toEqual([validPin]);
  });

  it('keeps a trip deleted against a later edit', async () => {
    const trip = createTripRecord({ updatedAt: EARLIER });
    await sendSync([createTombstone(trip)]);
    const reply = await sendSync([{ ...trip, updatedAt: LATER }]);
    expect(reply.records).toEqual([createTombstone(trip)]);
  });

  it('deletes a book that is pushed for a deleted trip', async () => {
    const trip = createTripRecord();
    const book = createBookRecord(trip.id);
    const { cursor } = await sendSync([createTombstone(trip)]);
    const reply = await sendSync([book], { cursor });
    expect(reply.records).toMatchObject([{ id: book.id, deleted: true }]);
  });

  it('pulls in pages of 1,000 records', async () => {
    const lastPin = createPinRecord();
    await sendSync(range(1000).map(() => createPinRecord()));
    await sendSync([lastPin]);
    const { cursor, hasMore } = await sendSync([]);
    expect(hasMore).toBe(true);
    expect(await sendSync([], { cursor })).toMatchObject({ hasMore: false, records: [lastPin] });
  });

  it('announces a push to the sockets of the account', async () => {
    const socket = openLiveSocket(server.url, token);
    await new Promise<void>(resolve => socket.once('connect', resolve));
    const event = new Promise(resolve => socket.once('recordsChanged', resolve));
    await sendSync([createPinRecord()], { deviceId: 'pusher' });
    expect(await event.finally(() => socket.disconnect())).toEqual({ deviceId: 'pusher' });
  });

  it('adds a redeemed code to the account', async () => {
    const { proUntil } = await postRedemption(api, { code: await server.createProCode() });
    expect(Date.parse(proUntil)).toBeGreaterThan(Date.now());
    expect(await fetchAccount(api, token)).toMatchObject({ proUntil });
  });

  it('refuses a code that was used', async () => {
    const code = await server.createProCode();
    await postRedemption(api, { code });
    await expect(postRedemption(api, { code })).rejects.toMatchObject({
      status: 409,
      code: 'code_already_used',
    });
  });

  it('refuses an unknown code', async () => {
    const redemption = postRedemption(api, { code: 'UNKNOWN123' });
    await expect(redemption).rejects.toMatchObject({ status: 404, code: 'code_not_found' });
  });

  it('refuses a code without a session', async () => {
    await postLogout(api, token);
    const redemption = postRedemption(api, { code: 'UNKNOWN123' });
    await expect(redemption).rejects.toMatchObject({ status: 403, code: 'sign_in_required' });
  });

  it('refuses the weather without Pro', async () => {
    const request = api.get('/weather', { params: { lat: 41.89, lon: 12.49, date: '2026-05-10' } });
    await expect(request).rejects.toMatchObject({ status: 403, code: 'pro_required' });
  });

  it('refuses feedback that contains NUL', async () => {
    const request = postFeedback(api, { id: randomUUID(), text: 'a\0b', diagnostics: null });

    await expect(request).rejects.toMatchObject({ status: 422, code: 'validation_failed' });
  });

  it('stores repeated feedback once, with its text and file intact', async () => {
    const message = { id: randomUUID(), text: '--"Grüße"\n東京 🗼', diagnostics: 'trips: 2\n' };
    await postFeedback(api, message);
    await postFeedback(api, message);
    expect(JSON.parse(await fetchAccountExport(api, token)).feedback).toMatchObject([message]);
  });
});
