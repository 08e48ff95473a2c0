import { randomUUID } from 'node:crypto';

import type { DocumentPicker } from '../../mobile/src/platform/documentPicker';
import type { FileSystem } from '../../mobile/src/platform/fileSystem';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the content of the file that the user picks. With null, the default, the user cancels. */
  setPickedContent(content: string | Uint8Array | null): void;
}

export function createFakeDocumentPicker(fileSystem: FileSystem): FakeDocumentPicker {
  let pickedBytes: Uint8Array | null = null;
  return {
    async pickFile() {
      if (pickedBytes === null) return null;
      const path = `${fileSystem.cacheDirectory}/picked-${randomUUID()}`;
      await fileSystem.writeBytes(path, pickedBytes);
      return path;
    },
    setPickedContent(content) {
      pickedBytes = typeof content === 'string' ? Buffer.from(content) : content;
    },
  };
}
