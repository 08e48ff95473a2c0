import { drawArcade, drawBlock, drawCornice, drawRoof, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { createArchPath, spreadEvenly } from '../../drawing/geometry';
import { drawBirds, drawMist } from '../../drawing/sky';
import { drawCrowd, drawPerson } from '../../drawing/street';
import { drawRidge } from '../../drawing/terrain';
import { drawHouseRow, drawWindows, TERRACOTTA } from '../../drawing/town';
import { drawThicket } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';

const STONE = '#dca868';

export function drawPonteVecchio(canvas: Canvas): void {
  drawWithReflection(canvas, 440, '#3c8478', () => {
    drawRidge(canvas, { y: 250, height: 36, color: '#6c8ca0', haze: 0.8 });
    drawMist(canvas, 420, 140, 0.9);
    canvas.drawGroup({ haze: 0.55 }, () => drawThicket(canvas, [0, 438, 540, 15]));
    drawBridge(canvas);
    for (const x of [-385, 385]) {
      drawHouseRow(canvas, [x, 404, 200, 170], 66);
      drawWall(canvas, [x, 442, 216, 42], '#b09070');
    }
  });
  canvas.fillEllipse(90, 524, 62, 3.4, '#5c3028');
  drawPerson(canvas, { x: 90, y: 524, scale: 0.9, scaleY: 0.7 }, '#f8f4ec');
  canvas.strokePath('M56 534L90 514L120 532', '#e8d0a0', 1.3);
  drawBirds(canvas, [60, 170]);
}

function drawBridge(canvas: Canvas): void {
  drawWall(canvas, [0, 366, 580, 104], '#f4d498');
  drawRoof(canvas, [0, 262, 590, 14], TERRACOTTA);
  drawArcade(canvas, [0, 284, 560, 11], 18, { style: 'flat', openingRatio: 0.28 });
  const arches =
    'Q256 386 180 386T102 430V442H80V430Q76 380 0 380T-80 430V442H-102V430Q-104 386-180 386T-260 430';
  canvas.fillPath(`M-290 442V360H290V442H260V430${arches}V442Z`, [
    darkenColor(STONE, 0.65),
    darkenColor(STONE, 0.22),
    darkenColor(STONE, 0.35),
  ]);
  canvas.strokePath(`M260 430${arches}`, lightenColor(STONE, 0.35), 4);
  for (const x of [-91, 91]) drawRoof(canvas, [x, 442, 34, 44], STONE);
  drawArcade(canvas, [0, 354, 108, 50], 3, { openingRatio: 0.76, frameColor: '#fff0d0' });
  canvas.drawGroup({ lighting: 'emissive' }, () => {
    for (const x of [-35, 1, 37])
      canvas.fillPath(createArchPath([x, 354, 21, 43]), canvas.light.sky.slice(2));
  });
  drawCrowd(canvas, [0, 358, 90, 4], 6);
  drawCornice(canvas, [0, 362, 120, 9], STONE);
  for (const x of [...spreadEvenly(-286, -58, 6), ...spreadEvenly(58, 286, 6)]) drawShop(canvas, x);
}

function drawShop(canvas: Canvas, x: number): void {
  const y = canvas.random.getNumber(360, 374);
  const height = canvas.random.getNumber(42, 66);
  canvas.strokePath(`M${x - 14} ${y}l5 16M${x + 12} ${y}l-3 16`, '#50342c', 2);
  drawBlock(
    canvas,
    [x, y, 38, height],
    canvas.random.pickItem(['#f0b040', '#e07c48', '#f6d488', '#cc5c44']),
  );
  drawRoof(canvas, [x, y - height, 43, 8], TERRACOTTA);
  for (const row of [0.25, 0.75]) canvas.fillRect(x - 17, y - height * row - 5, 26, 10, '#3c6c54');
  drawWindows(canvas, [x - 4, y, 22, height], 2, 2);
}
