import { createCylinderPaint } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { spreadEvenly } from '../../drawing/geometry';
import { drawMist } from '../../drawing/sky';
import { drawBoulders, drawGround, drawRock } from '../../drawing/terrain';
import { drawFoliage } from '../../drawing/vegetation';

const CLIFF = { horizontal: ['#f8945c', '#d85c38', '#8c3838'] };

export function drawMonumentValley(canvas: Canvas): void {
  for (const x of [-400, -60, 60, 330]) {
    canvas.drawGroup({ haze: 0.66 }, () =>
      drawButte(canvas, {
        x,
        y: 412,
        scale: canvas.random.getNumber(0.3, 0.7),
        scaleY: canvas.random.getNumber(0.14, 0.24),
      }),
    );
  }
  drawGround(canvas, 408, '#dc7c48');
  drawMist(canvas, 410, 50);
  canvas.drawGroup({ haze: 0.26 }, () => drawButte(canvas, { x: 170, y: 424, scale: 0.62 }));
  canvas.drawGroup({ haze: 0.12 }, () =>
    drawButte(canvas, { x: 410, y: 446, scale: 1.1, scaleY: 0.85 }),
  );
  drawButte(canvas, { x: -90, y: 452, scale: 1.08 });
  canvas.fillPath('M130 436Q190 456 90 492T-80 660H150Q40 560 140 502T138 436Z', [
    '#f8c890',
    '#d89060',
  ]);
  drawCamper(canvas);
  for (const y of spreadEvenly(470, 660, 26)) {
    const width = (y - 440) * canvas.random.getNumber(0.2, 0.36);
    const x = canvas.random.pickItem([
      canvas.random.getNumber(-450, -110),
      canvas.random.getNumber(210, 450),
    ]);
    canvas.fillEllipse(x + width / 3, y - 1, width * 0.7, width / 10, '#40183038');
    drawFoliage(canvas, [x, y, width, width * 0.5], canvas.random.pickItem(['#8c9c64', '#b0a458']));
  }
  drawBoulders(canvas, [-310, 640, 300, 90], 7, '#c86440');
}

function drawButte(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-100 4L340 18L180-6Z', '#48204038');
    drawRock(canvas, {
      outline: '-72,-86 -66,-214 -52,-232 10,-236 34,-224 42,-150 46,-86',
      paint: CLIFF,
      roughness: 3,
    });
    drawRock(canvas, {
      outline: '38,-86 42,-130 54,-134 56,-208 65,-210 72,-140 78,-86',
      paint: CLIFF,
      roughness: 2,
    });
    drawRock(canvas, {
      outline: '-220,4 -150,-28 -142,-42 -74,-96 0,-102 80,-94 134,-46 142,-30 216,4 0,10',
      paint: CLIFF,
      roughness: 3,
      hasStrata: true,
    });
  });
}

function drawCamper(canvas: Canvas): void {
  canvas.drawGroup({ x: 86, y: 516, lighting: 'floodlit' }, () => {
    canvas.fillEllipse(8, 0, 26, 3, '#38183060');
    canvas.fillPath('M-14 0v-6h6v6ZM8 0v-6h6v6Z', '#242030');
    canvas.fillPath('M-16-18l2-12q14-5 28 0l2 12Z', '#fff8e8');
    canvas.fillRect(-16, -18, 32, 14, createCylinderPaint('#30a8a8'));
    canvas.fillRect(-10, -28, 20, 8, '#344860');
    canvas.fillRect(-17, -6, 34, 2.4, '#fff8e8');
    for (const x of [-12, 12]) canvas.fillEllipse(x, -11, 1.5, 2, '#ff4838');
  });
}
