import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawCornice,
  drawRoof,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { repeatPath } from '../../drawing/geometry';
import { drawGlow } from '../../drawing/sky';
import { drawPavement } from '../../drawing/street';
import { TERRACOTTA } from '../../drawing/town';

const YELLOW = '#fcc020';
const CREAM = '#fff6e4';
const FACADE_COLORS = ['#f4a898', '#78b0d8', '#f8e8c8', '#e8785c', '#a0ccb8'];

export function drawLisbonTram(canvas: Canvas): void {
  canvas.fillRect(-450, 350, 900, 60, ['#a8d0dc', '#4890b4']);
  drawPavement(canvas, 400, '#988c94');
  for (const depth of range(4, -1, -1)) {
    const scale = 0.74 ** depth;
    for (const side of [-1, 1]) {
      const color = FACADE_COLORS[(depth + side + 1) % FACADE_COLORS.length];
      canvas.drawGroup({ y: 370, scale, haze: depth * 0.08 }, () =>
        drawFacade(canvas, side * 350, color),
      );
    }
  }
  canvas.strokePath('M-14 402L-130 660M14 402L130 660', '#403848', 7);
  canvas.strokePath('M-14 402L-130 660M14 402L130 660', '#f4e8dc', 2.5);
  canvas.strokePath(
    'M-260 60Q0 110 260 60M-190 150Q0 180 190 150M40-100L14 168M0 214L22 86',
    '#30283c',
    1.6,
  );
  canvas.drawGroup({ y: 530 }, () => drawTram(canvas));
}

function drawFacade(canvas: Canvas, x: number, color: string): void {
  drawWall(canvas, [x, 150, 220, 500], color);
  drawRoof(canvas, [x, -350, 240, 34], TERRACOTTA);
  for (const y of [-250, -130, -10, 130]) {
    drawArcade(canvas, [x, y, 200, 68], 3, {
      style: 'flat',
      openingRatio: 0.46,
      frameColor: CREAM,
    });
    canvas.strokePath(
      `M${x - 96} ${y - 24}h192${repeatPath(25, index => `M${x - 96 + index * 8} ${y}v-24`)}`,
      '#283838',
      1.4,
    );
    drawCornice(canvas, [x, y + 6, 204, 6], CREAM);
  }
}

function drawTram(canvas: Canvas): void {
  canvas.fillEllipse(10, 0, 130, 16, { radial: ['#141428e0', '#14142890', '#14142800'] });
  canvas.fillRect(-72, -34, 144, 32, ['#383440', '#181820']);
  canvas.fillPath('M-92-140H92V-44Q0-20-92-44Z', createCylinderPaint(YELLOW));
  canvas.fillRect(-92, -262, 184, 124, createCylinderPaint(CREAM));
  canvas.fillPath('M-100-258Q-92-298 0-300T100-258Q0-268-100-258Z', createCylinderPaint('#e4e0dc'));
  canvas.fillRect(-20, -318, 40, 26, createCylinderPaint(YELLOW));
  canvas.fillEllipse(0, -305, 8, 8, '#38303c');
  for (const [x, width] of [
    [-84, 38],
    [-37, 74],
    [46, 38],
  ]) {
    canvas.fillRect(x, -240, width, 88, ['#283c54', '#5c8ca0']);
    canvas.fillPath(`M${x} -180l${width} -44v20l${-width} 44Z`, '#ffffff28');
    canvas.strokePath(`M${x} -240h${width}v88h${-width}Z`, '#8c4c2c', 3.4);
  }
  canvas.strokePath('M-92-136Q0-126 92-136M-94-46Q0-22 94-46', '#48302c', 5);
  canvas.strokePath('M-42-124V-42M42-124V-42', '#a8701880', 1.4);
  drawGlow(canvas, [0, -84], 50, '#fff4c0');
  canvas.fillEllipse(0, -84, 16, 16, '#787c88');
  canvas.fillEllipse(0, -84, 12, 12, '#fffce8');
  for (const x of [-66, 66]) canvas.fillEllipse(x, -72, 5, 6, '#e85028');
}
