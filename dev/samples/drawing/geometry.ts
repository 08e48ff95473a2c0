import { range } from 'es-toolkit';

import type { Canvas } from './canvas';

export type Point = [x: number, y: number];

/** A rectangle anchored at the middle of its bottom edge, so that parts stack and centre easily. */
export type Box = [centerX: number, baseY: number, width: number, height: number];

export type ArchStyle = 'round' | 'pointed' | 'flat';

const OUTLINE_STEP = 6;

/** Divides `start`…`end` into `count` equal cells and returns their centres. */
export function spreadEvenly(start: number, end: number, count: number): number[] {
  return range(count).map(index => start + ((index + 0.5) * (end - start)) / count);
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join(' ')}`;
}

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createArchPath([x, y, width, height]: Box, style: ArchStyle = 'round'): string {
  const radius = width / 2;
  const sides = {
    flat: `v${-height}h${width}`,
    round: `v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0`,
    pointed: `v${width - height}q0 ${-width * 0.65} ${radius} ${-width}q${radius} ${width * 0.35} ${radius} ${width}`,
  };
  return `M${x - radius} ${y}${sides[style]}V${y}Z`;
}

/** Returns a shape that is pointed at both ends, as used for leaves, ripples and streaks. */
export function createLensPath(
  [x, y]: Point,
  length: number,
  thickness: number,
  angle = 0,
): string {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const [deltaX, deltaY] = [length * cosine, length * sine];
  const controlX = deltaX / 2 + thickness * sine;
  const controlY = deltaY / 2 - thickness * cosine;
  const upperEdge = `${formatPoint([controlX, controlY])} ${formatPoint([deltaX, deltaY])}`;
  const lowerEdge = `${formatPoint([-controlX, -controlY])} ${formatPoint([-deltaX, -deltaY])}`;
  return `M${formatPoint([x - deltaX / 2, y - deltaY / 2])}q${upperEdge} ${lowerEdge}`;
}

/** Joins `count` subpaths into one path, which renders much faster than separate elements. */
export function repeatPath(count: number, createSubpath: (index: number) => string): string {
  return range(Math.round(count)).map(createSubpath).join('');
}

/** Subdivides the polyline `outline` ("x,y x,y …") and displaces it by up to `roughness`. */
export function roughenOutline(canvas: Canvas, outline: string, roughness: number): Point[] {
  const corners = outline.split(' ').map(pair => pair.split(',').map(Number));
  return corners.flatMap(([startX, startY], index) => {
    const [endX, endY] = corners[index + 1] ?? [startX, startY];
    const stepCount = Math.max(
      1,
      Math.ceil(Math.hypot(endX - startX, endY - startY) / OUTLINE_STEP),
    );
    return range(stepCount).map((step): Point => {
      const x = startX + ((endX - startX) * step) / stepCount;
      const y = startY + ((endY - startY) * step) / stepCount;
      return [
        x + canvas.random.getNoise(y / 50, x / 50 + 9) * roughness * 0.7,
        y + canvas.random.getNoise(x / 50, y / 50) * roughness,
      ];
    });
  });
}

export function createRoughPath(canvas: Canvas, outline: string, roughness: number): string {
  return createPolylinePath(roughenOutline(canvas, outline, roughness));
}

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return [(left + right) / 2, bottom, right - left, bottom - top];
}

export function pickPoint(canvas: Canvas, [x, y, width, height]: Box): Point {
  return [
    x + canvas.random.getNumber(-width / 2, width / 2),
    y - canvas.random.getNumber(0, height),
  ];
}

/** Draws the content once as given and once mirrored around x = 0. */
export function drawSymmetric(canvas: Canvas, drawContent: () => void): void {
  drawContent();
  canvas.drawGroup({ isMirrored: true }, drawContent);
}
