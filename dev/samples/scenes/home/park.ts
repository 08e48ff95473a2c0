import {
  createCylinderPaint,
  drawBlock,
  drawColumns,
  drawCornice,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { repeatPath } from '../../drawing/geometry';
import { drawBicycle, drawCrowd } from '../../drawing/street';
import { drawGround } from '../../drawing/terrain';
import { drawTree } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';
import { drawSeasonalMeadow, getSeason } from './seasons';
import { drawDomTower } from './utrechtBuildings';

export function drawPark(canvas: Canvas): void {
  const { foliage, ground } = getSeason(canvas.month);
  canvas.drawGroup({ haze: 0.6 }, () =>
    drawDomTower(canvas, { x: canvas.random.getNumber(-110, -50), y: 390, scale: 0.52 }),
  );
  canvas.drawGroup({ haze: 0.45 }, () => drawThicket(canvas, [0, 396, 920, 56], foliage));
  drawGround(canvas, 400, ground);
  canvas.drawGroup({ haze: 0.22 }, () => {
    for (const x of [-400, -290, -170, 190, 300, 410])
      drawTree(
        canvas,
        [x + canvas.random.getNumber(-20, 20), canvas.random.getNumber(410, 424)],
        canvas.random.getNumber(120, 160),
        canvas.random.pickItem(foliage),
      );
  });
  canvas.fillPath('M30 430Q-110 460-50 520T-160 660H130Q130 560 30 510T70 430Z', [
    '#f8e8c4',
    '#bc9c80',
  ]);
  canvas.drawGroup({ x: 50, y: 436, lighting: 'floodlit' }, () => drawBandstand(canvas));
  drawCrowd(canvas, [-10, 490, 90, 40], 3);
  for (const x of [-290, 320])
    drawTree(
      canvas,
      [x + canvas.random.getNumber(-30, 30), 540],
      canvas.random.getNumber(330, 400),
      canvas.random.pickItem(foliage),
    );
  for (const x of [-300, 300]) drawSeasonalMeadow(canvas, [x, 660, 320, 150]);
  drawBicycle(canvas, { x: -140, y: 506, scale: 0.85 }, '#1c8c8c');
}

function drawBandstand(canvas: Canvas): void {
  drawBlock(canvas, [0, 0, 130, 16], '#b87858');
  drawColumns(canvas, [0, -16, 140, 62], 5, '#fff8ec');
  canvas.strokePath(
    `M-58-34H58${repeatPath(20, index => `M${index * 6 - 57} -34v18`)}`,
    '#fff8ec',
    1.4,
  );
  canvas.fillPath('M-78-78Q-22-90 0-122Q22-90 78-78Z', createCylinderPaint('#489484'));
  drawCornice(canvas, [0, -75, 150, 5], '#fff8ec');
  canvas.fillEllipse(0, -125, 3, 6, '#e8b848');
}
