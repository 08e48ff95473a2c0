import { clamp } from 'es-toolkit';

import type { Canvas, Paint, Placement } from './canvas';
import { darkenColor, lightenColor, setOpacity } from './color';
import {
  type ArchStyle,
  type Box,
  createArchPath,
  pickPoint,
  repeatPath,
  spreadEvenly,
} from './geometry';

interface ArcadeOptions {
  style?: ArchStyle;
  /** The share of each bay that its opening takes, 0…1. */
  openingRatio?: number;
  frameColor?: string;
}

const OPENING_PAINT = ['#2a2238', '#5c4650'];
const LIT_OPENING_PAINT = ['#70281c', '#e06c20', '#ffd470'];

export function createCylinderPaint(color: string): Paint {
  return {
    horizontal: [
      color,
      lightenColor(color, 0.3),
      color,
      darkenColor(color, 0.25),
      darkenColor(color, 0.48),
    ],
  };
}

export function drawWall(canvas: Canvas, box: Box, color: string): void {
  const [x, y, width, height] = box;
  canvas.fillRect(x - width / 2, y - height, width, height, [
    lightenColor(color, 0.12),
    color,
    darkenColor(color, 0.16),
  ]);
  drawMasonry(canvas, [x - 4, y - 3, width - 8, height - 3]);
}

export function drawMasonry(canvas: Canvas, area: Box): void {
  for (const color of ['#40202014', '#ffffff1c']) {
    const stones = repeatPath((area[2] * area[3]) / 220, () => {
      const [x, y] = pickPoint(canvas, area).map(Math.round);
      return `M${x} ${y}h${canvas.random.pickItem([4, 6, 8])}v2.6H${x}Z`;
    });
    canvas.fillPath(stones, color);
  }
}

/** A wall whose right quarter is a second, shaded face. */
export function drawBlock(canvas: Canvas, box: Box, color: string): void {
  const [x, y, width, height] = box;
  drawWall(canvas, box, color);
  canvas.fillRect(x + width / 4, y - height, width / 4, height, '#2c204c58');
}

/** A projecting band and the shadow under it. */
export function drawCornice(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  canvas.fillRect(x - width / 2 + 2, y, width - 4, height * 1.3, ['#24183870', '#24183800']);
  canvas.fillRect(x - width / 2, y - height, width, height, {
    horizontal: [lightenColor(color, 0.45), lightenColor(color, 0.2), darkenColor(color, 0.12)],
  });
}

/** A row of `count` windows or arches, which are lit after dark. */
export function drawArcade(
  canvas: Canvas,
  [x, y, width, height]: Box,
  count: number,
  options: ArcadeOptions = {},
): void {
  const { style, openingRatio = 0.58, frameColor } = options;
  const openingWidth = (width / count) * openingRatio;
  const path = spreadEvenly(x - width / 2, x + width / 2, count)
    .map(archX => createArchPath([archX, y, openingWidth, height], style))
    .join('');
  if (frameColor) canvas.strokePath(path, frameColor, clamp(openingWidth / 3, 2, 7));
  if (canvas.light.isDark) {
    canvas.strokePath(path, '#40242c', 1.4);
    canvas.drawGroup({ lighting: 'emissive' }, () => canvas.fillPath(path, LIT_OPENING_PAINT));
  } else {
    canvas.fillPath(path, OPENING_PAINT);
  }
}

export function drawColumns(
  canvas: Canvas,
  [x, y, width, height]: Box,
  count: number,
  color: string,
): void {
  const radius = height / 19;
  for (const columnX of spreadEvenly(x - width / 2, x + width / 2, count)) {
    canvas.fillRect(columnX - radius, y - height, radius * 2, height, createCylinderPaint(color));
    canvas.fillPath(
      `M${columnX - radius * 1.6} ${y - height}h${radius * 3.2}l${-radius * 0.6} ${radius * 1.8}h${-radius * 2}Z`,
      createCylinderPaint(lightenColor(color, 0.2)),
    );
    canvas.fillRect(
      columnX - radius,
      y - height + radius * 1.8,
      radius * 2,
      radius * 0.4,
      '#24183848',
    );
    canvas.fillRect(
      columnX - radius * 1.4,
      y - radius,
      radius * 2.8,
      radius,
      createCylinderPaint(color),
    );
  }
}

