import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';

import { useRootNavigation } from '../../navigation/routes';
import type { EndReason, SlideshowProgress } from '../../services/tv/serveShow';
import type { TaskState } from '../../store/createTaskHook';
import type { RootState } from '../../store/store';
import { useSlideshowTask } from '../../store/tvTasks';

export interface Slideshow {
  state: TaskState<EndReason, SlideshowProgress>;
  startShow: () => void;
  stopShow: () => void;
}

/**
 * Starts the show once `canStart` is true, and stops it when the screen is left. Only the traveller
 * starts it again, so that photos are never served on a new network unasked.
 */
export function useSlideshow(tripId: string, { canStart }: { canStart: boolean }): Slideshow {
  const navigation = useRootNavigation();
  const store = useStore<RootState>();
  const { state, start, cancel } = useSlideshowTask();
  const startShow = useCallback(
    () => void start({ tripId, getSettings: () => store.getState().settings }),
    [start, tripId, store],
  );

  const shouldStart = canStart && state.status === 'idle';
  useEffect(() => {
    if (shouldStart) {
      startShow();
    }
  }, [shouldStart, startShow]);

  // A deep link covers the screen without unmounting it.
  useEffect(() => navigation.addListener('blur', cancel), [navigation, cancel]);

  return { state, startShow, stopShow: cancel };
}
