import type { DeviceAdapters } from '../../platform/adapters';
import { throwStorageError } from '../errors';
import type { ExportKind } from '../exports/exportDirectory';
import { createExportFile } from '../exports/exportFile';
import type { PdfWriter } from './pdf/pdfWriter';

export type PrintDevice = Pick<DeviceAdapters, 'fileSystem' | 'graphics' | 'wakeLock'>;

export interface PdfFile {
  path: string;
  sizeBytes: number;
}

/** Streams the sheets that `addSheets` adds to a new file, and keeps the screen on meanwhile. */
export async function writePdfFile<Details extends object>(
  { fileSystem, graphics, wakeLock }: PrintDevice,
  { kind, title }: { kind: ExportKind; title: string },
  addSheets: (writer: PdfWriter) => Promise<Details>,
): Promise<PdfFile & Details> {
  const releaseWakeLock = wakeLock.acquire();
  try {
    const { createPdfWriter } = await import('./pdf/pdfWriter');
    return await createExportFile(fileSystem, { kind, title, extension: 'pdf' }, async path => {
      const writer = await createPdfWriter({
        graphics,
        title,
        appendBytes: bytes => fileSystem.appendBytes(path, bytes).catch(throwStorageError),
      });
      const details = await addSheets(writer);
      await writer.finish();
      return { ...details, path, sizeBytes: await fileSystem.getSizeBytes(path) };
    });
  } finally {
    releaseWakeLock();
  }
}
