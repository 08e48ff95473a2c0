import { noop } from 'es-toolkit';

import type { Checkpoint } from '../../domain/mapInBatches';
import type { DeviceAdapters } from '../../platform/adapters';
import type { FileSystem } from '../../platform/fileSystem';
import { throwStorageError } from '../errors';
import type { ExportKind } from '../exports/exportDirectory';
import { createExportFile } from '../exports/exportFile';
import type { PdfWriter } from './pdf/pdfWriter';

export type PrintDevice = Pick<DeviceAdapters, 'fileSystem' | 'graphics' | 'wakeLock'>;

export interface PdfFile {
  path: string;
  sizeBytes: number;
}

interface FileAppender {
  /** Waits for the previous write only, so that a page is written while the next one is drawn. */
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  waitForWrite: () => Promise<void>;
}

function createFileAppender(fileSystem: FileSystem, path: string): FileAppender {
  let write = Promise.resolve();
  return {
    async appendBytes(bytes) {
      await write;
      write = fileSystem.appendBytes(path, bytes).catch(throwStorageError);
      // The next call reports a failure. Until then, it must not count as an unhandled rejection.
      write.catch(noop);
    },
    waitForWrite: () => write,
  };
}

/** Streams the sheets that `addSheets` adds to a new file, and keeps the screen on meanwhile. */
export async function writePdfFile<Details extends object>(
  { fileSystem, graphics, wakeLock }: PrintDevice,
  { kind, title, checkpoint }: { kind: ExportKind; title: string; checkpoint: Checkpoint },
  addSheets: (writer: PdfWriter) => Promise<Details>,
): Promise<PdfFile & Details> {
  const releaseWakeLock = wakeLock.acquire();
  try {
    // The font library and pdfkit each take a while to load.
    await import('./pdf/loadFont');
    await checkpoint();
    const { createPdfWriter } = await import('./pdf/pdfWriter');
    return await createExportFile(fileSystem, { kind, title, extension: 'pdf' }, async path => {
      const { appendBytes, waitForWrite } = createFileAppender(fileSystem, path);
      const writer = createPdfWriter({ graphics, title, checkpoint, appendBytes });
      const details = await addSheets(writer).finally(waitForWrite);
      await writer.finish();
      await waitForWrite();
      return { ...details, path, sizeBytes: await fileSystem.getSizeBytes(path) };
    });
  } finally {
    releaseWakeLock();
  }
}
