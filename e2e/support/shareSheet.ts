import type { Locator, Page } from '@playwright/test';

/** The app renders every file before it opens the sheet. */
const EXPORT_TIMEOUT_MS = 120_000;

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

export interface SharedContent {
  message: string | undefined;
  files: SharedFile[];
}

export async function readShareSheet(page: Page): Promise<SharedContent> {
  const sheet = page.getByTestId('share-sheet');
  await sheet.waitFor({ timeout: EXPORT_TIMEOUT_MS });
  const [message] = await sheet.getByTestId('share-message').allTextContents();
  const links = await sheet.getByRole('link').all();
  const files = await Promise.all(links.map(readLinkedFile));
  await sheet.getByRole('button', { name: 'Done' }).click();
  return { message, files };
}

async function readLinkedFile(link: Locator): Promise<SharedFile> {
  const file = await link.evaluate(async ({ download, type, href }: HTMLAnchorElement) => {
    const response = await fetch(href);
    return { name: download, mimeType: type, bytes: new Uint8Array(await response.arrayBuffer()) };
  });
  return { ...file, bytes: Buffer.from(file.bytes) };
}
