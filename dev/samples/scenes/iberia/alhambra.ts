import {
  drawArcade,
  drawBattlements,
  drawBlock,
  drawRoof,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import type { Box } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawRidge } from '../../drawing/terrain';
import { drawHouse, drawHouseRow, TERRACOTTA } from '../../drawing/town';
import { drawCypress } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';

const CLAY = '#e8a068';

export function drawAlhambra(canvas: Canvas): void {
  drawMountainRange(canvas, 320, 170, { color: '#6874a4', haze: 0.42, hasSnow: true });
  drawRidge(canvas, { y: 340, height: 34, color: '#4c7060', haze: 0.48 });
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawPalaces(canvas);
    drawWall(canvas, [0, 450, 860, 82], darkenColor(CLAY, 0.08));
    drawBattlements(canvas, [0, 368, 860, 7], CLAY);
    for (const [x, width, height] of [
      [-350, 58, 124],
      [-215, 48, 116],
      [-80, 112, 190],
      [110, 52, 112],
      [226, 70, 146],
      [370, 84, 170],
    ]) {
      drawFortressTower(canvas, [x, 456, width, height]);
    }
  });
  canvas.fillRect(-450, 460, 900, 200, '#1c3c34');
  canvas.drawGroup({ haze: 0.14 }, () => drawThicket(canvas, [0, 474, 920, 50]));
  for (const x of [-290, -266, -168, 22, 46, 168, 300])
    drawCypress(canvas, [x, 500], canvas.random.getNumber(96, 140));
  drawThicket(canvas, [0, 530, 940, 64]);
  for (const y of [572, 630])
    drawHouseRow(canvas, [canvas.random.getNumber(-20, 20), y, 980, 42], y / 8, [
      '#fff8ec',
      '#f4e8d8',
    ]);
  drawThicket(canvas, [0, 664, 960, 70], ['#2f6a44', '#c83880', '#3f7a3c']);
}

function drawPalaces(canvas: Canvas): void {
  drawHouse(canvas, [20, 370, 28, 130], '#f4d4a4');
  drawRoof(canvas, [20, 240, 32, 40], '#586078');
  drawBlock(canvas, [130, 380, 190, 84], '#f0c890');
  drawRoof(canvas, [130, 296, 198, 12], TERRACOTTA);
  for (const y of [322, 352])
    drawArcade(canvas, [108, y, 136, 16], 8, { openingRatio: 0.4, frameColor: '#fff0d0' });
  drawWall(canvas, [-200, 380, 160, 56], '#f8e4c4');
  drawRoof(canvas, [-200, 324, 168, 15], TERRACOTTA);
  drawArcade(canvas, [-204, 352, 140, 20], 9, { openingRatio: 0.7 });
}

function drawFortressTower(canvas: Canvas, box: Box): void {
  const [x, y, width, height] = box;
  drawBlock(canvas, box, CLAY);
  drawBattlements(canvas, [x, y - height, width + 2, 9], CLAY);
  drawArcade(canvas, [x - width / 8, y - height + 36, width * 0.62, 14], Math.round(width / 24), {
    openingRatio: 0.45,
  });
  drawArcade(canvas, [x - width / 8, y - height + 80, width * 0.62, 19], Math.round(width / 40), {
    openingRatio: 0.34,
  });
}
