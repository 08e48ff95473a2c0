import type { ShareRequest } from '../../../mobile/src/platform/shareSheet';
import { readFile } from '../adapters/fileSystem';
import { showDialog, SystemDialog } from './SystemDialog';

export async function showShareSheet({ paths, mimeType, message }: ShareRequest): Promise<void> {
  if (paths.length === 0) throw new Error('paths must not be empty');
  const files = await Promise.all(paths.map(path => readFile(path, mimeType)));
  const downloads = files.map(file => ({ file, url: URL.createObjectURL(file) }));

  await showDialog(close => (
    <SystemDialog title="Share" placement="bottom" testId="share-sheet" onDismiss={close}>
      {message && (
        <p className="group message" data-testid="share-message" tabIndex={0}>
          {message}
        </p>
      )}
      <div className="group">
        {downloads.map(({ file, url }) => (
          <a key={url} className="row" href={url} download={file.name} type={mimeType}>
            {file.name}
            <small>Download {Math.ceil(file.size / 1000).toLocaleString('en')} kB</small>
          </a>
        ))}
      </div>
      <div className="actions">
        <button onClick={close}>Done</button>
      </div>
    </SystemDialog>
  ));

  downloads.forEach(({ url }) => URL.revokeObjectURL(url));
}
