import { clamp } from 'es-toolkit';

import type { Canvas } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import { type Box, createLensPath, pickPoint, repeatPath, spreadEvenly } from './geometry';

export const GREEN_FOLIAGE = ['#3f7a3c', '#2f6a44', '#5a8c3a'];
export const AUTUMN_FOLIAGE = ['#d8402a', '#e8782a', '#b82c30', '#eaa434'];

/** A mass of leaves in four tones, lit from the upper left. */
export function drawFoliage(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  const leafSize = clamp(Math.sqrt(width * height) / 7, 5, 12);
  const tones = [
    darkenColor(color, 0.45),
    darkenColor(color, 0.2),
    color,
    mixColors(color, '#fff09c', 0.32),
  ];
  canvas.fillEllipse(x, y - height / 2, width * 0.44, height * 0.44, [tones[1], tones[0]]);
  tones.forEach((tone, layer) => {
    const extent = 0.5 - layer * 0.06;
    const leaves = repeatPath((width * height * extent * 1.3) / leafSize ** 2, () => {
      const angle = canvas.random.getNumber(0, 2 * Math.PI);
      const bulge = 1 + 0.12 * Math.sin(angle * 5 + x);
      const distance =
        Math.sqrt(canvas.random.getNumber(layer === 0 ? 0.6 : 0, 1)) * extent * bulge;
      const leafX = x + width * (Math.cos(angle) * distance - layer * 0.035);
      const leafY = y + height * (Math.sin(angle) * distance - 0.5 - layer * 0.06);
      return createLensPath(
        [leafX, leafY],
        leafSize * canvas.random.getNumber(0.8, 1.4),
        leafSize * 0.62,
        canvas.random.getNumber(-0.9, 0.7),
      );
    });
    canvas.fillPath(leaves, tone);
  });
}

/** A row of shrubs or treetops that fills `box`. */
export function drawThicket(
  canvas: Canvas,
  [x, y, width, height]: Box,
  colors = GREEN_FOLIAGE,
): void {
  for (const shrubX of spreadEvenly(x - width / 2, x + width / 2, Math.ceil(width / height))) {
    const shrubHeight = height * canvas.random.getNumber(0.75, 1.2);
    drawFoliage(
      canvas,
      [shrubX, y + height * canvas.random.getNumber(0.1, 0.25), height * 1.55, shrubHeight],
      canvas.random.pickItem(colors),
    );
  }
}

export function drawGrass(canvas: Canvas, area: Box, color: string): void {
  for (const tone of [darkenColor(color, 0.4), color, lightenColor(color, 0.25)]) {
    const tufts = repeatPath(area[2] / 12, () => {
      const [x, y] = pickPoint(canvas, area).map(Math.round);
      const height = Math.max(4, (y - 420) / 8);
      return repeatPath(
        5,
        blade =>
          `M${x + blade} ${y}q0 ${-height / 2} ${((blade - 1.5) * height) / 5} ${-Math.round(height * canvas.random.getNumber(0.6, 1.2))}L${x + blade + 1.6} ${y}`,
      );
    });
    canvas.fillPath(tufts, tone);
  }
}

export function drawFlowers(canvas: Canvas, area: Box, count: number, colors: string[]): void {
  for (let index = 0; index < count; index++) {
    const [x, y] = pickPoint(canvas, area);
    const radius = Math.max(1, (y - 440) / 42) * canvas.random.getNumber(0.6, 1.1);
    const color = canvas.random.pickItem(colors);
    canvas.fillEllipse(x, y, radius, radius * 0.75, color);
    canvas.fillEllipse(
      x + radius * 0.3,
      y + radius * 0.3,
      radius * 0.7,
      radius * 0.5,
      darkenColor(color, 0.2),
    );
  }
}
