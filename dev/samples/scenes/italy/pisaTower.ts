import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawCornice,
  drawCupola,
  drawDome,
  drawPediment,
  drawRoof,
  drawStatue,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { createArchPath, spreadEvenly } from '../../drawing/geometry';
import { drawCrowd } from '../../drawing/street';
import { drawGround, drawRidge } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawCypress, drawStonePine } from '../../drawing/trees';
import { drawFlowers, drawGrass, drawThicket } from '../../drawing/vegetation';

const MARBLE = '#f8eedc';

export function drawPisaTower(canvas: Canvas): void {
  drawRidge(canvas, { y: 385, height: 44, color: '#587c94', haze: 0.65 });
  canvas.drawGroup({ haze: 0.25 }, () => {
    drawThicket(canvas, [0, 446, 900, 38]);
    drawHouseRow(canvas, [290, 470, 340, 44], 56);
  });
  drawGround(canvas, 466, '#62a43c');
  canvas.fillPath('M20 496L380 530L430 512L100 484Z', '#14303840');
  drawCathedral(canvas);
  canvas.drawGroup({ x: 50, y: 498, rotation: 5.5 }, () => drawTower(canvas));
  canvas.fillEllipse(50, 499, 66, 7, [MARBLE, '#a8a090']);
  drawStonePine(canvas, [320, 484], 170);
  drawCypress(canvas, [200, 478], 96);
  canvas.fillPath('M-450 560Q0 520 450 566V600Q0 542-450 596Z', ['#f0e4c8', '#c4b098']);
  drawCrowd(canvas, [0, 562, 640, 44], 12);
  drawGrass(canvas, [0, 670, 900, 70], '#58983c');
  drawFlowers(canvas, [0, 660, 900, 70], 70, ['#ffffff', '#ffe070']);
}

function drawTower(canvas: Canvas): void {
  canvas.fillRect(-35, -392, 70, 52, createCylinderPaint(MARBLE));
  drawArcade(canvas, [0, -354, 64, 27], 4);
  drawCornice(canvas, [0, -389, 76, 4], MARBLE);
  canvas.fillRect(-50, -72, 100, 72, createCylinderPaint(MARBLE));
  canvas.strokePath(
    spreadEvenly(-48, 48, 5)
      .map(x => createArchPath([x, 0, 17, 60]))
      .join(''),
    '#74687070',
    1.6,
  );
  drawArcade(canvas, [0, 0, 22, 34], 1);
  for (const level of range(6)) {
    const y = -70 - level * 46;
    canvas.fillRect(-50, y - 46, 100, 48, createCylinderPaint(MARBLE));
    for (const angle of spreadEvenly(-Math.PI / 2, Math.PI / 2, 11)) {
      canvas.fillPath(
        createArchPath([Math.sin(angle) * 50, y - Math.cos(angle) * 4, Math.cos(angle) * 10.5, 34]),
        ['#484060', '#a498a0'],
      );
    }
  }
  for (const level of range(7))
    canvas.strokePath(`M-54 ${-68 - level * 46}q54-10 108 0`, createCylinderPaint(MARBLE), 5);
}

function drawCathedral(canvas: Canvas): void {
  canvas.fillRect(-312, 300, 76, 50, createCylinderPaint(MARBLE));
  drawArcade(canvas, [-274, 324, 74, 18], 7);
  drawDome(canvas, [-274, 302, 76, 58], '#a8a4ac');
  drawCupola(canvas, { x: -274, y: 246, scale: 0.4 }, MARBLE);
  drawWall(canvas, [-340, 482, 240, 120], darkenColor(MARBLE, 0.1));
  drawRoof(canvas, [-340, 362, 250, 22], '#b87860');
  for (const y of [402, 462])
    drawArcade(canvas, [-350, y, 200, 26], 9, { openingRatio: 0.3, frameColor: MARBLE });
  for (const [y, width, height, count] of [
    [486, 180, 62, 7],
    [424, 180, 36, 15],
    [388, 96, 36, 8],
    [352, 96, 32, 8],
  ]) {
    drawWall(canvas, [-156, y, width, height], MARBLE);
    drawArcade(canvas, [-156, y - 3, width - 6, height * 0.7], count, { openingRatio: 0.52 });
    drawCornice(canvas, [-156, y - height + 2, width + 6, 3], MARBLE);
  }
  canvas.fillPath('M-248 388L-204 366V388ZM-64 388L-108 366V388Z', MARBLE);
  drawPediment(canvas, [-156, 319, 106, 26], MARBLE);
  drawStatue(canvas, { x: -156, y: 295, scale: 0.6 }, MARBLE);
}
