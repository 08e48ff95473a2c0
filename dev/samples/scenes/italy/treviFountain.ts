import {
  createCylinderPaint,
  drawArcade,
  drawColumns,
  drawCornice,
  drawPediment,
  drawStatue,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { createArchPath, drawSymmetric } from '../../drawing/geometry';
import { drawRock } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawWaterfall, drawWithReflection } from '../../drawing/water';

const STONE = '#f4e2c0';

export function drawTreviFountain(canvas: Canvas): void {
  drawWithReflection(canvas, 484, '#20c0b8', () => {
    drawHouseRow(canvas, [0, 484, 960, 220], 104);
    drawPalace(canvas);
    drawCentralArch(canvas);
    drawRock(canvas, {
      outline: '-310,490 -270,446 -180,432 -110,412 -40,404 40,404 110,412 190,434 270,446 310,490',
      paint: [STONE, '#a8947c'],
      roughness: 10,
    });
    drawStatue(canvas, { y: 408, scale: 3.3 }, '#fffaf0');
    drawSymmetric(canvas, () => {
      drawStatue(canvas, { x: 96, y: 450, scale: 2, rotation: 14 }, '#fffaf0');
      drawWaterfall(canvas, [176, 484, 30, 36]);
    });
    drawWaterfall(canvas, [0, 434, 46, 24]);
    drawWaterfall(canvas, [0, 458, 84, 22]);
    drawWaterfall(canvas, [0, 486, 132, 26]);
  });
  canvas.fillPath('M-450 540Q0 630 450 540V660H-450Z', [STONE, '#8c7870']);
  canvas.strokePath('M-450 540Q0 630 450 540', '#fff4dc', 10);
  canvas.strokePath('M-450 568Q0 664 450 568', '#48384040', 5);
}

function drawPalace(canvas: Canvas): void {
  drawWall(canvas, [0, 470, 580, 256], '#ecd2a8');
  for (const x of [-205, 205]) {
    for (const y of [300, 376]) {
      drawArcade(canvas, [x, y, 156, 36], 3, {
        style: 'flat',
        openingRatio: 0.4,
        frameColor: STONE,
      });
      for (const offset of [-52, 0, 52]) drawPediment(canvas, [x + offset, y - 40, 36, 11], STONE);
    }
    for (const offset of [-78, -26, 26, 78])
      canvas.fillRect(x + offset - 5, 232, 10, 170, createCylinderPaint(STONE));
  }
  for (const y of [216, 234, 404]) drawCornice(canvas, [0, y, 592, 6], STONE);
}

function drawCentralArch(canvas: Canvas): void {
  canvas.fillRect(120, 214, 26, 230, { horizontal: ['#38244068', '#38244000'] });
  drawWall(canvas, [0, 440, 244, 276], STONE);
  canvas.fillPath(createArchPath([0, 410, 88, 160]), {
    horizontal: ['#6c5458', '#b09478', '#e4c8a0'],
  });
  canvas.strokePath(
    'M-44 296H44M0 250V296M-26 260L-10 296M26 260L10 296M-38 276Q0 264 38 276',
    '#58404850',
    1.5,
  );
  for (const x of [-84, 84]) {
    canvas.fillRect(x - 15, 316, 30, 72, ['#786060', '#c0a488']);
    canvas.fillRect(x - 15, 262, 30, 32, ['#a88c74', '#d8bc98']);
    drawStatue(canvas, { x, y: 388, scale: 1.8 }, '#fffaf0');
    drawColumns(canvas, [x, 404, 112, 166], 2, STONE);
    for (const offset of [-28, 28])
      drawStatue(canvas, { x: x + offset, y: 218, scale: 1.4 }, '#e8d0ac');
  }
  canvas.fillRect(-42, 180, 84, 28, ['#b89c80', '#dcc4a0']);
  for (const y of [166, 224, 238]) drawCornice(canvas, [0, y, 258, 7], STONE);
  canvas.fillPath(
    'M-42 160Q-36 142-20 142Q-26 118-8 116L0 102L8 116Q26 118 20 142Q36 142 42 160Z',
    createCylinderPaint(STONE),
  );
  canvas.fillEllipse(0, 136, 10, 14, ['#a88c74', STONE]);
  drawSymmetric(canvas, () =>
    drawStatue(canvas, { x: 40, y: 160, scale: 1.2, rotation: -14 }, STONE),
  );
}
