import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawColumns,
  drawCornice,
  drawMasonry,
  drawPediment,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { repeatPath } from '../../drawing/geometry';
import { drawCrowd, drawPavement, drawStreetLamp } from '../../drawing/street';
import { drawHouse, drawHouseRow } from '../../drawing/town';

const STONE = '#e4cca8';

export function drawPantheon(canvas: Canvas): void {
  canvas.drawGroup({ haze: 0.3 }, () => drawHouseRow(canvas, [0, 472, 900, 130], 70));
  drawPavement(canvas, 470, '#a08c88');
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawRotunda(canvas);
    drawPortico(canvas);
  });
  drawHouse(canvas, [-385, 496, 170, 250], '#e8985c');
  drawHouse(canvas, [390, 496, 170, 270], '#e8b868');
  drawCrowd(canvas, [0, 570, 600, 76], 18);
  for (const x of [-222, 222]) drawStreetLamp(canvas, { x, y: 560, scale: 1.05 });
}

function drawRotunda(canvas: Canvas): void {
  canvas.fillPath('M-186 236Q-120 146 0 144Q120 146 186 236Z', createCylinderPaint('#b0b4b0'));
  for (const step of range(4)) {
    const radius = 164 + step * 14;
    canvas.fillPath(
      `M${-radius} ${212 + step * 10}q${radius} -34 ${radius * 2} 0v30H${-radius}Z`,
      createCylinderPaint(darkenColor('#ccc0ac', (step % 2) * 0.14)),
    );
  }
  canvas.fillPath('M-218 474V254Q0 214 218 254V474Z', createCylinderPaint('#c88c60'));
  drawMasonry(canvas, [0, 470, 420, 215]);
  canvas.strokePath(
    'M-221 256Q0 214 221 256M-220 316Q0 286 220 316M-220 388Q0 372 220 388',
    createCylinderPaint(STONE),
    5,
  );
}

function drawPortico(canvas: Canvas): void {
  drawWall(canvas, [0, 330, 300, 104], '#c8a480');
  drawCornice(canvas, [0, 228, 310, 5], STONE);
  canvas.fillRect(-160, 326, 320, 152, ['#241c2c', '#584040']);
  drawArcade(canvas, [0, 474, 56, 96], 1, { style: 'flat', frameColor: '#846850' });
  drawColumns(canvas, [0, 470, 280, 138], 6, '#6c5854');
  drawColumns(canvas, [0, 478, 352, 150], 8, '#d4c0ac');
  drawWall(canvas, [0, 329, 338, 26], STONE);
  drawCornice(canvas, [0, 322, 340, 2], STONE);
  drawPediment(canvas, [0, 300, 366, 84], STONE);
  drawCornice(canvas, [0, 304, 366, 6], STONE);
  canvas.fillPath(
    repeatPath(42, index => `M${-167 + index * 8} 304h4v4h-4Z`),
    lightenColor(STONE, 0.3),
  );
  for (const step of range(3)) drawCornice(canvas, [0, 481 + step * 5, 350 + step * 16, 4], STONE);
}
