import { createFakeClipboard, type FakeClipboard } from '../../fakes/clipboard';

export function createBrowserClipboard(): FakeClipboard {
  const clipboard = createFakeClipboard();
  return {
    ...clipboard,
    copyText(text) {
      clipboard.copyText(text);
      navigator.clipboard.writeText(text).catch(console.warn);
    },
  };
}
