import { Mutex } from 'es-toolkit';
import { v4 as createRandomUuid } from 'uuid';

import {
  type FeedbackDraft,
  type FeedbackMessage,
  feedbackTextSchema,
} from '../../domain/feedback';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { parseInput } from '../parseInput';
import { runExclusively } from '../runExclusively';

const MESSAGES_KEY = 'feedback.messages';
const UNSENT_TEXT_KEY = 'feedback.unsentText';

// The screen and the sender both rewrite the one stored list.
const writeMutex = new Mutex();

/** Oldest first. */
export async function getFeedbackMessages(storage: KeyValueStorage): Promise<FeedbackMessage[]> {
  return JSON.parse((await storage.getItem(MESSAGES_KEY)) ?? '[]') as FeedbackMessage[];
}

async function rewriteMessages(
  storage: KeyValueStorage,
  transformMessages: (messages: FeedbackMessage[]) => FeedbackMessage[],
): Promise<void> {
  await runExclusively(writeMutex, async () => {
    const messages = transformMessages(await getFeedbackMessages(storage));
    await storage.setItem(MESSAGES_KEY, JSON.stringify(messages));
  });
}

export async function queueFeedback(
  storage: KeyValueStorage,
  { text, diagnostics }: FeedbackDraft,
): Promise<void> {
  const message: FeedbackMessage = {
    id: createRandomUuid(),
    text: parseInput(feedbackTextSchema, text),
    diagnostics,
    status: 'queued',
    createdAt: Date.now(),
  };
  await rewriteMessages(storage, messages => [...messages, message]);
}

export function updateFeedback(
  storage: KeyValueStorage,
  id: string,
  changes: Partial<FeedbackMessage>,
): Promise<void> {
  return rewriteMessages(storage, messages =>
    messages.map(message => (message.id === id ? { ...message, ...changes } : message)),
  );
}

export function requeueFeedback(storage: KeyValueStorage, id: string): Promise<void> {
  return updateFeedback(storage, id, { status: 'queued' });
}

export function removeFeedback(storage: KeyValueStorage, id: string): Promise<void> {
  return rewriteMessages(storage, messages => messages.filter(message => message.id !== id));
}

/** What the user has typed and not yet sent. */
export async function getUnsentText(storage: KeyValueStorage): Promise<string> {
  return (await storage.getItem(UNSENT_TEXT_KEY)) ?? '';
}

export function saveUnsentText(storage: KeyValueStorage, text: string): Promise<void> {
  return storage.setItem(UNSENT_TEXT_KEY, text);
}
