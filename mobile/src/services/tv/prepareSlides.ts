import { delay } from 'es-toolkit';

import { MIN_SECONDS_PER_SLIDE } from '../../domain/tv/limits';
import type { ShowPlan } from '../../domain/tv/planShow';
import type { ShowContents } from '../../domain/tv/showContents';
import { StorageError, UserError } from '../errors';
import type { MediaPublisher } from './MediaPublisher';

/** How many slides are ready beyond the furthest one that any viewer can have reached. */
export const LOOKAHEAD_SLIDE_COUNT = 100;
const TITLE_INDEX = 0;

export interface Preparation {
  readyIndexes: number[];
  contents: ShowContents;
}

export function throwNoPhotosError(): never {
  throw new UserError(
    'no_photos',
    'This trip’s photos can’t be opened on this phone. Start the show on the phone that has them.',
  );
}

export function createPreparation({ media, totalCount, localCount }: ShowPlan): Preparation {
  return {
    readyIndexes: [],
    contents: {
      totalCount,
      readyCount: 0,
      pendingCount: media.length,
      unselectedCount: localCount - media.length,
      unavailableCount: totalCount - localCount,
      overBudgetCount: 0,
      isStorageFull: false,
    },
  };
}

/**
 * Publishes the slides in order. The server cannot tell which one a viewer is on, so none is
 * deleted. The work is paced to the fastest viewer instead, so that a short show costs little.
 */
export async function prepareSlides(
  publisher: Pick<MediaPublisher, 'publishSlide'>,
  plan: ShowPlan,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (preparation: Preparation) => void },
): Promise<void> {
  const startTime = Date.now();
  const { readyIndexes, contents } = createPreparation(plan);
  const reportProgress = (): void =>
    onProgress({ readyIndexes: [...readyIndexes], contents: { ...contents } });

  // The title slide is shown even when its cover photo is unavailable.
  await publisher.publishSlide(plan.title);
  readyIndexes.push(TITLE_INDEX);
  reportProgress();
  // The closing slide's files come early, so that a show that fills the disk still has them.
  await publisher.publishSlide(plan.closing);

  try {
    for (const [mediaIndex, planned] of plan.media.entries()) {
      const dueTime =
        startTime +
        (contents.readyCount - LOOKAHEAD_SLIDE_COUNT + 1) * MIN_SECONDS_PER_SLIDE * 1000;
      // A delay of 0 still lets the UI run between two photos.
      await delay(Math.max(0, dueTime - Date.now()), { signal });
      const outcome = await publisher.publishSlide(planned);
      contents.pendingCount -= 1;
      contents[`${outcome}Count`] += 1;
      if (outcome === 'ready') {
        readyIndexes.push(mediaIndex + 1);
      }
      reportProgress();
    }
  } catch (error) {
    if (!(error instanceof StorageError) || contents.readyCount === 0) {
      throw error;
    }
    contents.isStorageFull = true;
    contents.pendingCount = 0;
  }

  if (contents.unavailableCount === contents.totalCount - contents.unselectedCount) {
    throwNoPhotosError();
  }
  readyIndexes.push(plan.media.length + 1);
  reportProgress();
}
