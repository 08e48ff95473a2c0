import { ApiError } from '../../api/client';
import { postFeedback } from '../../api/feedback';
import type { FeedbackMessage } from '../../domain/feedback';
import type { ServiceContext } from '../context';
import { getFeedbackMessages, updateFeedback } from './feedbackQueue';

const MAX_REFUSAL_COUNT = 3;

async function sendMessage(
  { api, device: { storage } }: ServiceContext,
  message: FeedbackMessage,
): Promise<void> {
  try {
    await postFeedback(api, message);
    await updateFeedback(storage, message.id, { status: 'sent' });
  } catch (error) {
    if (error instanceof ApiError && error.status !== null) {
      const refusalCount = message.refusalCount + 1;
      const status = refusalCount < MAX_REFUSAL_COUNT ? 'queued' : 'failed';
      await updateFeedback(storage, message.id, { refusalCount, status });
    }
    throw error;
  }
}

/**
 * Sends the queued messages in order, and rejects at the first that does not get through. Without
 * a reply it stays queued. After `MAX_REFUSAL_COUNT` error replies it fails and leaves the queue.
 */
export async function sendQueuedFeedback(
  context: ServiceContext,
  onAttempt?: () => void,
): Promise<void> {
  const messages = await getFeedbackMessages(context.device.storage);
  for (const message of messages.filter(({ status }) => status === 'queued')) {
    await sendMessage(context, message).finally(() => onAttempt?.());
  }
}
