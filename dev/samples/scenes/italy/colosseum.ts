import { range } from 'es-toolkit';

import { createCylinderPaint, drawArcade, drawMasonry } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { lightenColor, setOpacity } from '../../drawing/color';
import { createPolylinePath, createRoughPath, type Point } from '../../drawing/geometry';
import { drawCrowd, drawPavement } from '../../drawing/street';
import { drawRidge } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawCypress, drawStonePine } from '../../drawing/trees';
import { drawFlowers, drawThicket } from '../../drawing/vegetation';

const TRAVERTINE = '#ecc08a';
const BAY_ANGLE = Math.PI / 21;

export function drawColosseum(canvas: Canvas): void {
  drawRidge(canvas, { y: 395, height: 26, color: '#58806c', haze: 0.65 });
  canvas.drawGroup({ haze: 0.4 }, () => drawHouseRow(canvas, [0, 452, 900, 42], 38));
  canvas.drawGroup({ haze: 0.2 }, () => drawThicket(canvas, [0, 466, 900, 34]));
  drawPavement(canvas, 468, '#bc9c84');
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawRing(
      canvas,
      236,
      '#d49464',
      '-100,490 -100,262 110,266 112,276 160,280 162,292 204,298 208,316 232,326 236,474 150,486',
    );
    drawRing(
      canvas,
      250,
      TRAVERTINE,
      '-250,474 -248,226 -222,204 -170,186 -90,174 0,170 34,172 42,204 58,212 78,270 92,282 112,346 128,356 150,420 166,486 0,492 -150,487',
    );
  });
  drawStonePine(canvas, [-345, 500], 270);
  drawStonePine(canvas, [335, 492], 220);
  drawCypress(canvas, [275, 484], 110);
  drawCrowd(canvas, [0, 548, 640, 52], 16);
  drawThicket(canvas, [0, 650, 940, 74]);
  drawFlowers(canvas, [0, 655, 900, 55], 130, ['#f0587c', '#ffb0c0']);
}

/** One wall of the amphitheatre: a cylinder of `radius`, cut to its ruined `outline`. */
function drawRing(canvas: Canvas, radius: number, color: string, outline: string): void {
  const clipPath = createRoughPath(canvas, outline, 2);
  canvas.drawGroup({ clipPath }, () => {
    canvas.fillRect(-radius - 4, 160, radius * 2 + 8, 340, createCylinderPaint(color));
    drawMasonry(canvas, [0, 490, radius * 2, 320]);
    for (const y of [488, 408, 330]) drawTier(canvas, radius, y, color);
    for (const bay of range(-10, 11)) {
      const [x, y] = projectOnRing(radius, bay, 226);
      const width = Math.cos(bay * BAY_ANGLE) * 11;
      if (bay % 2 === 0) canvas.fillRect(x - width / 2, y - 14, width, 15, '#48303c');
      canvas.fillRect(x + width * 1.5, y - 38, width / 3, 62, '#50303030');
    }
    drawLedge(canvas, radius, 186, color);
  });
}

function drawTier(canvas: Canvas, radius: number, baseY: number, color: string): void {
  for (const bay of range(-10, 11)) {
    const [x, y] = projectOnRing(radius, bay, baseY);
    const width = Math.cos(bay * BAY_ANGLE) * radius * BAY_ANGLE;
    const height = y - projectOnRing(radius, bay, baseY - 54)[1];
    drawArcade(canvas, [x, y - 3, width, height], 1, { frameColor: '#fff0d050' });
    canvas.fillRect(
      x + width * 0.16,
      y - height + 6,
      width * 0.13,
      height - 9,
      setOpacity(color, 0.55),
    );
    canvas.fillRect(x + width * 0.43, y - height - 16, width * 0.14, height + 16, {
      horizontal: ['#fff4d890', '#40243070'],
    });
  }
  drawLedge(canvas, radius, baseY - 75, color);
}

function drawLedge(canvas: Canvas, radius: number, y: number, color: string): void {
  const traceRing = (ringY: number): string =>
    createPolylinePath(range(-11, 12).map(bay => projectOnRing(radius, bay, ringY)));
  canvas.strokePath(traceRing(y + 5), '#38203050', 5);
  canvas.strokePath(traceRing(y), createCylinderPaint(lightenColor(color, 0.3)), 6);
}

/** Rings above eye level curve down toward both ends. */
function projectOnRing(radius: number, bay: number, y: number): Point {
  const angle = bay * BAY_ANGLE;
  return [Math.sin(angle) * radius, y + (1 - Math.cos(angle)) * (430 - y) * 0.2];
}
