import { range } from 'es-toolkit';

import type { Canvas, Paint } from './canvas';
import { darkenColor, lightenColor } from './color';
import {
  type Box,
  createLensPath,
  createPolylinePath,
  createRoughPath,
  getBoundingBox,
  pickPoint,
  type Point,
  repeatPath,
  roughenOutline,
} from './geometry';

interface Ridge {
  y: number;
  height: number;
  color: string;
  haze?: number;
  isSmooth?: boolean;
}

interface Rock {
  /** Corners as "x,y x,y …". */
  outline: string;
  paint: Paint;
  roughness?: number;
  hasStrata?: boolean;
}

export function drawRidge(canvas: Canvas, { y, height, color, haze = 0, isSmooth }: Ridge): void {
  const crest = range(-450, 455, 4).map((x): Point => [
    x,
    y + canvas.random.getNoise(x / 520, y, isSmooth ? 1 : 6) * height,
  ]);
  const path = `${createPolylinePath(crest)}V660H-450Z`;
  canvas.drawGroup({ haze }, () =>
    canvas.fillPath(path, [color, darkenColor(color, 0.25), darkenColor(color, 0.35)]),
  );
}

export function drawRock(canvas: Canvas, { outline, paint, roughness = 4, hasStrata }: Rock): void {
  const points = roughenOutline(canvas, outline, roughness);
  const path = createPolylinePath(points);
  const box = getBoundingBox(points);
  canvas.fillPath(path, paint);
  canvas.drawGroup({ clipPath: path }, () => {
    drawFacets(canvas, box, '#1c14342c');
    if (hasStrata) drawStrata(canvas, box);
    else drawFacets(canvas, box, '#fff0d018');
  });
}

function drawFacets(canvas: Canvas, box: Box, color: string): void {
  const [, , width, height] = box;
  const facets = repeatPath(width / 11, () => {
    const [x, y] = pickPoint(canvas, box);
    const reach = Math.min(height, 190) * canvas.random.getNumber(0.15, 0.45);
    const depth = canvas.random.getNumber(2, 12);
    return createRoughPath(
      canvas,
      `${x},${y - reach} ${x + depth},${y - reach * 0.7} ${x + depth * 0.7},${y + reach * 0.5} ${x},${y + reach} ${x},${y - reach}`,
      2.5,
    );
  });
  canvas.fillPath(facets, color);
}

function drawStrata(canvas: Canvas, [x, baseY, width, height]: Box): void {
  for (const color of ['#24143030', '#ffe8c026']) {
    const bands = repeatPath(height / 18, () => {
      const y = baseY - canvas.random.getNumber(0, height);
      const bottom = y + canvas.random.getNumber(1, 5);
      const [left, right] = [x - width / 2, x + width / 2];
      return createRoughPath(
        canvas,
        `${left},${y} ${right},${y} ${right},${bottom} ${left},${bottom}`,
        1.6,
      );
    });
    canvas.fillPath(bands, color);
  }
}

export function drawBoulders(canvas: Canvas, area: Box, count: number, color: string): void {
  const positions = range(count).map(() => pickPoint(canvas, area));
  for (const [x, y] of positions.sort((first, second) => first[1] - second[1])) {
    const scale = canvas.random.getNumber(0.4, 1.2) * (0.4 + (y - 400) / 190);
    const peak = `${canvas.random.getNumber(-10, 6)} ${canvas.random.getNumber(-26, -15)}`;
    canvas.drawGroup({ x, y, scale }, () => {
      canvas.fillEllipse(6, 1, 32, 4, '#141c3048');
      canvas.fillPath(`M-26 0L-19-13L${peak}L17-15L27 0L4 3Z`, [
        darkenColor(color, 0.25),
        darkenColor(color, 0.55),
      ]);
      canvas.fillPath(`M-26 0L-19-13L${peak}L5-10L-6 2Z`, [
        lightenColor(color, 0.2),
        darkenColor(color, 0.1),
      ]);
    });
  }
}

/** Ground from `top` to the bottom edge, with streaks that grow toward the viewer. */
export function drawGround(canvas: Canvas, top: number, color: string): void {
  canvas.fillPath(`${createRoughPath(canvas, `-460,${top} 460,${top}`, 1.5)}V660H-460Z`, [
    lightenColor(color, 0.18),
    color,
    darkenColor(color, 0.45),
  ]);
  for (const streakColor of ['#fff2b022', '#1c204020'])
    canvas.fillPath(createStreaksPath(canvas, top + 4, 70, 6), streakColor);
}

/** Returns horizontal streaks on a plane that recedes to `horizonY`. */
export function createStreaksPath(
  canvas: Canvas,
  horizonY: number,
  count: number,
  thickness: number,
): string {
  return repeatPath(count, () => {
    const proximity = canvas.random.getNumber(0, 1) ** 1.6;
    const center: Point = [
      canvas.random.getNumber(-470, 470),
      horizonY + proximity * (660 - horizonY),
    ];
    return createLensPath(
      center,
      canvas.random.getNumber(20, 90) * (0.5 + proximity * 1.5),
      thickness * (0.22 + proximity),
    );
  });
}
