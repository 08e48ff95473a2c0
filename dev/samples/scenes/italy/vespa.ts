import { createCylinderPaint, drawCornice, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { createArchPath, repeatPath } from '../../drawing/geometry';
import { drawPavement } from '../../drawing/street';
import { TERRACOTTA } from '../../drawing/town';
import { drawFoliage, drawThicket } from '../../drawing/vegetation';

const MINT = '#58c4b8';
const SHUTTER_GREEN = '#38745c';

export function drawVespa(canvas: Canvas): void {
  drawWall(canvas, [0, 450, 900, 550], '#f0a858');
  canvas.fillRect(-450, 396, 900, 54, ['#d8bc9c', '#a88c7c']);
  drawPavement(canvas, 448, '#b89c8c');
  drawDoor(canvas);
  for (const x of [-370, 110, 370])
    canvas.drawGroup({ x, y: 250 }, () => drawShutteredWindow(canvas));
  canvas.fillPath('M-450-100H450V250Z', '#48245030');
  for (const [x, y] of [
    [-260, 250],
    [-240, 180],
    [-170, 140],
    [-80, 130],
    [-10, 100],
  ]) {
    drawFoliage(canvas, [x + 8, y + 12, 120, 84], '#3f7a3c');
    drawFoliage(canvas, [x, y, 96, 64], '#e83c8c');
  }
  drawFoliage(canvas, [-236, 424, 76, 84], '#5a8c3a');
  canvas.fillPath('M-264 418h56l-9 50h-38Z', createCylinderPaint(TERRACOTTA));
  canvas.drawGroup({ x: 50, y: 490, scale: 1.25 }, () => drawScooter(canvas));
}

function drawDoor(canvas: Canvas): void {
  const outline = createArchPath([-130, 448, 124, 276]);
  canvas.strokePath(outline, '#f4e4c8', 24);
  canvas.fillPath(outline, ['#40241c', '#8c5030', '#70402c']);
  canvas.strokePath(
    'M-130 172V448M-180 250h38v76h-38ZM-118 250h38v76h-38ZM-180 352h38v76h-38ZM-118 352h38v76h-38Z',
    '#30181870',
    3,
  );
  for (const x of [-138, -122]) canvas.fillEllipse(x, 339, 4, 4, '#f0c058');
}

function drawShutteredWindow(canvas: Canvas): void {
  canvas.fillRect(-32, -110, 64, 110, ['#283450', '#6c94b0']);
  canvas.strokePath('M-32 0v-110h64V0M0 0v-110M-32-72h64', '#fff4e0', 4);
  for (const x of [-68, 36]) {
    canvas.fillRect(x, -112, 32, 112, [lightenColor(SHUTTER_GREEN, 0.15), SHUTTER_GREEN]);
    canvas.strokePath(
      repeatPath(15, index => `M${x + 4} ${-105 + index * 7}h24`),
      '#14302880',
      2,
    );
  }
  drawThicket(canvas, [0, -4, 66, 26], ['#e83838', '#5a8c3a']);
  drawCornice(canvas, [0, 12, 96, 13], TERRACOTTA);
}

function drawScooter(canvas: Canvas): void {
  const bodyPaint = [lightenColor(MINT, 0.5), MINT, darkenColor(MINT, 0.35)];
  canvas.fillEllipse(10, 0, 124, 8, '#24183850');
  for (const x of [-72, 62]) {
    canvas.fillEllipse(x, -22, 23, 23, '#242430');
    canvas.fillEllipse(x, -22, 14, 14, '#fff4e0');
    canvas.fillEllipse(x, -22, 8, 8, '#8c94a4');
  }
  canvas.fillPath(
    'M-44-122L-34-120Q-48-70-32-40Q-4-30 0-50L-2-76H70Q104-64 110-26H-40Q-66-34-60-66Z',
    bodyPaint,
  );
  canvas.fillPath('M18-26Q20-68 62-66T106-26Z', bodyPaint);
  canvas.fillPath('M-102-32Q-96-60-70-58T-42-28Q-70-40-102-32Z', bodyPaint);
  canvas.strokePath(
    'M-36-118Q-50-68-34-37Q-26-28 14-28M56-48h30M56-42h34M-34-130l10-22',
    '#f4f8fc',
    2,
  );
  canvas.fillPath('M-6-76q-2-14 14-14q30 6 60 0q12 2 10 14Z', ['#a8643c', '#58301c']);
  canvas.fillEllipse(-42, -126, 14, 9, bodyPaint);
  canvas.fillEllipse(-54, -126, 4, 8, '#fff8d8');
  canvas.fillEllipse(-23, -155, 4, 6, '#dce4ec');
  canvas.strokePath('M-32-126l20 3', '#382828', 5);
  canvas.fillRect(98, -56, 8, 8, '#e03830');
}
