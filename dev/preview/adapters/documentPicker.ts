import type { DocumentPicker } from '../../../mobile/src/platform/documentPicker';
import type { FileSystem } from '../../../mobile/src/platform/fileSystem';

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickFile() {
      const file = await promptForFile();
      if (file === undefined) return null;
      const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}-${file.name}`;
      await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return path;
    },
  };
}

async function promptForFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files?.[0];
}
