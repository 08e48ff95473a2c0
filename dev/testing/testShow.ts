import { delay, range, retry } from 'es-toolkit';

import type { LibraryAsset } from '../../mobile/src/domain/assets';
import { DEFAULT_SETTINGS, type Settings } from '../../mobile/src/domain/settings';
import type { ShowManifest, ShowState } from '../../mobile/src/domain/tv/showFormat';
import { runSlideshow } from '../../mobile/src/services/tv/runSlideshow';
import type { EndReason, SlideshowProgress } from '../../mobile/src/services/tv/serveShow';
import type { PhotoFileOptions } from '../fakes/photoFile';
import { COLOSSEUM } from './testAssets';
import { createTestContext, createTestTrip, type TestContext } from './testContext';

const FIRST_CAPTURE_TIME = Date.parse('2026-05-13T08:00:00Z');
const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 2000;
const MAX_RETRY_COUNT = 2;

export interface TestTrip extends TestContext {
  tripId: string;
  assets: LibraryAsset[];
}

export interface TestShow extends SlideshowProgress {
  /** The running show reads this object. */
  settings: Settings;
  ending: Promise<EndReason>;
  stopShow: () => Promise<EndReason>;
  fetchManifest: () => Promise<ShowManifest>;
  fetchState: () => Promise<ShowState>;
}

const cleanups: (() => Promise<unknown>)[] = [];

afterEach(() => Promise.allSettled(cleanups.splice(0).map(cleanUp => cleanUp())));

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; !(await condition()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`condition is still false after ${MAX_POLL_COUNT} polls`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** A trip at the Colosseum, with one decodable photo a minute for each of `photoOptions`. */
export async function createPhotoTrip(
  photoOptions: PhotoFileOptions[] = range(3).map(() => ({})),
): Promise<TestTrip> {
  const context = await createTestContext();
  const assets = await Promise.all(
    photoOptions.map((options, index) =>
      context.device.createPhoto({
        takenAt: FIRST_CAPTURE_TIME + index * 60_000,
        location: COLOSSEUM,
        ...options,
      }),
    ),
  );
  context.device.photoLibrary.setAssets(assets);
  return { ...context, assets, tripId: await createTestTrip(context) };
}

/** Resolves once the closing slide is published, and rejects when the show fails before that. */
export async function startTestShow(trip: TestTrip): Promise<TestShow> {
  const controller = new AbortController();
  const settings = { ...DEFAULT_SETTINGS };
  const reports: SlideshowProgress[] = [];
  let hasFailed = false;
  const ending = runSlideshow(
    trip,
    { tripId: trip.tripId, getSettings: () => settings },
    { signal: controller.signal, onProgress: progress => reports.unshift(progress) },
  );
  ending.catch(() => (hasFailed = true));

  function stopShow(): Promise<EndReason> {
    controller.abort();
    return ending;
  }

  /** Retries as the viewer does: a reply is cut short when the file is replaced during it. */
  function fetchJson<Body>(fileName: string): Promise<Body> {
    const url = reports[0].show.url + fileName;
    return retry(async () => (await fetch(url)).json() as Promise<Body>, MAX_RETRY_COUNT);
  }

  async function isPrepared(): Promise<boolean> {
    const { readyIndexes } = await fetchJson<ShowState>('state.json');
    const { show, contents } = reports[0];
    return contents.pendingCount === 0 && readyIndexes.includes(show.plan.media.length + 1);
  }

  cleanups.push(stopShow);
  await waitUntil(() => hasFailed || (reports.length > 0 && isPrepared().catch(() => false)));
  if (hasFailed) {
    await ending;
  }
  return {
    ...reports[0],
    settings,
    ending,
    stopShow,
    fetchManifest: () => fetchJson('show.json'),
    fetchState: () => fetchJson('state.json'),
  };
}
