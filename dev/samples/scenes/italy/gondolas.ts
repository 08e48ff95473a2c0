import {
  createCylinderPaint,
  drawArcade,
  drawBlock,
  drawColumns,
  drawCupola,
  drawDome,
  drawPediment,
  drawRoof,
  drawWall,
} from '../../drawing/architecture';
import { drawGondola } from '../../drawing/boats';
import type { Canvas, Placement } from '../../drawing/canvas';
import { createArchPath } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawHouse, drawHouseRow } from '../../drawing/town';
import { drawWithReflection } from '../../drawing/water';

const STONE = '#f8ecdc';
const BRICK = '#d87c5c';

export function drawGondolas(canvas: Canvas): void {
  drawWithReflection(canvas, 372, '#1c90a0', () =>
    canvas.drawGroup({ y: 372, haze: 0.16 }, () => drawSanGiorgioMaggiore(canvas)),
  );
  for (const [x, y, scale] of [
    [110, 424, 1.1],
    [-70, 476, 1.6],
    [70, 566, 2.3],
  ]) {
    drawMooringPole(canvas, { x: x - 84 * scale, y: y - 6, scale });
    drawGondola(canvas, { x, y, scale });
    drawMooringPole(canvas, { x: x + 108 * scale, y: y + 10, scale });
  }
  drawBirds(canvas, [110, 130]);
}

function drawSanGiorgioMaggiore(canvas: Canvas): void {
  drawHouseRow(canvas, [20, 0, 620, 36], 56, [BRICK, '#f0b890']);
  drawBlock(canvas, [-96, 0, 30, 178], BRICK);
  drawBlock(canvas, [-96, -178, 34, 32], STONE);
  drawArcade(canvas, [-99, -184, 24, 18], 3);
  drawRoof(canvas, [-96, -210, 28, 56], '#58a48c');
  canvas.fillRect(-22, -112, 64, 44, createCylinderPaint(STONE));
  drawArcade(canvas, [10, -90, 60, 14], 5);
  drawDome(canvas, [10, -112, 68, 42], '#a8b8c4');
  drawCupola(canvas, { x: 10, y: -152, scale: 0.55 }, STONE);
  drawHouse(canvas, [10, 0, 150, 56], BRICK);
  for (const [width, height] of [
    [116, 42],
    [60, 80],
  ]) {
    drawWall(canvas, [70, 0, width, height], STONE);
    drawPediment(canvas, [70, -height, width + 8, width * 0.28], STONE);
  }
  drawColumns(canvas, [70, -4, 68, 74], 4, STONE);
  drawArcade(canvas, [70, 0, 20, 30], 1);
}

function drawMooringPole(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup({ ...placement, rotation: canvas.random.getNumber(-3, 3) }, () => {
    canvas.fillRect(-2, 0, 4, 30, ['#14243880', '#14243800']);
    canvas.fillPath(createArchPath([0, 0, 4.4, 76]), createCylinderPaint('#8c6040'));
  });
}
