import type { Canvas } from '../../drawing/canvas';
import { spreadEvenly } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawPerson } from '../../drawing/street';
import { drawGround, drawRock } from '../../drawing/terrain';
import { drawGrass } from '../../drawing/vegetation';
import { drawRainbow, drawRapids, drawSpray, drawWaterfall } from '../../drawing/water';
import { drawMossyCliff } from './mossyCliff';

const BASALT = ['#54484c', '#242838'];

export function drawGullfoss(canvas: Canvas): void {
  drawMountainRange(canvas, 250, 90, { color: '#6c84a4', haze: 0.45, hasSnow: true });
  canvas.drawGroup({ haze: 0.25 }, () => drawGround(canvas, 250, '#9ca050'));
  canvas.fillPath('M-130 252Q-220 262-250 284L-300 420H300L120 284Q-40 264-80 252Z', [
    '#a8d8e8',
    '#3888a4',
    '#5cacc0',
  ]);
  canvas.drawGroup({ clipPath: 'M-250 284L-300 420H300L120 284Z' }, () =>
    drawRapids(canvas, 284, '#3c94b0'),
  );
  for (const [x, y] of [
    [-90, 282],
    [-60, 312],
  ]) {
    canvas.drawGroup({ x, y, skewY: 3 }, () => drawCascade(canvas, 400, 24, 4));
  }
  drawRapids(canvas, 440, '#28788c');
  canvas.drawGroup({ y: 376, skewY: -8 }, () => drawCascade(canvas, 560, 110, 4));
  drawMossyCliff(
    canvas,
    '-460,276 -260,272 -236,320 -250,372 -214,430 -240,560 -220,670 -460,670',
    '-460,262 -258,266 -238,310 -262,366 -222,424 -330,440 -460,420',
  );
  drawMossyCliff(
    canvas,
    '460,272 90,284 110,326 190,356 176,420 206,500 170,570 200,670 460,670',
    '460,258 86,278 112,310 196,346 320,372 460,380',
  );
  drawSpray(canvas, [0, 496, 380, 22]);
  drawRainbow(canvas, [130, 550], 150);
  drawMossyCliff(
    canvas,
    '-460,490 -190,512 -120,530 -100,590 -40,670 -460,670',
    '-460,482 -190,506 -118,526 -190,570 -260,670 -460,670',
  );
  drawGrass(canvas, [-350, 640, 240, 120], '#90a040');
  drawPerson(canvas, { x: -172, y: 524, scale: 1.2 }, '#f0b028');
  drawPerson(canvas, { x: -190, y: 524, scale: 1.3 }, '#d83c38');
}

function drawCascade(canvas: Canvas, width: number, height: number, streamCount: number): void {
  const half = width / 2;
  drawRock(canvas, {
    outline: `${-half},${height} ${-half},2 ${half},2 ${half},${height}`,
    paint: BASALT,
  });
  for (const x of spreadEvenly(-half, half, streamCount)) {
    const streamWidth = (width / streamCount) * canvas.random.getNumber(0.66, 1.1);
    drawWaterfall(canvas, [x, height, streamWidth, height * canvas.random.getNumber(1, 1.06)]);
  }
}
