import type { Canvas } from '../../drawing/canvas';
import { drawSymmetric } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawPerson } from '../../drawing/street';
import { drawBoulders, drawGround, drawRock } from '../../drawing/terrain';
import { drawGrass } from '../../drawing/vegetation';
import { drawRapids, drawSpray, drawWaterfall } from '../../drawing/water';
import { drawMossyCliff } from './mossyCliff';

export function drawGodafoss(canvas: Canvas): void {
  drawMountainRange(canvas, 290, 140, { color: '#70749c', haze: 0.4, hasSnow: true });
  canvas.drawGroup({ haze: 0.22 }, () => drawGround(canvas, 288, '#b09448'));
  canvas.fillPath('M40 290Q-180 300-300 330H310Q130 304 110 290Z', ['#dcf0f4', '#58b0c4']);
  drawRapids(canvas, 446, '#1c9ca8');
  drawRock(canvas, {
    outline: '-340,456 -330,328 0,324 330,328 340,456',
    paint: ['#54484c', '#242838'],
  });
  for (const [x, y, width] of [
    [-150, 456, 216],
    [8, 448, 34],
    [165, 458, 210],
  ])
    drawWaterfall(canvas, [x, y, width, y - 321]);
  drawMossyCliff(canvas, '-58,456 -48,318 -16,314 -10,456', '-52,326 -44,308 -18,306 -12,324');
  drawMossyCliff(canvas, '26,456 30,316 66,318 74,458', '26,326 34,308 62,308 70,328');
  drawSymmetric(canvas, () =>
    drawMossyCliff(
      canvas,
      '460,306 266,316 256,380 280,440 274,490 360,520 460,530',
      '460,296 264,310 262,332 350,352 460,372',
    ),
  );
  drawSpray(canvas, [0, 464, 500, 18]);
  drawMossyCliff(
    canvas,
    '460,520 230,530 130,552 100,610 50,670 460,670',
    '460,510 230,522 128,548 200,590 240,670 460,670',
  );
  drawGrass(canvas, [350, 650, 260, 110], '#c89840');
  drawPerson(canvas, { x: 186, y: 548, scale: 1.4 }, '#e04034');
  drawBoulders(canvas, [-300, 660, 320, 90], 10, '#585868');
}
