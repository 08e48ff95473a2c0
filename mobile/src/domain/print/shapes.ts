import type { Point } from '../map/plane';
import type { Frame } from './printPage';

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function buildRectanglePath({ x, y, width, height }: Frame): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function buildHorizontalPath({ x, y }: Point, length: number): string {
  return `M${x} ${y}h${length}`;
}

export function buildVerticalPath({ x, y }: Point, length: number): string {
  return `M${x} ${y}v${length}`;
}
