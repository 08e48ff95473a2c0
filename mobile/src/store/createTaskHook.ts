import { throttle } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ServiceContext } from '../services/context';
import type { TaskOptions } from '../services/scheduling';
import { baseApi, type CacheTag } from './baseApi';
import { useAppDispatch } from './hooks';
import { type ServiceError, toServiceError } from './serviceError';

/** Each report renders the screen, which would otherwise take longer than the work. */
const PROGRESS_INTERVAL_MS = 100;

export type TaskState<Result, Progress> =
  | { status: 'idle' }
  | { status: 'running'; progress: Progress | null }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: ServiceError }
  | { status: 'cancelled' };

export interface Task<Input, Result, Progress> {
  state: TaskState<Result, Progress>;
  /** Cancels the previous run, and resolves with the final state of this one. */
  start: (input: Input) => Promise<TaskState<Result, Progress>>;
  cancel: () => void;
}

/**
 * Wraps a long service call that reports progress and can be cancelled. Its state lives in the
 * component rather than in Redux, because a result can hold thousands of photos. Unmounting cancels.
 */
export function createTaskHook<Input, Result, Progress>(
  runTask: (
    context: ServiceContext,
    input: Input,
    options: TaskOptions<Progress>,
  ) => Promise<Result>,
  { invalidatesTags }: { invalidatesTags: CacheTag[] } = { invalidatesTags: [] },
): () => Task<Input, Result, Progress> {
  type State = TaskState<Result, Progress>;

  return function useTask() {
    const dispatch = useAppDispatch();
    const [state, setState] = useState<State>({ status: 'idle' });
    const controllerRef = useRef<AbortController | null>(null);

    const start = useCallback(
      async (input: Input): Promise<State> => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;

        function publishState(nextState: State): State {
          if (signal.aborted) {
            return { status: 'cancelled' };
          }
          setState(nextState);
          return nextState;
        }

        const publishProgress = throttle(
          (progress: Progress) => publishState({ status: 'running', progress }),
          PROGRESS_INTERVAL_MS,
        );
        publishState({ status: 'running', progress: null });
        try {
          const result = await dispatch((_dispatch, _getState, context) =>
            runTask(context, input, { signal, onProgress: publishProgress }),
          );
          return publishState({ status: 'succeeded', result });
        } catch (error) {
          return publishState({ status: 'failed', error: toServiceError(error) });
        } finally {
          publishProgress.cancel();
          dispatch(baseApi.util.invalidateTags(invalidatesTags));
        }
      },
      [dispatch],
    );

    const cancel = useCallback(() => {
      controllerRef.current?.abort();
      setState({ status: 'cancelled' });
    }, []);

    useEffect(() => () => controllerRef.current?.abort(), []);

    return { state, start, cancel };
  };
}
