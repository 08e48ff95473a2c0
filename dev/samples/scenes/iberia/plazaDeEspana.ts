import { range } from 'es-toolkit';

import {
  drawArcade,
  drawBlock,
  drawCornice,
  drawCupola,
  drawDome,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { drawSymmetric, repeatPath, spreadEvenly } from '../../drawing/geometry';
import { drawPerson } from '../../drawing/street';
import { drawPalm } from '../../drawing/trees';
import { drawWithReflection } from '../../drawing/water';

const BRICK = '#e09460';
const TRIM = '#fcecd0';
const AZULEJO = '#2c68b8';

export function drawPlazaDeEspana(canvas: Canvas): void {
  drawWithReflection(canvas, 478, '#249488', () => {
    canvas.drawGroup({ lighting: 'floodlit' }, () => {
      drawSymmetric(canvas, () => drawGallery(canvas));
      drawTower(canvas);
    });
    drawWall(canvas, [0, 480, 900, 34], '#d8ac84');
    canvas.strokePath(
      repeatPath(112, index => `M${index * 8 - 448} 458v-14`),
      AZULEJO,
      3,
    );
    canvas.strokePath('M-450 443H450M-450 459H450', TRIM, 3);
    for (const [x, height] of [
      [-330, 230],
      [-205, 180],
      [215, 196],
      [350, 240],
    ])
      drawPalm(canvas, [x, 444], height);
    canvas.drawGroup({ lighting: 'floodlit' }, () => drawFootbridge(canvas));
  });
  canvas.drawGroup({ x: -110, y: 548 }, () => {
    canvas.fillEllipse(0, 8, 60, 7, { radial: ['#0c1428a0', '#0c142800'] });
    drawPerson(canvas, { x: -14, y: 6, scale: 1.2 }, '#f8f0e0');
    drawPerson(canvas, { x: 18, y: 6, scale: 1.15 }, '#d8443c');
    canvas.fillPath('M-50-12Q0-4 46-10L40 7H-32Z', ['#ffffff', AZULEJO, AZULEJO]);
    canvas.strokePath('M-12-14L-52 16', '#c89858', 2);
  });
}

function drawGallery(canvas: Canvas): void {
  for (const bay of range(13)) {
    canvas.drawGroup({ x: 50 + bay * 33, y: 448, scaleY: 1 + bay ** 2 / 330 }, () => {
      drawWall(canvas, [0, 0, 34, 104], BRICK);
      canvas.fillRect(-17, -116, 34, 13, ['#b85838', '#883c30']);
      drawArcade(canvas, [0, -8, 33, 44], 1, { openingRatio: 0.68, frameColor: TRIM });
      drawArcade(canvas, [0, -72, 28, 20], 2, { frameColor: TRIM });
      for (const y of [-62, -101]) drawCornice(canvas, [0, y, 35, 3], TRIM);
      canvas.fillEllipse(-16, -54, 2.6, 2.6, AZULEJO);
    });
  }
}

function drawTower(canvas: Canvas): void {
  for (const [y, width, height, windowCount] of [
    [448, 82, 130, 3],
    [318, 68, 70, 1],
    [248, 62, 52, 3],
    [196, 42, 38, 2],
  ]) {
    drawBlock(canvas, [0, y, width, height], BRICK);
    drawArcade(canvas, [-width / 9, y - height + 36, width * 0.62, 25], windowCount, {
      openingRatio: 0.46,
      frameColor: TRIM,
    });
    drawCornice(canvas, [0, y - height + 3, width + 10, 5], TRIM);
    for (const side of [-1, 1])
      drawCupola(canvas, { x: (side * width) / 2, y: y - height - 2, scale: 0.34 }, TRIM);
  }
  drawDome(canvas, [0, 156, 32, 22], AZULEJO);
  drawCupola(canvas, { y: 138, scale: 0.7 }, BRICK);
}

function drawFootbridge(canvas: Canvas): void {
  canvas.fillPath('M-90 480Q0 404 90 480Z', '#34384c');
  canvas.fillPath('M-180 480V466Q0 384 180 466V480H84Q0 412-84 480Z', [
    lightenColor(BRICK, 0.2),
    darkenColor(BRICK, 0.15),
  ]);
  canvas.strokePath('M-84 480Q0 412 84 480', TRIM, 5);
  for (const x of spreadEvenly(-180, 180, 45))
    canvas.fillRect(x - 2, 405 + (x / 180) ** 2 * 41, 4, 20, ['#ffffff', AZULEJO, '#ffffff']);
  canvas.strokePath('M-180 466Q0 384 180 466M-180 446Q0 364 180 446', TRIM, 4);
  for (const x of [-180, -62, 62, 180])
    drawCupola(canvas, { x, y: 424 + (x / 180) ** 2 * 41, scale: 0.5, scaleY: 0.8 }, '#78a4dc');
}
