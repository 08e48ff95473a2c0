import { range } from 'es-toolkit';

import type { Canvas } from '../../drawing/canvas';
import {
  createPolylinePath,
  createRoughPath,
  type Point,
  spreadEvenly,
} from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawMist } from '../../drawing/sky';
import { drawBoulders, drawRidge, drawRock } from '../../drawing/terrain';
import { drawConifer, drawTree } from '../../drawing/trees';
import { drawWaterfall, drawWithReflection } from '../../drawing/water';

export function drawYosemiteValley(canvas: Canvas): void {
  drawWithReflection(canvas, 484, '#28747c', () => {
    drawMountainRange(canvas, 380, 100, { color: '#8490ac', haze: 0.62, hasSnow: true });
    canvas.drawGroup({ haze: 0.48 }, () =>
      drawRock(canvas, {
        outline:
          '-90,420 -30,330 -12,310 -8,240 -14,234 14,230 40,238 62,256 78,286 150,340 180,420',
        paint: { horizontal: ['#f8e8d4', '#d8ccc4', '#646c94'] },
        roughness: 2,
      }),
    );
    drawRidge(canvas, { y: 378, height: 10, color: '#38706c', haze: 0.55 });
    drawMist(canvas, 400, 140);
    canvas.drawGroup({ haze: 0.28 }, () =>
      drawRock(canvas, {
        outline: '40,470 110,350 140,270 176,210 204,236 250,166 290,196 350,140 460,120 460,470',
        paint: ['#c4b8b4', '#70789c', '#384c64'],
        roughness: 6,
      }),
    );
    canvas.drawGroup({ haze: 0.16 }, () => {
      drawRock(canvas, {
        outline: '120,480 150,340 186,322 230,306 330,250 460,240 460,480',
        paint: ['#9c989c', '#38445c'],
      });
      drawWaterfall(canvas, [186, 440, 13, 118]);
    });
    canvas.drawGroup({ haze: 0.1 }, () => {
      drawRock(canvas, {
        outline: '-300,480 -240,140 -140,146 -104,176 -94,280 -74,380 0,480',
        paint: ['#94909c', '#505c7c'],
      });
      drawRock(canvas, {
        outline: '-460,110 -300,116 -190,128 -140,146 -132,250 -112,380 -80,480 -460,480',
        paint: ['#fce8c8', '#d8c0a8', '#7c7c8c'],
      });
    });
    for (const [x, top] of [
      [-360, 150],
      [-270, 200],
      [-196, 170],
    ]) {
      canvas.fillPath(
        createRoughPath(
          canvas,
          `${x},${top} ${x + 22},${top + 90} ${x + 56},480 ${x - 14},480 ${x + 4},${top + 150} ${x},${top}`,
          5,
        ),
        '#54487034',
      );
    }
    drawMist(canvas, 460, 110, 0.7);
    for (const [y, height, haze] of [
      [456, 40, 0.42],
      [472, 52, 0.26],
      [487, 64, 0.08],
    ]) {
      canvas.drawGroup({ haze }, () => {
        const treetops = range(-450, 456, 3).map((x, index): Point => [
          x,
          y - (index % 2) * canvas.random.getNumber(10, 28),
        ]);
        canvas.fillPath(`${createPolylinePath(treetops)}V490H-450Z`, '#1c403c');
        for (const x of spreadEvenly(-450, 450, 32))
          drawConifer(
            canvas,
            [x + canvas.random.getNumber(-8, 8), y],
            height * canvas.random.getNumber(0.6, 1.1) * (0.7 + Math.abs(x) / 500),
          );
      });
    }
    for (const x of [-250, -214, -130, 110, 250, 284])
      drawTree(
        canvas,
        [x, 486],
        canvas.random.getNumber(40, 62),
        canvas.random.pickItem(['#d8a838', '#c88434']),
      );
  });
  drawBoulders(canvas, [0, 660, 900, 90], 16, '#a09c9c');
  for (const [x, height] of [
    [-420, 340],
    [-350, 230],
    [410, 360],
    [336, 220],
  ])
    drawConifer(canvas, [x, 630], height);
}
