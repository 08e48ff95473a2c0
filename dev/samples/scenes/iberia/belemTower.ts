import {
  createCylinderPaint,
  drawArcade,
  drawBattlements,
  drawBlock,
  drawCornice,
  drawDome,
  drawRoof,
} from '../../drawing/architecture';
import { drawSailboat } from '../../drawing/boats';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { drawBirds } from '../../drawing/sky';
import { drawBoulders, drawRidge } from '../../drawing/terrain';
import { drawWithReflection } from '../../drawing/water';

const LIMESTONE = '#f6e4c4';

export function drawBelemTower(canvas: Canvas): void {
  drawWithReflection(canvas, 462, '#1c7ca4', () => {
    drawRidge(canvas, { y: 432, height: 18, color: '#4c7480', haze: 0.6 });
    canvas.drawGroup({ lighting: 'floodlit' }, () => {
      canvas.drawGroup({ x: 60 }, () => drawKeep(canvas));
      drawBastion(canvas);
    });
  });
  drawSailboat(canvas, { x: -330, y: 478, scale: 0.7 });
  drawSailboat(canvas, { x: 320, y: 470, scale: 0.4 });
  drawBoulders(canvas, [290, 660, 380, 90], 14, '#8c8074');
  drawBirds(canvas, [-130, 190]);
}

function drawKeep(canvas: Canvas): void {
  drawBlock(canvas, [0, 190, 106, 52], LIMESTONE);
  drawBattlements(canvas, [0, 138, 110, 10], LIMESTONE);
  drawArcade(canvas, [-12, 176, 60, 22], 2, { openingRatio: 0.36 });
  for (const x of [-52, 27, 52]) drawTurret(canvas, { x, y: 150, scale: 0.5 });
  drawBlock(canvas, [0, 420, 140, 224], LIMESTONE);
  drawBattlements(canvas, [0, 198, 152, 12], LIMESTONE);
  drawArcade(canvas, [0, 210, 140, 8], 16);
  drawArcade(canvas, [-16, 262, 96, 24], 2, { openingRatio: 0.24, frameColor: '#fff8e8' });
  canvas.fillPath('M-26 234h20v16q-10 14-20 0Z', [
    darkenColor(LIMESTONE, 0.35),
    darkenColor(LIMESTONE, 0.15),
  ]);
  drawCornice(canvas, [0, 278, 144, 3], LIMESTONE);
  drawRoof(canvas, [-16, 304, 98, 14], darkenColor(LIMESTONE, 0.12));
  drawArcade(canvas, [-16, 334, 88, 26], 7, { openingRatio: 0.7, frameColor: '#fff8e8' });
  drawCornice(canvas, [-16, 344, 96, 11], LIMESTONE);
  for (const y of [258, 330]) drawArcade(canvas, [53, y, 20, 24], 1);
}

function drawBastion(canvas: Canvas): void {
  drawBlock(canvas, [-10, 464, 400, 66], LIMESTONE);
  canvas.fillRect(-210, 440, 400, 24, ['#40503800', '#384838c0']);
  drawBattlements(canvas, [-10, 398, 404, 14], LIMESTONE);
  drawArcade(canvas, [-10, 436, 380, 11], 8, {
    style: 'flat',
    openingRatio: 0.24,
    frameColor: '#fff8e8',
  });
  for (const x of [-208, -90, 90, 190]) drawTurret(canvas, { x, y: 404 });
}

function drawTurret(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-14-42h28V0L0 22L-14 0Z', createCylinderPaint(LIMESTONE));
    drawArcade(canvas, [0, -16, 14, 16], 1);
    drawDome(canvas, [0, -43, 30, 24], LIMESTONE, darkenColor(LIMESTONE, 0.3));
    for (const y of [-41, 1]) drawCornice(canvas, [0, y, 33, 3], LIMESTONE);
    canvas.fillEllipse(0, -70, 2.6, 5, LIMESTONE);
  });
}
