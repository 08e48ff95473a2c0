import { range } from 'es-toolkit';

import { createCylinderPaint, drawArcade } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { drawSymmetric } from '../../drawing/geometry';
import { drawGlow, drawMist } from '../../drawing/sky';
import { drawRidge } from '../../drawing/terrain';
import { drawSkyline } from '../../drawing/town';
import { drawThicket, GREEN_FOLIAGE } from '../../drawing/vegetation';
import { drawMountFuji } from './fuji';

const ORANGE = '#f8502c';

export function drawTokyoTower(canvas: Canvas): void {
  drawMountFuji(canvas, { x: 230, y: 400, scale: 0.5 }, 0.5);
  drawRidge(canvas, { y: 392, height: 12, color: '#486088', haze: 0.62 });
  drawSkyline(canvas, 450, 84, 0.6);
  drawMist(canvas, 450, 70);
  drawSkyline(canvas, 512, 124, 0.24);
  canvas.fillRect(-450, 508, 900, 152, '#303c58');
  if (canvas.light.isDark) drawGlow(canvas, [0, 400], 200, '#d87040');
  canvas.drawGroup({ y: 530, lighting: 'floodlit' }, () => drawLattice(canvas));
  drawThicket(canvas, [0, 545, 920, 42], [...GREEN_FOLIAGE, '#d89830']);
  drawThicket(canvas, [0, 592, 940, 64], [...GREEN_FOLIAGE, '#c85830']);
  drawThicket(canvas, [0, 660, 980, 90]);
}

function getHalfWidth(level: number): number {
  return 2 + 80 * 0.845 ** level;
}

function drawLattice(canvas: Canvas): void {
  for (const level of range(19)) {
    const [bottom, top] = [getHalfWidth(level), getHalfWidth(level + 1)];
    const y = -level * 20;
    const color = [10, 11, 14, 15].includes(level) ? '#fff8f0' : ORANGE;
    const innerRatio = [0.66, 0.5][level] ?? 0;
    drawSymmetric(canvas, () => {
      canvas.strokePath(`M${bottom} ${y}L${top} ${y - 20}`, color, 5.5 - level * 0.2);
      canvas.strokePath(
        `M${bottom} ${y}L${top * innerRatio} ${y - 20}H${top}L${bottom * innerRatio} ${y}L${top * innerRatio} ${y - 20}`,
        color,
        1.8,
      );
    });
  }
  canvas.strokePath('M-56 0Q0-92 56 0', ORANGE, 4);
  canvas.strokePath('M0-380v-58', ORANGE, 3.4);
  canvas.strokePath('M0-396v-16', '#fff8f0', 3.4);
  for (const [y, width, height] of [
    [-152, 62, 24],
    [-300, 28, 15],
  ]) {
    canvas.fillRect(-width / 2, y - height, width, height, createCylinderPaint('#f8f4f0'));
    drawArcade(canvas, [0, y - height * 0.3, width - 2, height * 0.4], 8, {
      style: 'flat',
      openingRatio: 0.8,
    });
  }
}
