import { delay, Mutex } from 'es-toolkit';

import { listPlannedSlides, type PlannedSlide } from '../../domain/tv/planShow';
import { SlidePlayer, TICK_INTERVAL_MS, type VideoPlayback } from '../../domain/tv/SlidePlayer';
import type { CastDevice, CastSession } from '../../platform/cast';
import type { Graphics } from '../../platform/graphics';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { runExclusively } from '../runExclusively';
import type { TaskOptions } from '../scheduling';
import { renderCastFrame } from './renderCastFrame';
import type { LiveShow } from './serveShow';

/** Of consecutive still slides. A receiver that refuses a video only lacks its codec. */
const MAX_FAILURE_COUNT = 3;
/** A receiver can still be downloading the previous frame. */
const MAX_FRAME_FILE_COUNT = 2;

export interface CastRequest {
  show: LiveShow;
  receiver: CastDevice;
}

export interface CastPlayback {
  isPlaying: boolean;
  setPlaying: (isPlaying: boolean) => void;
}

/** A phone has one session, so a cancelled attempt must disconnect before the next one connects. */
const sessionMutex = new Mutex();

function throwCastError({ name }: CastDevice): never {
  throw new UserError('cast_failed', `Check that ${name} is on and on the same Wi-Fi.`);
}

function createSlideSender(
  graphics: Graphics,
  { url, directory }: LiveShow,
  session: CastSession,
): (planned: PlannedSlide) => Promise<void> {
  let frameCount = 0;
  return async planned => {
    if (planned.slide.kind === 'video') {
      return session.loadMedia({ url: url + planned.slide.mediaFileName, mimeType: 'video/mp4' });
    }
    frameCount += 1;
    const fileName = `cast-${frameCount % MAX_FRAME_FILE_COUNT}.jpg`;
    await directory.publishFile(fileName, (await renderCastFrame(graphics, planned)).bytes);
    // The query keeps the receiver from showing its cached copy of a reused file name.
    return session.loadMedia({
      url: `${url}${fileName}?time=${Date.now()}`,
      mimeType: 'image/jpeg',
    });
  };
}

async function runCastSession(
  { device }: ServiceContext,
  { show, receiver }: CastRequest,
  { signal, onProgress }: TaskOptions<CastPlayback>,
): Promise<void> {
  const session = await device.cast.connect(receiver.id).catch(() => throwCastError(receiver));
  const sendSlide = createSlideSender(device.graphics, show, session);
  const plannedSlides = listPlannedSlides(show.plan);
  let isConnected = true;
  let hasMediaEnded = false;
  let failureCount = 0;

  // A session cannot pause a video, so a pause takes effect at its end.
  const video: VideoPlayback = { setPlaying() {}, getProgress: () => (hasMediaEnded ? 1 : 0) };
  const player = new SlidePlayer(plannedSlides.length, show.getState(), (index, callbacks) => {
    const isVideo = plannedSlides[index].slide.kind === 'video';
    hasMediaEnded = false;
    sendSlide(plannedSlides[index]).then(
      () => {
        failureCount = 0;
        callbacks.onShown(isVideo ? video : undefined);
      },
      () => {
        failureCount += isVideo ? 0 : 1;
        callbacks.onFailed();
      },
    );
  });
  const subscriptions = [
    session.subscribeToMediaEnd(() => (hasMediaEnded = true)),
    session.subscribeToDisconnect(() => (isConnected = false)),
  ];

  try {
    let isPlaying: boolean | undefined;
    while (isConnected && !signal?.aborted) {
      if (failureCount >= MAX_FAILURE_COUNT) {
        throwCastError(receiver);
      }
      player.setState(show.getState());
      player.handleTick();
      if (player.isPlaying() !== isPlaying) {
        isPlaying = player.isPlaying();
        onProgress?.({ isPlaying, setPlaying: value => player.setPlaying(value) });
      }
      await delay(TICK_INTERVAL_MS);
    }
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
    if (isConnected) {
      await session.disconnect();
    }
  }
}

/** Advances the show on a receiver, until that disconnects or the task is cancelled. */
export function castSlideshow(
  context: ServiceContext,
  request: CastRequest,
  options: TaskOptions<CastPlayback>,
): Promise<void> {
  return runExclusively(sessionMutex, () => runCastSession(context, request, options));
}
