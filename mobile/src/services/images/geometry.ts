import type { Point, Size } from '../../domain/map/plane';

export interface Rectangle extends Point, Size {}

/** `contain` shows the whole photo. `cover` fills the box and crops around the centre. */
export type PhotoFit = 'contain' | 'cover';

export function getFitScale(content: Size, box: Size, fit: PhotoFit): number {
  const scales = [box.width / content.width, box.height / content.height];
  return fit === 'contain' ? Math.min(...scales) : Math.max(...scales);
}

/** The largest rectangle with the aspect ratio of `content` that is centred in `box`. */
export function fitInside(content: Size, box: Rectangle): Rectangle {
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

export function roundRectangle(rectangle: Rectangle): Rectangle {
  return { x: Math.trunc(rectangle.x), y: Math.trunc(rectangle.y), ...roundSize(rectangle) };
}

function roundSize({ width, height }: Size): Size {
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}
