import type { ApiClient } from './client';
import type { FeedbackRequest } from './schema';

interface FeedbackUpload extends Required<FeedbackRequest> {
  diagnostics: string | null;
}

/**
 * Every part is text, so the multipart body is a string. `FormData` would need a file URI in
 * React Native and a `Blob` everywhere else.
 */
export async function postFeedback(
  api: ApiClient,
  { id, text, diagnostics }: FeedbackUpload,
): Promise<void> {
  // The id is random and is created after the text, so no part can contain the boundary.
  const boundary = `wayprint-${id}`;

  function formatPart(parameters: string, content: string): string {
    return `--${boundary}\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${content}\r\n`;
  }

  const parts = [formatPart('name="id"', id), formatPart('name="text"', text)];
  if (diagnostics !== null) {
    parts.push(formatPart('name="diagnostics"; filename="diagnostics.txt"', diagnostics));
  }
  await api.post('/feedback', `${parts.join('')}--${boundary}--\r\n`, {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  });
}
