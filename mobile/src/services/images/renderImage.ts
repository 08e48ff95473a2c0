import type { ImageFormat, SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../../domain/map/plane';
import type { Checkpoint } from '../../domain/mapInBatches';
import type { Graphics, SkiaApi } from '../../platform/graphics';
import { createCheckpoint } from '../scheduling';
import { runWithDisposal, type TrackResource } from './disposal';

const DEFAULT_JPEG_QUALITY = 88;
// Importing Skia's enums as values would load its native module.
const SKIA_IMAGE_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

export interface ImageOptions extends Size {
  /** A JPEG starts white, and a PNG transparent. */
  format: 'jpeg' | 'png';
  /** From 1 to 100, for a JPEG. */
  quality?: number;
}

export interface DrawingContext {
  graphics: Graphics;
  skia: SkiaApi;
  canvas: SkCanvas;
  track: TrackResource;
  checkpoint: Checkpoint;
}

/** Runs `draw` on a CPU surface and encodes the pixels, without any metadata. */
export async function renderImage(
  graphics: Graphics,
  options: ImageOptions,
  draw: (context: DrawingContext) => unknown,
): Promise<EncodedImage> {
  const { format, quality = DEFAULT_JPEG_QUALITY } = options;
  const width = Math.round(options.width);
  const height = Math.round(options.height);
  if (!(width >= 1 && height >= 1)) {
    throw new Error(`width and height must be at least 1, got ${width}x${height}`);
  }
  const skia = await graphics.loadSkia();

  return runWithDisposal(async track => {
    const surface = skia.Surface.Make(width, height);
    if (surface === null) throw new Error(`cannot allocate a surface of ${width}x${height} pixels`);
    const canvas = track(surface).getCanvas();
    canvas.clear(skia.Color(format === 'jpeg' ? '#ffffff' : '#00000000'));
    const checkpoint = createCheckpoint();
    await draw({ graphics, skia, canvas, track, checkpoint });
    // Skia decodes while it draws, and encodes, on the JavaScript thread.
    await checkpoint();
    const snapshot = track(surface.makeImageSnapshot());
    return { bytes: snapshot.encodeToBytes(SKIA_IMAGE_FORMATS[format], quality), width, height };
  });
}
