import type { Size } from '../../domain/map/plane';
import type { Frame } from '../../domain/print/printPage';

/** `contain` shows the whole photo. `cover` fills the box and crops around the centre. */
export type PhotoFit = 'contain' | 'cover';

export function getFitScale(content: Size, box: Size, fit: PhotoFit): number {
  const scales = [box.width / content.width, box.height / content.height];
  return fit === 'contain' ? Math.min(...scales) : Math.max(...scales);
}

/** The largest frame with the aspect ratio of `content` that is centred in `box`. */
export function fitInside(content: Size, box: Frame): Frame {
  const scale = getFitScale(content, box, 'contain');
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}

/** Scales `content` down, never up, to whole pixels within `box`. */
export function shrinkToFit(content: Size, box: Size): Size {
  const scale = Math.min(1, getFitScale(content, box, 'contain'));
  return roundSize({ width: content.width * scale, height: content.height * scale });
}

export function roundFrame(frame: Frame): Frame {
  return { x: Math.trunc(frame.x), y: Math.trunc(frame.y), ...roundSize(frame) };
}

function roundSize({ width, height }: Size): Size {
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}
