import { range } from 'es-toolkit';

import { COLOSSEUM, createTestAsset } from '../../../../dev/testing/testAssets';
import { createTestShowPlan } from '../../../../dev/testing/testShowPlan';
import { LOOKAHEAD_SLIDE_COUNT, prepareSlides } from './prepareSlides';

async function startPreparation() {
  const assets = range(200).map(minute =>
    createTestAsset(new Date(Date.UTC(2026, 4, 13, 8, minute)).toISOString(), COLOSSEUM),
  );
  const plan = await createTestShowPlan(assets);
  jest.useFakeTimers();
  const controller = new AbortController();
  const onProgress = jest.fn();
  const publisher = { publishSlide: async () => 'ready' as const };
  prepareSlides(publisher, plan, { signal: controller.signal, onProgress }).catch(() => {});
  return { controller, getReadyCount: () => onProgress.mock.lastCall[0].contents.readyCount };
}

afterEach(() => jest.useRealTimers());

it('prepares only the lookahead at once', async () => {
  const { getReadyCount } = await startPreparation();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getReadyCount()).toBe(LOOKAHEAD_SLIDE_COUNT);
});

it('keeps the lookahead of a viewer at 3 seconds per slide', async () => {
  const { getReadyCount } = await startPreparation();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(getReadyCount()).toBe(LOOKAHEAD_SLIDE_COUNT + 20);
});

it('prepares nothing after it is aborted', async () => {
  const { controller, getReadyCount } = await startPreparation();
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getReadyCount()).toBe(LOOKAHEAD_SLIDE_COUNT);
});
