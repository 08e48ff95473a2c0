import { delay } from 'es-toolkit';

import type { Settings } from '../../domain/settings';
import type { Timestamp } from '../../domain/time';
import { MAX_SHOW_DURATION_MS } from '../../domain/tv/limits';
import type { ShowPlan } from '../../domain/tv/planShow';
import type { ShowContents } from '../../domain/tv/showContents';
import { type ShowState, STATE_FILE_NAME } from '../../domain/tv/showFormat';
import type { DeviceAdapters } from '../../platform/adapters';
import type { TaskOptions } from '../scheduling';
import { MediaPublisher } from './MediaPublisher';
import { createPreparation, prepareSlides } from './prepareSlides';
import { publishViewer } from './publishViewer';
import type { ShowDirectory } from './ShowDirectory';
import type { ShowSite } from './showServer';

const CHECK_INTERVAL_MS = 200;

export interface LiveShow extends ShowSite {
  plan: ShowPlan;
  endsAt: Timestamp;
  getState: () => ShowState;
}

export interface SlideshowProgress {
  show: LiveShow;
  contents: ShowContents;
}

export type EndReason = 'stopped' | 'expired' | 'networkChanged';

/** The returned function writes only a changed state. On a full disk, its next call retries. */
function createStatePublisher(directory: ShowDirectory): (state: ShowState) => Promise<void> {
  let publishedJson = '';
  return async state => {
    const json = JSON.stringify(state);
    if (json !== publishedJson) {
      publishedJson = await directory.publishFile(STATE_FILE_NAME, json).then(
        () => json,
        () => '',
      );
    }
  };
}

/** A lost Wi-Fi connection ends nothing: the same address usually returns, and the show with it. */
function findEndReason(
  show: LiveShow,
  hasNewAddress: boolean,
  signal?: AbortSignal,
): EndReason | null {
  if (signal?.aborted) {
    return 'stopped';
  }
  // Timers do not run while the app is suspended, so the deadline is compared with the clock.
  if (Date.now() >= show.endsAt) {
    return 'expired';
  }
  return hasNewAddress ? 'networkChanged' : null;
}

/** Fills `site` with the viewer and the slides, and keeps its state current until the show ends. */
export async function serveShow(
  device: DeviceAdapters,
  { site, plan, getSettings }: { site: ShowSite; plan: ShowPlan; getSettings: () => Settings },
  { signal, onProgress }: TaskOptions<SlideshowProgress>,
): Promise<EndReason> {
  let preparation = createPreparation(plan);
  let hasNewAddress = false;
  const show: LiveShow = {
    ...site,
    plan,
    endsAt: Date.now() + MAX_SHOW_DURATION_MS,
    getState() {
      const { secondsPerSlide, isAutoplayEnabled } = getSettings();
      return { secondsPerSlide, isAutoplayEnabled, readyIndexes: preparation.readyIndexes };
    },
  };
  const publishState = createStatePublisher(site.directory);
  const controller = new AbortController();

  async function publishUntilEnd(): Promise<EndReason> {
    let reportedContents: ShowContents | null = null;
    let endReason = findEndReason(show, hasNewAddress, signal);
    while (endReason === null) {
      const { contents } = preparation;
      await publishState(show.getState());
      if (contents !== reportedContents) {
        reportedContents = contents;
        onProgress?.({ show, contents });
      }
      await delay(CHECK_INTERVAL_MS, { signal: controller.signal });
      endReason = findEndReason(show, hasNewAddress, signal);
    }
    return endReason;
  }

  const unsubscribe = device.network.subscribe(({ wifiAddress }) => {
    hasNewAddress ||= wifiAddress !== null && wifiAddress !== site.hostname;
  });
  try {
    await publishViewer(device.graphics, site.directory, plan);
    const ending = publishUntilEnd();
    const preparing = prepareSlides(new MediaPublisher(device, site.directory), plan, {
      signal: controller.signal,
      onProgress: nextPreparation => (preparation = nextPreparation),
    });
    // A failed preparation ends the show, and a slow one does not delay its end.
    return await Promise.race([ending, preparing.then(() => ending)]);
  } finally {
    controller.abort();
    unsubscribe();
  }
}
