import { toBase64 } from '@exodus/bytes/base64.js';

import type { PhotoStyle } from '../../domain/records';
import type { Graphics, ImageSource } from '../../platform/graphics';
import { UserError } from '../errors';
import { renderPhoto } from '../images/renderPhoto';

const PREVIEW_JPEG_QUALITY = 80;

export interface StyledPreviewRequest {
  source: ImageSource;
  style: PhotoStyle;
  maxSidePixels: number;
}

/**
 * Resolves with a data URI of the photo, styled by the code that styles it in the PDF. iOS has no
 * `filter: grayscale`, and an SVG filter there would load the photo at its full size.
 */
export async function renderStyledPreview(
  graphics: Graphics,
  { source, style, maxSidePixels }: StyledPreviewRequest,
): Promise<string> {
  const box = { width: maxSidePixels, height: maxSidePixels };
  const options = { ...box, fit: 'contain', style, quality: PREVIEW_JPEG_QUALITY } as const;
  const { bytes } = await renderPhoto(graphics, source, options).catch(() => {
    throw new UserError('photos_unavailable', 'This photo couldn’t be loaded.');
  });
  return `data:image/jpeg;base64,${toBase64(bytes)}`;
}
