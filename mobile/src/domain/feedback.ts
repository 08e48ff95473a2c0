import * as z from 'zod/mini';

import { formatNumber } from './format';
import type { Timestamp } from './time';

export const MAX_FEEDBACK_LENGTH = 2000;

export type FeedbackStatus = 'queued' | 'sent' | 'failed';

export interface FeedbackMessage {
  /** The server stores a repeated id once, so a retry never sends a message twice. */
  id: string;
  text: string;
  diagnostics: string | null;
  status: FeedbackStatus;
  createdAt: Timestamp;
}

export type FeedbackDraft = Pick<FeedbackMessage, 'text' | 'diagnostics'>;

export const feedbackTextSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'Write your message first.'),
    z.maxLength(
      MAX_FEEDBACK_LENGTH,
      `A message can have up to ${formatNumber(MAX_FEEDBACK_LENGTH)} characters.`,
    ),
  );
