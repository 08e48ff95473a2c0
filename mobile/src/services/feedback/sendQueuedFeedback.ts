import { ApiError } from '../../api/client';
import { postFeedback } from '../../api/feedback';
import type { FeedbackMessage } from '../../domain/feedback';
import type { ServiceContext } from '../context';
import { getFeedbackMessages, updateFeedback } from './feedbackQueue';

/** The server refused the message itself, so sending it again would get the same reply. */
function isPermanentFailure(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status < 500 && status !== 408 && status !== 429;
}

async function sendMessage(
  { api, device: { storage } }: ServiceContext,
  message: FeedbackMessage,
): Promise<void> {
  try {
    await postFeedback(api, message);
    await updateFeedback(storage, message.id, { status: 'sent' });
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    await updateFeedback(storage, message.id, { status: 'failed' });
  }
}

/** Sends the queued messages in order. A temporary failure rejects, and leaves the rest queued. */
export async function sendQueuedFeedback(
  context: ServiceContext,
  onAttempt?: () => void,
): Promise<void> {
  const messages = await getFeedbackMessages(context.device.storage);
  for (const message of messages.filter(({ status }) => status === 'queued')) {
    await sendMessage(context, message).finally(() => onAttempt?.());
  }
}
