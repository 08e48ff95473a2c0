import { range } from 'es-toolkit';

import { drawArcade, drawColumns } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { drawSymmetric } from '../../drawing/geometry';
import { drawCrowd, drawPavement } from '../../drawing/street';
import { drawTree } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';
import {
  drawPagoda,
  drawPaperLantern,
  drawTempleRoof,
  drawTimberStorey,
  VERMILION,
} from './templeParts';

export function drawSensoji(canvas: Canvas): void {
  canvas.drawGroup({ haze: 0.3 }, () =>
    drawThicket(canvas, [0, 462, 900, 70], ['#e8b838', '#5a8c3a']),
  );
  drawPavement(canvas, 470, '#b8aca8');
  canvas.drawGroup({ haze: 0.16 }, () =>
    drawPagoda(canvas, { x: -200, y: 472, scale: 0.95 }, '#586474'),
  );
  drawTree(canvas, [330, 486], 240, '#f0bc30');
  canvas.drawGroup({ x: 30, y: 486, lighting: 'floodlit' }, () => {
    drawTimberStorey(canvas, [0, 0, 280, 140], 5);
    canvas.fillRect(-84, -112, 168, 112, ['#301824', '#703834']);
    for (const x of [-112, 112])
      drawArcade(canvas, [x, -12, 46, 66], 8, { style: 'flat', frameColor: '#2c7460' });
    drawColumns(canvas, [0, 2, 336, 134], 6, VERMILION);
    canvas.fillRect(-146, -120, 292, 10, VERMILION);
    drawTempleRoof(canvas, [0, -146, 410, 42], '#586474');
    drawTimberStorey(canvas, [0, -182, 244, 58], 7);
    drawTempleRoof(canvas, [0, -244, 400, 56], '#586474');
    canvas.fillPath('M-96-298l-4-16l12 8H88l12-8l-4 16Z', '#3c4458');
    drawPaperLantern(canvas, { y: -76, scale: 0.82 });
  });
  drawCrowd(canvas, [20, 570, 520, 76], 20);
  drawSymmetric(canvas, () => {
    canvas.strokePath('M222 508V404L460 316M340 560V360', '#40242c', 3);
    for (const index of range(6))
      drawPaperLantern(canvas, {
        x: 236 + index * 38,
        y: 412 - index * 12.5,
        scale: 0.25 + index * 0.03,
      });
  });
}
