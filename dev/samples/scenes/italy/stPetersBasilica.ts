import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawBlock,
  drawColumns,
  drawCornice,
  drawCupola,
  drawDome,
  drawPediment,
  drawStatue,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { drawSymmetric, spreadEvenly } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawCrowd, drawPavement } from '../../drawing/street';
import { drawRidge } from '../../drawing/terrain';

const STONE = '#f2dcb8';
const LEAD = '#9cb4c0';

export function drawStPetersBasilica(canvas: Canvas): void {
  drawRidge(canvas, { y: 395, height: 24, color: '#4c7c60', haze: 0.55 });
  drawPavement(canvas, 468, '#b4a098');
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    for (const x of [-128, 128]) drawDrumAndDome(canvas, { x, y: 346, scale: 0.42 });
    drawDrumAndDome(canvas, { y: 330 });
    drawFacade(canvas);
    drawSymmetric(canvas, () => drawColonnade(canvas));
  });
  drawObelisk(canvas);
  drawCrowd(canvas, [0, 580, 800, 100], 26);
  drawBirds(canvas, [190, 190]);
}

function drawDrumAndDome(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillRect(-72, -78, 144, 96, createCylinderPaint(STONE));
    drawArcade(canvas, [0, -22, 132, 24], 6, { style: 'flat', openingRatio: 0.4 });
    for (const x of [-2.6, 2.6]) drawColumns(canvas, [x, -12, 158, 46], 7, STONE);
    drawDome(canvas, [0, -78, 138, 98], LEAD, STONE);
    canvas.strokePath('M0-78V-176', STONE, 2.6);
    for (const row of range(3))
      drawArcade(canvas, [0, -90 - row * 22, 112 - row * 18, 6], 4, { openingRatio: 0.16 });
    for (const y of [-8, -58, -76]) drawCornice(canvas, [0, y, 152, 4], STONE);
    drawCupola(canvas, { y: -172, scale: 1.1 }, STONE);
  });
}

function drawFacade(canvas: Canvas): void {
  drawWall(canvas, [0, 470, 380, 128], STONE);
  drawArcade(canvas, [0, 466, 360, 40], 9, { openingRatio: 0.42 });
  drawArcade(canvas, [0, 412, 360, 22], 9, { openingRatio: 0.3, frameColor: '#fff4dc' });
  drawArcade(canvas, [0, 362, 360, 11], 9, { style: 'flat', openingRatio: 0.32 });
  drawColumns(canvas, [0, 468, 400, 86], 10, STONE);
  for (const y of [344, 372, 381]) drawCornice(canvas, [0, y, 390, 4], STONE);
  drawPediment(canvas, [0, 370, 140, 32], STONE);
  for (const x of spreadEvenly(-195, 195, 13))
    drawStatue(canvas, { x, y: 341, scale: 0.62 }, STONE);
  drawCornice(canvas, [0, 474, 410, 6], STONE);
}

function drawColonnade(canvas: Canvas): void {
  canvas.fillPath('M190 420Q340 418 450 376V504Q340 476 190 472Z', ['#40303c', '#846c64']);
  for (const index of range(13)) {
    const x = 198 + index * 13 + index ** 2 * 0.62;
    const growth = ((x - 190) / 260) ** 1.8;
    drawColumns(canvas, [x, 473 + growth * 32, 10, 54 + growth * 76], 1, STONE);
    drawStatue(canvas, { x, y: 413 - growth * 54, scale: 0.4 + growth * 0.45 }, STONE);
  }
  canvas.fillPath('M190 411Q340 406 450 356V380Q340 420 190 422Z', [
    lightenColor(STONE, 0.3),
    darkenColor(STONE, 0.12),
  ]);
}

function drawObelisk(canvas: Canvas): void {
  canvas.drawGroup({ x: -168, y: 530, lighting: 'floodlit' }, () => {
    canvas.fillPath('M-16 0L170 26L16-4Z', '#24183c38');
    canvas.fillPath('M-10-34L-6-214L0-226L6-214L10-34Z', ['#e8b890', '#b88468']);
    canvas.fillPath('M3-34L0-226L6-214L10-34Z', '#38204060');
    canvas.strokePath('M0-226v-14m-4 5h8', '#585048', 1.5);
    drawBlock(canvas, [0, 0, 28, 36], STONE);
    drawCornice(canvas, [0, -32, 34, 4], STONE);
  });
}
