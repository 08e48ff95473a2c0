import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawBattlements,
  drawBlock,
  drawDome,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import type { Box } from '../../drawing/geometry';
import { drawBirds, drawMist } from '../../drawing/sky';
import { drawRidge, drawRock } from '../../drawing/terrain';
import { drawThicket } from '../../drawing/vegetation';

const YELLOW = '#fcc030';
const RED = '#d8443c';
const LILAC = '#98a0cc';
const TRIM = '#f4e8d4';

export function drawPenaPalace(canvas: Canvas): void {
  drawRidge(canvas, { y: 400, height: 24, color: '#4c7c94', haze: 0.7 });
  drawRidge(canvas, { y: 450, height: 44, color: '#38746c', haze: 0.48 });
  drawMist(canvas, 480, 110, 0.8);
  drawWing(canvas, [-122, 300, 54, 124], RED, 1);
  drawWing(canvas, [-122, 176, 30, 42], RED, 1);
  for (const x of [-150, -94]) drawDomedTower(canvas, [x, 192, 13, 28], RED);
  drawWing(canvas, [-150, 410, 140, 124], RED, 4);
  drawDomedTower(canvas, [-218, 410, 30, 140], RED);
  drawDomedTower(canvas, [138, 400, 88, 170], YELLOW);
  drawWing(canvas, [-18, 410, 128, 146], LILAC, 4);
  for (const x of [-76, 44]) drawDomedTower(canvas, [x, 410, 26, 172], YELLOW);
  drawWing(canvas, [150, 430, 150, 84], YELLOW, 5);
  drawRock(canvas, {
    outline: '-330,660 -250,450 0,440 250,450 340,660',
    paint: ['#a8a098', '#384048'],
    roughness: 9,
  });
  drawBlock(canvas, [-10, 462, 460, 56], YELLOW);
  drawArcade(canvas, [-50, 458, 340, 38], 10, { frameColor: TRIM });
  drawBattlements(canvas, [-10, 406, 466, 9], TRIM);
  for (const x of [-238, 220]) drawDomedTower(canvas, [x, 440, 20, 50], YELLOW);
  canvas.drawGroup({ haze: 0.14 }, () => drawThicket(canvas, [0, 512, 620, 56]));
  drawThicket(canvas, [0, 570, 840, 80]);
  drawThicket(canvas, [0, 650, 980, 110], ['#24583c', '#2f6a44']);
  drawBirds(canvas, [250, 150]);
}

function drawWing(canvas: Canvas, box: Box, color: string, windowCount: number): void {
  const [x, y, width, height] = box;
  drawBlock(canvas, box, color);
  drawBattlements(canvas, [x, y - height, width + 6, 7], TRIM);
  for (const floorY of range(y - height + 30, y, 38)) {
    drawArcade(canvas, [x - width / 8, floorY, width * 0.68, 19], windowCount, {
      openingRatio: 0.4,
      frameColor: TRIM,
    });
  }
}

function drawDomedTower(canvas: Canvas, [x, y, width, height]: Box, color: string): void {
  canvas.fillRect(x - width / 2, y - height, width, height, createCylinderPaint(color));
  drawDome(canvas, [x, y - height - 2, width * 0.88, width * 0.62], '#f0d078');
  canvas.strokePath(`M${x} ${y - height - width * 0.6}v-12`, '#786048', 1.5);
  drawBattlements(canvas, [x, y - height + 2, width + 6, 5], TRIM);
  for (const ratio of [0.5, 0.76])
    drawArcade(
      canvas,
      [x, y - height * ratio, width * 0.85, height * 0.12],
      Math.ceil(width / 30),
      { openingRatio: 0.36, frameColor: TRIM },
    );
}
