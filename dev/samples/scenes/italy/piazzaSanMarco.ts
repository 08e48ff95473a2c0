import {
  createCylinderPaint,
  drawArcade,
  drawBattlements,
  drawBlock,
  drawColumns,
  drawCornice,
  drawCupola,
  drawDome,
  drawRoof,
  drawStatue,
  drawWall,
} from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { createArchPath, pickPoint, spreadEvenly } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawCrowd, drawPavement, drawStreetLamp } from '../../drawing/street';

const STONE = '#f6e4cc';
const BRICK = '#c8644c';

export function drawPiazzaSanMarco(canvas: Canvas): void {
  drawPavement(canvas, 466, '#b0a0a4');
  canvas.drawGroup({ haze: 0.12 }, () => drawDogesPalace(canvas));
  canvas.drawGroup({ x: -74, y: 470, haze: 0.05 }, () => drawBasilica(canvas));
  drawCampanile(canvas);
  drawWall(canvas, [-385, 490, 230, 170], '#dcc8b0');
  for (const y of [366, 420, 486]) {
    drawArcade(canvas, [-385, y, 220, 38], 10);
    drawCornice(canvas, [-385, y - 45, 236, 5], STONE);
  }
  canvas.strokePath(
    'M-110 474L-330 660M-100 474L-296 660M60 474L250 660M70 474L284 660',
    '#fff8ec80',
    3,
  );
  drawCrowd(canvas, [0, 540, 640, 56], 12);
  drawStreetLamp(canvas, { x: -216, y: 566, scale: 1.15 });
  drawBirds(canvas, [-90, 200]);
  for (let index = 0; index < 26; index++) {
    const [x, y] = pickPoint(canvas, [30, 640, 560, 100]);
    canvas.drawGroup({ x, y, scale: (y - 450) / 150, isMirrored: index % 2 === 0 }, () =>
      canvas.fillPath('M-11-3L-2-8L2-9Q2-14 6-13L9-11L6-10Q8-2 1-1V2H0V-1Z', [
        '#8890a8',
        '#40445c',
      ]),
    );
  }
}

function drawBasilica(canvas: Canvas): void {
  for (const [x, y, width] of [
    [-96, -138, 62],
    [96, -138, 62],
    [0, -156, 88],
  ]) {
    canvas.fillRect(x - width * 0.46, y, width * 0.92, 50, createCylinderPaint('#b8b8bc'));
    drawDome(canvas, [x, y, width, width * 0.64], '#bcc8d0');
    drawCupola(canvas, { x, y: y - width * 0.62, scale: 0.52 }, '#c8d0d4');
  }
  drawWall(canvas, [0, 0, 310, 112], STONE);
  for (const x of [-122, -66, 66, 122, 0]) {
    canvas.drawGroup({ x, scale: x === 0 ? 1.26 : 1 }, () => {
      canvas.fillPath('M-28-104Q-26-128-8-132L0-146L8-132Q26-128 28-104Z', STONE);
      canvas.fillPath(
        createArchPath([0, -82, 42, 43]),
        x === 0 ? ['#28406c', '#4870a0'] : ['#c88828', '#f8d878'],
      );
      canvas.fillPath(createArchPath([0, 0, 46, 66]), ['#b87828', '#f4cc68', '#8c6c68', '#a8887c']);
      drawArcade(canvas, [0, 0, 34, 36], 1);
      drawColumns(canvas, [0, 0, 84, 40], 2, STONE);
    });
  }
  drawCornice(canvas, [0, -74, 316, 5], STONE);
  for (const x of [-152, -94, -37, 37, 94, 152])
    drawCupola(canvas, { x, y: -112, scale: 0.5, scaleY: 0.8 }, STONE);
}

function drawCampanile(canvas: Canvas): void {
  drawBlock(canvas, [150, 486, 60, 256], BRICK);
  canvas.fillPath(
    spreadEvenly(123, 163, 4)
      .map(x => createArchPath([x, 470, 5, 228]))
      .join(''),
    '#58243048',
  );
  drawBlock(canvas, [150, 232, 64, 38], STONE);
  drawArcade(canvas, [143, 226, 44, 24], 4);
  drawBlock(canvas, [150, 194, 56, 30], BRICK);
  for (const y of [234, 196, 166]) drawCornice(canvas, [150, y, 68, 4], STONE);
  drawRoof(canvas, [150, 162, 56, 72], '#58a48c');
  drawStatue(canvas, { x: 150, y: 93, scale: 0.5 }, '#f8c848');
}

function drawDogesPalace(canvas: Canvas): void {
  drawWall(canvas, [300, 470, 320, 136], '#f4c4ac');
  drawBattlements(canvas, [300, 334, 320, 7], STONE);
  drawWall(canvas, [300, 470, 320, 72], STONE);
  drawArcade(canvas, [300, 380, 300, 26], 6, {
    style: 'pointed',
    openingRatio: 0.28,
    frameColor: STONE,
  });
  drawArcade(canvas, [300, 432, 320, 27], 26, { style: 'pointed' });
  drawArcade(canvas, [300, 470, 320, 31], 13, { style: 'pointed', openingRatio: 0.72 });
}
