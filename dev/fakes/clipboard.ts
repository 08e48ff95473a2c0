import type { Clipboard } from '../../mobile/src/platform/clipboard';

export interface FakeClipboard extends Clipboard {
  getText(): string | null;
}

export function createFakeClipboard(): FakeClipboard {
  let copiedText: string | null = null;
  return {
    copyText(text) {
      copiedText = text;
    },
    getText: () => copiedText,
  };
}
