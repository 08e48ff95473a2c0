import { range } from 'es-toolkit';

import { createCylinderPaint, drawArcade, drawBlock } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { spreadEvenly } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawCrowd, drawPavement, drawStreetLamp } from '../../drawing/street';
import { drawHouse } from '../../drawing/town';
import { drawTree } from '../../drawing/trees';

const CONCRETE = '#e8e4e0';
const ROOF_COLORS = ['#c8383c', '#2c7c88', '#384c7c', '#48885c'];
const WALL_COLORS = ['#f8f0e0', '#f4c448', '#d85444', '#68a8cc'];

export function drawHallgrimskirkja(canvas: Canvas): void {
  drawMountainRange(canvas, 440, 120, { color: '#64749c', haze: 0.45, hasSnow: true });
  drawPavement(canvas, 474, '#8c8c9c');
  for (const y of [456, 482]) {
    for (const x of spreadEvenly(-470, 470, y === 456 ? 22 : 16)) {
      if (Math.abs(x) > 190)
        drawHouse(
          canvas,
          [x, y, (y - 400) * 0.66, canvas.random.getNumber(26, 44)],
          canvas.random.pickItem(WALL_COLORS),
          canvas.random.pickItem(ROOF_COLORS),
        );
    }
  }
  canvas.drawGroup({ lighting: 'floodlit' }, () => drawChurch(canvas));
  ['#e84848', '#f8903c', '#f8d84c', '#50b068', '#4088d8', '#9460c0'].forEach((color, index) => {
    const stripe = index - 3;
    canvas.drawGroup({ lighting: 'floodlit' }, () =>
      canvas.fillPath(`M${stripe * 7} 484h7L${(stripe + 1) * 64} 660h-64Z`, [
        color,
        darkenColor(color, 0.4),
      ]),
    );
  });
  drawCrowd(canvas, [0, 540, 420, 46], 6);
  for (const x of [-190, 190]) drawStreetLamp(canvas, { x, y: 548, scale: 0.8 });
  for (const x of [-370, 380]) drawTree(canvas, [x, 560], 170, '#b89c38');
}

function drawChurch(canvas: Canvas): void {
  for (const step of range(15, -1, -1)) {
    const height = 34 + 250 * 0.77 ** step;
    for (const side of [-1, 1]) {
      const x = side * (27 + step * 9.5);
      canvas.fillPath(
        `M${x - 5} 482v${-height}l5-5l5 5V482Z`,
        createCylinderPaint(darkenColor(CONCRETE, side > 0 ? 0.14 : 0)),
      );
    }
  }
  for (const step of range(7)) drawBlock(canvas, [0, 190 - step * 11, 42 - step * 6, 13], CONCRETE);
  canvas.fillRect(-24, 186, 48, 298, {
    horizontal: ['#fffaf0', CONCRETE, darkenColor(CONCRETE, 0.15)],
  });
  canvas.strokePath('M0 114V90M-7 98H7', CONCRETE, 2.6);
  drawArcade(canvas, [0, 222, 40, 28], 3, { style: 'pointed', openingRatio: 0.45 });
  canvas.fillEllipse(0, 246, 10, 10, '#8c8898');
  canvas.strokePath('M0 238v8l5 3', '#fff4d0', 1.5);
  drawArcade(canvas, [0, 420, 20, 84], 1, { style: 'pointed' });
  drawArcade(canvas, [0, 484, 40, 46], 1, { style: 'pointed', frameColor: '#c4c0c4' });
}
