import {
  drawArcade,
  drawBlock,
  drawColumns,
  drawCornice,
  drawCupola,
  drawDome,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { type Box, createRoughPath } from '../../drawing/geometry';
import { drawCrowd } from '../../drawing/street';
import { drawBoulders, drawGround, drawRidge } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawCypress, drawStonePine } from '../../drawing/trees';
import { drawFlowers, drawGrass, drawThicket } from '../../drawing/vegetation';

const MARBLE = '#f0dab4';

export function drawRomanForum(canvas: Canvas): void {
  drawRidge(canvas, { y: 370, height: 30, color: '#58806c', haze: 0.7 });
  canvas.drawGroup({ haze: 0.38 }, () => {
    drawBlock(canvas, [40, 420, 76, 110], '#e8c898');
    drawArcade(canvas, [40, 342, 66, 22], 4);
    drawDome(canvas, [40, 310, 76, 50], '#94a4ac');
    drawCupola(canvas, { x: 40, y: 262, scale: 0.55 }, MARBLE);
    drawHouseRow(canvas, [0, 440, 900, 70], 54);
  });
  canvas.drawGroup({ haze: 0.2 }, () => {
    drawStonePine(canvas, [-335, 450], 210);
    drawThicket(canvas, [0, 450, 900, 40]);
  });
  drawGround(canvas, 450, '#84a048');
  canvas.fillPath('M20 450Q70 500-10 550T-130 660H170Q110 590 130 540T56 450Z', [
    '#ecd8b0',
    '#a88c78',
  ]);
  canvas.drawGroup({ haze: 0.12 }, () => drawTriumphalArch(canvas));
  drawTemple(canvas, [-125, 490, 230, 290], 6);
  canvas.fillPath(
    createRoughPath(canvas, '-238,202 -150,160 -122,158 -116,178 -84,182 -76,202', 3),
    [MARBLE, darkenColor(MARBLE, 0.25)],
  );
  drawTemple(canvas, [185, 496, 104, 320], 3);
  drawCypress(canvas, [300, 486], 190);
  drawCypress(canvas, [345, 494], 150);
  drawCrowd(canvas, [70, 540, 70, 70], 4);
  drawBoulders(canvas, [-260, 590, 340, 90], 12, MARBLE);
  drawBoulders(canvas, [300, 600, 280, 90], 9, MARBLE);
  for (const x of [-290, 310]) {
    drawGrass(canvas, [x, 660, 340, 150], '#6c9440');
    drawFlowers(canvas, [x, 650, 340, 130], 70, ['#e83828']);
  }
}

function drawTemple(canvas: Canvas, [x, y, width, height]: Box, columnCount: number): void {
  drawBlock(canvas, [x, y, width + 14, 56], '#c88c64');
  drawCornice(canvas, [x, y - 52, width + 20, 7], MARBLE);
  drawColumns(canvas, [x, y - 59, width, height - 88], columnCount, MARBLE);
  drawWall(canvas, [x, y - height + 30, width - 4, 26], MARBLE);
  drawCornice(canvas, [x, y - height + 20, width, 2], MARBLE);
  drawCornice(canvas, [x, y - height + 6, width + 8, 6], MARBLE);
}

function drawTriumphalArch(canvas: Canvas): void {
  drawWall(canvas, [58, 458, 112, 100], MARBLE);
  drawArcade(canvas, [58, 458, 56, 58], 1);
  for (const x of [20, 96]) drawArcade(canvas, [x, 458, 26, 34], 1);
  drawColumns(canvas, [58, 452, 92, 62], 2, MARBLE);
  for (const y of [390, 360]) drawCornice(canvas, [58, y, 120, 5], MARBLE);
}
