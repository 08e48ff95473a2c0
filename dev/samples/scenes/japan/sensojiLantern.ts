import { range } from 'es-toolkit';

import { createCylinderPaint } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { drawSymmetric, spreadEvenly } from '../../drawing/geometry';
import { drawCrowd, drawPavement } from '../../drawing/street';
import { drawThicket } from '../../drawing/vegetation';
import { drawPaperLantern, drawTempleRoof, drawTimberStorey, VERMILION } from './templeParts';

export function drawSensojiLantern(canvas: Canvas): void {
  drawPavement(canvas, 520, '#b8aca8');
  canvas.drawGroup({ haze: 0.25 }, () => {
    drawThicket(canvas, [0, 516, 900, 50], ['#e8b838', '#5a8c3a']);
    drawTimberStorey(canvas, [0, 524, 190, 48], 7);
    drawTempleRoof(canvas, [0, 478, 290, 52], '#586474');
  });
  drawCrowd(canvas, [0, 600, 300, 70], 12);
  canvas.fillRect(-450, -100, 900, 220, ['#401820', '#882824']);
  for (const x of spreadEvenly(-450, 450, 30)) {
    canvas.fillRect(x - 7, -100, 14, 140, createCylinderPaint(VERMILION));
    canvas.fillRect(x - 7, 34, 14, 10, '#f0c050');
  }
  for (const y of [56, 108])
    canvas.fillRect(-450, y, 900, 30, [
      lightenColor(VERMILION, 0.15),
      VERMILION,
      darkenColor(VERMILION, 0.4),
    ]);
  drawSymmetric(canvas, () => {
    canvas.fillRect(166, 44, 56, 560, createCylinderPaint(VERMILION));
    canvas.fillRect(162, 560, 64, 50, createCylinderPaint('#40383c'));
    for (const y of [71, 123]) canvas.fillEllipse(192, y, 9, 9, createCylinderPaint('#f0c050'));
    canvas.strokePath('M50 136v20', '#241c24', 6);
  });
  drawPaperLantern(canvas, { y: 282, scale: 2.75 });
  for (const x of spreadEvenly(-64, 64, 7)) canvas.fillEllipse(x, 162, 5, 5, '#e8b848');
  for (const petal of range(5)) {
    canvas.drawGroup({ y: 282, rotation: petal * 72 }, () =>
      canvas.fillPath('M0-8Q-32-36-9-60L0-51L9-60Q32-36 0-8Z', '#281820e0'),
    );
  }
}
