import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawCornice,
  drawPediment,
  drawRoof,
  drawWall,
} from '../../drawing/architecture';
import { drawGondola } from '../../drawing/boats';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { type Box, drawSymmetric, repeatPath, spreadEvenly } from '../../drawing/geometry';
import { drawHouseRow, TERRACOTTA } from '../../drawing/town';
import { drawWithReflection } from '../../drawing/water';

const STONE = '#f8ead4';
const PALAZZO_COLORS = ['#d8604c', '#f0b060', '#e89484', '#f4dcb4'];

export function drawRialtoBridge(canvas: Canvas): void {
  drawWithReflection(canvas, 440, '#149494', () => {
    canvas.drawGroup({ haze: 0.45 }, () =>
      drawHouseRow(canvas, [0, 440, 420, 24], 24, PALAZZO_COLORS),
    );
    for (const [x, height] of [
      [-270, 200],
      [275, 214],
      [-385, 250],
      [390, 262],
    ])
      drawPalazzo(canvas, [x, 442, 116, height]);
    canvas.drawGroup({ lighting: 'floodlit' }, () => {
      drawSymmetric(canvas, () => drawBridgeHalf(canvas));
      drawWall(canvas, [0, 312, 62, 78], STONE);
      drawArcade(canvas, [0, 312, 62, 62], 1, { frameColor: '#d8c4ac' });
      drawPediment(canvas, [0, 234, 78, 22], STONE);
      drawCornice(canvas, [0, 237, 74, 4], STONE);
      drawSymmetric(canvas, () => drawBalustrade(canvas));
    });
  });
  for (const [x, y] of [
    [-300, 520],
    [-268, 506],
    [-338, 540],
    [290, 516],
    [326, 534],
  ]) {
    canvas.fillRect(x - 4, y, 8, 46, ['#14243870', '#14243800']);
    canvas.fillRect(x - 4, y - 116, 8, 116, createCylinderPaint('#fff4e4'));
    canvas.fillPath(
      repeatPath(6, index => `M${x - 4} ${y - 106 + index * 19}l8-6v9l-8 6Z`),
      x < 0 ? '#c83038' : '#28589c',
    );
    canvas.fillEllipse(x, y - 118, 5, 5, '#e8b448');
  }
  drawGondola(canvas, { x: 90, y: 456, scale: 0.45, isMirrored: true });
  drawGondola(canvas, { x: -60, y: 536, scale: 1.2 });
}

function drawPalazzo(canvas: Canvas, box: Box): void {
  const [x, y, width, height] = box;
  drawWall(canvas, box, canvas.random.pickItem(PALAZZO_COLORS));
  drawRoof(canvas, [x, y - height, width + 8, 16], TERRACOTTA);
  for (const floorY of spreadEvenly(y - height + 16, y + 16, 4)) {
    drawArcade(canvas, [x, floorY, width - 14, 30], 5, {
      style: 'pointed',
      openingRatio: 0.5,
      frameColor: STONE,
    });
    drawCornice(canvas, [x, floorY + 4, width, 3], STONE);
  }
}

function drawBridgeHalf(canvas: Canvas): void {
  canvas.fillPath('M-1 346Q130 346 186 442H166Q116 364-1 364Z', ['#54485c', '#6c8484']);
  canvas.fillPath('M-1 310H30L250 372V442H184Q130 350-1 350Z', [STONE, darkenColor(STONE, 0.22)]);
  canvas.strokePath('M-1 347Q132 347 186 442', '#fffaf0', 7);
  canvas.fillPath('M28 258L232 316V372L28 314Z', [STONE, darkenColor(STONE, 0.16)]);
  canvas.fillPath('M28 246L236 305V319L28 260Z', '#8c949c');
  canvas.strokePath('M28 261L237 320', '#fffaf0', 3);
  for (const index of range(6))
    drawArcade(canvas, [48 + index * 33, 320 + index * 9.4, 36, 46], 1, { frameColor: '#dcc8b0' });
}

function drawBalustrade(canvas: Canvas): void {
  canvas.strokePath(
    repeatPath(42, index => `M${index * 6} ${308 + Math.max(0, index - 5) * 1.7}v16`),
    STONE,
    2.6,
  );
  canvas.strokePath('M-1 330H30L252 393', '#48385050', 5);
  canvas.strokePath('M-1 308H30L252 371M-1 325H30L252 388', '#fffaf0', 4);
}
