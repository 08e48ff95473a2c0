import { addListener, isAnyOf, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { isPlainObject } from 'es-toolkit';

import type { Unsubscribe } from '../platform/subscription';
import { sendQueuedFeedback } from '../services/feedback/sendQueuedFeedback';
import { createBackgroundSync } from '../services/sync/backgroundSync';
import { createRetryingRunner } from '../services/sync/retryingRunner';
import { accountApi } from './accountApi';
import { baseApi, RECORD_TAGS } from './baseApi';
import { feedbackApi } from './feedbackApi';
import { setNetworkStatus } from './networkSlice';
import { toServiceError } from './serviceError';
import { isSessionResult, setSession } from './sessionSlice';
import type { AppStore } from './store';
import { requestSync, updateSyncState } from './syncSlice';

const { invalidateTags } = baseApi.util;

const isSyncTrigger = isAnyOf(
  requestSync,
  setNetworkStatus,
  isSessionResult,
  // After a lost reply the server may have acted, and a refusal can mean that the session is over.
  accountApi.endpoints.redeemProCode.matchRejected,
  accountApi.endpoints.deleteAccount.matchRejected,
  accountApi.endpoints.shareAccountData.matchRejected,
);

/** A mutation is fulfilled after its edit, and a task invalidates tags after its own. */
function isPossibleEdit(action: UnknownAction): boolean {
  if (isFulfilled(action)) {
    return isPlainObject(action.meta.arg) && action.meta.arg.type === 'mutation';
  }
  return invalidateTags.match(action);
}

const isFeedbackTrigger = isAnyOf(
  requestSync,
  setNetworkStatus,
  feedbackApi.endpoints.queueFeedback.matchFulfilled,
  feedbackApi.endpoints.requeueFeedback.matchFulfilled,
);

/** Runs the sync and the feedback queue, so that no screen waits for the network. */
export function startBackgroundWork(store: AppStore): Unsubscribe {
  const { dispatch } = store;
  const context = dispatch((_dispatch, _getState, serviceContext) => serviceContext);
  const sync = createBackgroundSync(context, {
    onStateChange: changes => dispatch(updateSyncState(changes)),
    onFailure: error => dispatch(updateSyncState({ errorMessage: toServiceError(error).message })),
    onSessionChange: session => dispatch(setSession(session)),
    onRecordsChange: () => dispatch(invalidateTags(RECORD_TAGS)),
  });
  const feedbackRunner = createRetryingRunner(async () => {
    if (store.getState().network.isOnline) {
      await sendQueuedFeedback(context, () => dispatch(invalidateTags(['Feedback'])));
    }
  });

  function addTrigger(
    predicate: (action: UnknownAction) => boolean,
    effect: () => void,
  ): Unsubscribe {
    return dispatch(addListener({ predicate, effect: () => effect() }));
  }

  const cleanups = [
    addTrigger(isSyncTrigger, sync.syncNow),
    addTrigger(isPossibleEdit, sync.syncPendingChanges),
    addTrigger(isFeedbackTrigger, feedbackRunner.requestRun),
    sync.stop,
    feedbackRunner.stop,
  ];
  dispatch(requestSync());
  return () => cleanups.forEach(cleanUp => cleanUp());
}
