import { range } from 'es-toolkit';

import { createCylinderPaint, drawArcade, drawDome } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { createLensPath, repeatPath } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawGround } from '../../drawing/terrain';
import { drawHouse } from '../../drawing/town';
import { drawTree } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';
import { getSeason } from './seasons';

export function drawWindmill(canvas: Canvas): void {
  const { foliage, ground, flowers } = getSeason(canvas.month);
  canvas.drawGroup({ haze: 0.55 }, () => {
    drawThicket(canvas, [0, 424, 920, 26], foliage);
    drawMill(canvas, { x: -300, y: 426, scale: 0.3 });
  });
  drawGround(canvas, 426, ground);
  drawTree(canvas, [250, 446], 130, canvas.random.pickItem(foliage));
  drawHouse(canvas, [170, 448, 90, 40], '#38705c');
  drawTree(canvas, [-150, 444], 86, canvas.random.pickItem(foliage));
  drawMill(canvas, { x: 10, y: 452 });
  for (const row of range(-12, 12)) {
    const color = flowers.at(Math.floor(row / 2) % flowers.length);
    if (color) drawCropRow(canvas, row, color);
  }
  drawBirds(canvas, [-180, 170]);
}

function drawCropRow(canvas: Canvas, row: number, color: string): void {
  canvas.fillPath(`M${row * 38} 458h30L${row * 150 + 120} 660h-120Z`, [
    color,
    darkenColor(color, 0.5),
  ]);
  for (const tone of [darkenColor(color, 0.15), lightenColor(color, 0.25)]) {
    const blooms = repeatPath(130, () => {
      const proximity = canvas.random.getNumber(0, 1) ** 1.5;
      const x = (row + canvas.random.getNumber(0, 0.8)) * (38 + proximity * 112);
      return createLensPath(
        [x, 457 + proximity * 204],
        3 + proximity * 14,
        2.5 + proximity * 11,
        canvas.random.getNumber(1.3, 1.8),
      );
    });
    canvas.fillPath(blooms, tone);
  }
}

function drawMill(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-58 0L-50-70H50L58 0Z', createCylinderPaint('#b86444'));
    canvas.fillPath('M-50-70Q-30-130-26-204H26Q30-130 50-70Z', createCylinderPaint('#7c6c58'));
    drawDome(canvas, [0, -202, 64, 40], '#54504c');
    for (const [y, height] of [
      [0, 34],
      [-100, 18],
      [-150, 15],
    ])
      drawArcade(canvas, [0, y, height, height], 1, { frameColor: '#fff8ec' });
    canvas.strokePath('M-80-68H80M-76-68L-54-36M76-68L54-36', '#38302c', 3.4);
    canvas.strokePath(
      `M-80-84H80${repeatPath(17, index => `M${index * 10 - 80} -84v15`)}`,
      '#fff8ec',
      1.5,
    );
    const startAngle = canvas.random.getNumber(20, 70);
    for (const quarter of range(4)) {
      canvas.drawGroup({ y: -212, rotation: startAngle + quarter * 90 }, () => {
        canvas.fillRect(30, 2, 130, 28, ['#fff8e8', '#e8d4b4d0']);
        canvas.strokePath(
          `M30 16h130M30 30h130${repeatPath(14, index => `M${30 + index * 10} -5v35`)}`,
          '#5c4438',
          0.9,
        );
        canvas.strokePath('M0 0H164', '#40302c', 4);
      });
    }
    canvas.fillEllipse(0, -212, 7, 7, '#d83c34');
  });
}
