import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { DocumentPicker } from '../documentPicker';
import { toFilePath } from './fileUrl';

async function copyToCache(uri: string): Promise<string> {
  // Each copy gets a directory of its own, so a fixed name cannot collide.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    try {
      const [file] = await pick();
      return await copyToCache(file.uri);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
