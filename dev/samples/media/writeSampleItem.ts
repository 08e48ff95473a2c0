import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getCaptureTime, type SampleItem } from '../sampleItems';
import { encodePhoto } from './encodePhoto';
import { encodeVideo } from './encodeVideo';

export async function writeSampleItem(item: SampleItem, outputDirectory: string): Promise<void> {
  const filePath = path.join(outputDirectory, item.fileName);
  const encodeItem = item.format === 'video' ? encodeVideo : encodePhoto;
  await writeFile(filePath, await encodeItem(item));
  await utimes(filePath, getCaptureTime(item), getCaptureTime(item));
}