export function drawDome(
  canvas: Canvas,
  [x, y, width, height]: Box,
  color: string,
  ribColor = lightenColor(color, 0.4),
): void {
  const radius = width / 2;
  const traceRib = (offset: number): string =>
    `M${x + offset} ${y}C${x + offset} ${y - height * 0.6} ${x + offset * 0.55} ${y - height * 0.93} ${x} ${y - height}`;
  canvas.fillPath(
    `${traceRib(-radius)}C${x + radius * 0.55} ${y - height * 0.93} ${x + radius} ${y - height * 0.6} ${x + radius} ${y}Z`,
    createCylinderPaint(color),
  );
  canvas.strokePath(
    [-0.9, -0.38, 0.38, 0.9].map(ratio => traceRib(ratio * radius)).join(''),
    { horizontal: [ribColor, ribColor, darkenColor(ribColor, 0.35)] },
    width / 48,
  );
}

/** The lantern, spire and cross on top of a dome, 60 units tall. */
export function drawCupola(canvas: Canvas, placement: Placement, color: string): void {
  canvas.drawGroup(placement, () => {
    canvas.fillRect(-10, -26, 20, 28, createCylinderPaint(color));
    drawArcade(canvas, [0, -5, 18, 17], 3, { openingRatio: 0.4 });
    canvas.fillPath('M-14 3v-5h28v5ZM-13-25Q-3-32 0-48Q3-32 13-25Z', createCylinderPaint(color));
    canvas.fillEllipse(0, -48, 2.8, 2.8, '#f0bc48');
    canvas.strokePath('M0-50v-10M-3.5-56h7', '#e0a838', 1.4);
  });
}

export function drawPediment(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  canvas.fillPath(
    `M${x - width / 2} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`,
    lightenColor(color, 0.3),
  );
  canvas.fillPath(
    `M${x - width * 0.39} ${y - height * 0.08}L${x} ${y - height * 0.84}L${x + width * 0.39} ${y - height * 0.08}Z`,
    [darkenColor(color, 0.45), darkenColor(color, 0.12)],
  );
}

/** A hipped roof, or a spire when `box` is at least half as tall as it is wide. */
export function drawRoof(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  const halfRidge = Math.max(0, width / 2 - height * 1.2);
  canvas.fillPath(
    `M${x - width / 2} ${y}L${x - halfRidge} ${y - height}H${x + halfRidge}L${x + width / 2} ${y}Z`,
    [lightenColor(color, 0.2), color],
  );
  canvas.fillPath(
    `M${x + Math.max(width / 4, halfRidge)} ${y}L${x + halfRidge} ${y - height}L${x + width / 2} ${y}Z`,
    darkenColor(color, 0.35),
  );
  canvas.fillRect(x - width / 2 + 2, y, width - 4, 2, '#24183860');
}

export function drawBattlements(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  const count = Math.round(width / height / 1.05);
  const merlons = spreadEvenly(x - width / 2, x + width / 2, count).map(merlonX =>
    createArchPath([merlonX, y, height * 0.66, height * 1.4], 'pointed'),
  );
  canvas.fillPath(merlons.join(''), {
    horizontal: [lightenColor(color, 0.2), color, color, darkenColor(color, 0.35)],
  });
  drawCornice(canvas, [x, y + 1, width, height / 2], color);
}

export function drawStatue(canvas: Canvas, placement: Placement, color: string): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-3-25Q-11-20-7-3H5Q10-13 4-25Z', darkenColor(color, 0.22));
    canvas.fillPath(
      'M-7 0v-3h3Q-4-10-3-16L-3.4-21L-6-18L-3-15L-4-14Q-9-17-8-19Q-6-26-1-26v-2h2v2Q5-26 6-22L11-19L10-17.6Q5-19 3.4-21Q2-17 3.6-14Q5-9 3.6-3H7V0Z',
      createCylinderPaint(color),
    );
    canvas.fillEllipse(0, -29, 2, 2.5, createCylinderPaint(color));
    canvas.strokePath(
      'M-3-22L3-15M-2-14L2-5M-3-17L3-11',
      setOpacity(darkenColor(color, 0.5), 0.5),
      0.5,
    );
  });
}
