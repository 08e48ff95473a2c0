import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { raw, type Request, Router } from 'express';
import type { Server as LiveServer } from 'socket.io';

import type {
  ExportedFeedback,
  FeedbackResponse,
  PlaceResponse,
  RedeemRequest,
  RedeemResponse,
  SyncRequest,
} from '../../mobile/src/api/schema';
import { proCodeSchema } from '../../mobile/src/domain/account/proCode';
import { MAX_PAGE_SIZE } from './recordStore';
import { type FakeApiState, findAccount, hasPro, HttpError, requireAccount } from './state';

const PRO_DURATION_DAYS = 365;

function redeemCode(state: FakeApiState, request: Request): RedeemResponse {
  const account = findAccount(state, request);
  const code = proCodeSchema.safeParse((request.body as RedeemRequest).code).data ?? '';
  if (!account) {
    throw new HttpError(403, 'sign_in_required', 'Sign in first');
  }
  if (!state.isUsedByProCode.has(code)) {
    throw new HttpError(404, 'code_not_found', 'Code not found');
  }
  if (state.isUsedByProCode.get(code)) {
    throw new HttpError(409, 'code_already_used', 'Already used');
  }
  const now = new Date();
  const periodStart = max([now, account.profile.proUntil ?? now]);
  const proUntil = addHours(periodStart, PRO_DURATION_DAYS * 24).toISOString();
  state.isUsedByProCode.set(code, true);
  account.profile.proUntil = proUntil;
  account.redeemedCodes.push({
    code,
    durationDays: PRO_DURATION_DAYS,
    redeemedAt: now.toISOString(),
  });
  return { proUntil };
}

async function readFeedbackForm(request: Request): Promise<ExportedFeedback> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const form = await new Response(request.body as Uint8Array<ArrayBuffer>, { headers }).formData();
  const diagnostics = form.getAll('diagnostics').at(0) as Blob | undefined;
  return {
    id: form.getAll('id')[0] as string,
    text: form.getAll('text')[0] as string,
    diagnostics: (await diagnostics?.text()) ?? null,
    createdAt: new Date().toISOString(),
  };
}

export function createFeatureRoutes(state: FakeApiState, liveServer: LiveServer): Router {
  return Router()
    .post('/sync', (request, response) => {
      const { profile, store } = requireAccount(state, request);
      const body = request.body as SyncRequest;
      if (body.records.length > MAX_PAGE_SIZE) {
        throw new HttpError(422, 'validation_failed', `records has over ${MAX_PAGE_SIZE} items`);
      }
      const reply = store.exchangeRecords(body, new Date());
      profile.lastSyncAt = reply.serverTime;
      if (body.records.length > reply.rejected.length) {
        liveServer.to(profile.userId).emit('recordsChanged', { deviceId: body.deviceId });
      }
      response.json(reply);
    })
    .post('/pro/redeem', (request, response) => {
      response.json(redeemCode(state, request));
    })
    .post('/feedback', raw({ type: 'multipart/form-data' }), async (request, response) => {
      const message = await readFeedbackForm(request);
      if (message.text.includes('\0')) {
        throw new HttpError(422, 'validation_failed', 'text must not contain NUL');
      }
      if (!state.feedback.some(item => item.message.id === message.id)) {
        state.feedback.push({ author: findAccount(state, request), message });
      }
      response.status(202).json({ id: message.id } satisfies FeedbackResponse);
    })
    .get('/place/:placeId', (request, response) => {
      const place = state.places.get(request.params.placeId);
      if (!place) {
        throw new HttpError(503, 'upstream_unavailable', 'No source answered');
      }
      const directory = hasPro(findAccount(state, request)) ? place.directory : null;
      response.json({ ...place, directory } satisfies PlaceResponse);
    })
    .get('/weather', (request, response) => {
      if (!hasPro(requireAccount(state, request))) {
        throw new HttpError(403, 'pro_required', 'Weather requires Pro');
      }
      const { lat, lon, date } = request.query;
      const weather = state.weatherDays.find(
        day => day.lat === Number(lat) && day.lon === Number(lon) && day.date === date,
      );
      if (!weather) {
        throw new HttpError(404, 'weather_not_found', 'There is no weather for this day');
      }
      response.json(weather);
    });
}
