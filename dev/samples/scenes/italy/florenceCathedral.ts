import { range } from 'es-toolkit';

import {
  drawArcade,
  drawBlock,
  drawCornice,
  drawCupola,
  drawDome,
  drawRoof,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { type Box, createArchPath, type Point, spreadEvenly } from '../../drawing/geometry';
import { drawMist } from '../../drawing/sky';
import { drawRidge } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawCypress } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';

const MARBLE = '#f8ecd8';
const GREEN_MARBLE = '#3c6858b0';
const TILE = '#d8602c';

export function drawFlorenceCathedral(canvas: Canvas): void {
  drawRidge(canvas, { y: 325, height: 44, color: '#586c9c', haze: 0.68 });
  drawRidge(canvas, { y: 368, height: 32, color: '#487468', haze: 0.52 });
  drawMist(canvas, 410, 90);
  canvas.drawGroup({ haze: 0.5 }, () => drawHouseRow(canvas, [0, 420, 900, 18], 22));
  canvas.drawGroup({ haze: 0.34 }, () => drawHouseRow(canvas, [0, 446, 900, 26], 30));
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawNave(canvas);
    drawCrossing(canvas);
    drawBellTower(canvas);
  });
  canvas.drawGroup({ haze: 0.14 }, () => drawHouseRow(canvas, [0, 492, 920, 40], 42));
  drawHouseRow(canvas, [10, 540, 940, 48], 58);
  for (const x of [-300, -270, 250, 330])
    drawCypress(canvas, [x, 570], canvas.random.getNumber(110, 150));
  drawHouseRow(canvas, [-20, 610, 980, 60], 84);
  drawThicket(canvas, [0, 660, 940, 80]);
}

function drawMarbleWall(canvas: Canvas, box: Box, columnCount: number): void {
  const [x, y, width, height] = box;
  drawBlock(canvas, box, MARBLE);
  const panels = spreadEvenly(x - width / 2, x + width / 2, columnCount).map(panelX =>
    createArchPath([panelX, y - 8, (width / columnCount) * 0.62, height - 18], 'flat'),
  );
  canvas.strokePath(panels.join(''), GREEN_MARBLE, 1.2);
  canvas.fillRect(x - width / 2, y - 5, width, 2.5, '#d0807890');
  drawCornice(canvas, [x, y - height + 3, width + 6, 4], MARBLE);
}

function drawOculus(canvas: Canvas, [x, y]: Point, radius: number): void {
  canvas.fillEllipse(x, y, radius * 1.5, 12, [darkenColor(MARBLE, 0.3), MARBLE]);
  canvas.fillEllipse(x, y, radius, 8, '#342c44');
}

function drawNave(canvas: Canvas): void {
  drawMarbleWall(canvas, [-90, 392, 260, 44], 18);
  drawRoof(canvas, [-90, 348, 268, 20], TILE);
  for (const x of [-110, -60, -10]) drawOculus(canvas, [x, 370], 8);
  drawMarbleWall(canvas, [-90, 470, 270, 68], 20);
  drawRoof(canvas, [-90, 402, 276, 11], TILE);
  drawArcade(canvas, [-60, 452, 150, 36], 3, {
    style: 'pointed',
    openingRatio: 0.2,
    frameColor: MARBLE,
  });
}

function drawCrossing(canvas: Canvas): void {
  drawMarbleWall(canvas, [100, 420, 180, 72], 12);
  drawMarbleWall(canvas, [100, 350, 180, 52], 12);
  for (const [x, radius] of [
    [38, 6],
    [100, 8],
    [164, 6],
  ])
    drawOculus(canvas, [x, 325], radius);
  drawDome(canvas, [100, 297, 176, 136], TILE, MARBLE);
  for (const row of range(3))
    drawArcade(canvas, [100, 278 - row * 32, 54 - row * 10, 3], 3, { openingRatio: 0.14 });
  drawCupola(canvas, { x: 100, y: 166, scale: 1.2 }, MARBLE);
  for (const [x, width] of [
    [30, 56],
    [184, 60],
    [106, 84],
  ]) {
    drawDome(canvas, [x, 408, width, width * 0.52], TILE);
    drawMarbleWall(canvas, [x, 470, width + 6, 62], 6);
    drawArcade(canvas, [x, 448, width, 26], 3, { openingRatio: 0.36, frameColor: MARBLE });
  }
}

function drawBellTower(canvas: Canvas): void {
  for (const y of [470, 420, 370, 320]) {
    drawMarbleWall(canvas, [-172, y, 58, 50], 6);
    drawArcade(canvas, [-178, y - 11, 34, 27], 2, {
      style: 'pointed',
      openingRatio: 0.45,
      frameColor: MARBLE,
    });
  }
  drawMarbleWall(canvas, [-172, 270, 58, 76], 6);
  drawArcade(canvas, [-178, 258, 24, 48], 3, {
    style: 'pointed',
    openingRatio: 0.75,
    frameColor: MARBLE,
  });
  drawBlock(canvas, [-172, 196, 68, 15], MARBLE);
  drawArcade(canvas, [-172, 196, 66, 7], 10);
}
