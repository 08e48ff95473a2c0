import { range } from 'es-toolkit';

import {
  createCylinderPaint,
  drawArcade,
  drawBlock,
  drawCupola,
  drawDome,
} from '../../drawing/architecture';
import { drawRiverBoat } from '../../drawing/boats';
import type { Canvas } from '../../drawing/canvas';
import { createPolylinePath, type Point } from '../../drawing/geometry';
import { drawRidge } from '../../drawing/terrain';
import { drawHouseRow, TERRACOTTA } from '../../drawing/town';
import { drawFoliage } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';

const IRON = '#485874';
const RIBEIRA_COLORS = ['#f4c040', '#d84c3c', '#f8ecd8', '#4c8cc4', '#f0a078', '#f8ecd8'];

export function drawDomLuisBridge(canvas: Canvas): void {
  drawWithReflection(canvas, 456, '#246c8c', () => {
    drawRidge(canvas, { y: 372, height: 26, color: '#4c7468', haze: 0.62 });
    canvas.drawGroup({ haze: 0.5 }, () => drawHouseRow(canvas, [0, 456, 600, 26], 22));
    canvas.drawGroup({ haze: 0.3 }, () => {
      drawBlock(canvas, [-340, 250, 26, 90], '#e0ccac');
      drawCupola(canvas, { x: -340, y: 160 }, '#e0ccac');
      canvas.fillRect(310, 190, 70, 60, createCylinderPaint('#f8f0e0'));
      drawDome(canvas, [345, 190, 74, 30], TERRACOTTA);
    });
    for (const row of range(6)) {
      for (const side of [-1, 1]) {
        const width = 170 + row * 16;
        canvas.drawGroup({ haze: 0.3 - row * 0.055 }, () => {
          drawFoliage(canvas, [side * (462 - width), 296 + row * 38, 60, 56], '#3f7a3c');
          drawHouseRow(
            canvas,
            [side * (460 - width / 2), 268 + row * 38, width, 48],
            36,
            RIBEIRA_COLORS,
          );
        });
      }
    }
    canvas.drawGroup({ lighting: 'floodlit' }, () =>
      drawIronwork(canvas, canvas.light.isDark ? '#ffe0a0' : IRON),
    );
  });
  drawRiverBoat(canvas, { x: 150, y: 500, scale: 0.55, isMirrored: true });
  drawRiverBoat(canvas, { x: -70, y: 556, scale: 1.1 });
}

function drawIronwork(canvas: Canvas, color: string): void {
  const traceArch = (crownY: number, footY: number): Point[] =>
    range(-14, 15).map(step => [step * 16, crownY + (footY - crownY) * (step / 14) ** 2]);
  const [upperChord, lowerChord] = [traceArch(238, 396), traceArch(260, 446)];
  canvas.strokePath(createPolylinePath(upperChord) + createPolylinePath(lowerChord), color, 5);
  canvas.strokePath(
    createPolylinePath(upperChord.flatMap((point, index) => [point, lowerChord[index]])),
    color,
    1.4,
  );
  canvas.strokePath(
    createPolylinePath(lowerChord.flatMap((point, index) => [point, upperChord[index]])),
    color,
    1.4,
  );
  for (const x of [-228, -140, -62, 62, 140, 228]) {
    canvas.strokePath(
      `M${x - 3} 238L${x - 6} 432M${x + 3} 238L${x + 6} 432${createPolylinePath(range(20).map(step => [x + (step % 2 ? 4 : -4), 240 + step * 10]))}`,
      color,
      1.3,
    );
  }
  for (const [y, halfWidth] of [
    [226, 456],
    [424, 232],
  ]) {
    canvas.strokePath(`M${-halfWidth} ${y}H${halfWidth}m0 12H${-halfWidth}`, color, 3.4);
    canvas.strokePath(
      createPolylinePath(
        range(-halfWidth, halfWidth + 1, 8).map((x, index) => [x, y + (index % 2) * 12]),
      ),
      color,
      1.4,
    );
  }
  for (const x of [-232, 232]) drawBlock(canvas, [x, 458, 34, 62], '#c8b498');
  for (const x of [-84, -40]) {
    canvas.fillRect(x - 21, 209, 42, 14, ['#fff0b0', '#f8c020']);
    drawArcade(canvas, [x, 218, 38, 6], 5, { style: 'flat', openingRatio: 0.75 });
  }
}
