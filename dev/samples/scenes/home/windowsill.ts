import { range } from 'es-toolkit';

import { createCylinderPaint, drawCornice } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import {
  createArchPath,
  createLensPath,
  drawSymmetric,
  repeatPath,
  spreadEvenly,
} from '../../drawing/geometry';
import { drawTree } from '../../drawing/trees';
import { GREEN_FOLIAGE } from '../../drawing/vegetation';
import { getSeason } from './seasons';
import { drawDomTower, drawGabledHouses } from './utrechtBuildings';

export function drawWindowsill(canvas: Canvas): void {
  const { foliage, flowers } = getSeason(canvas.month);
  canvas.drawGroup({ haze: 0.4 }, () => drawDomTower(canvas, { x: 110, y: 410, scale: 0.72 }));
  canvas.drawGroup({ haze: 0.25 }, () => {
    drawGabledHouses(canvas, [0, 480, 540, 150], 8);
    drawTree(canvas, [-220, 520], 260, canvas.random.pickItem(foliage));
  });
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawWindowFrame(canvas);
    drawSymmetric(canvas, () => drawCurtain(canvas));
    canvas.drawGroup({ isMirrored: canvas.month % 2 === 1 }, () => {
      drawCat(canvas, { x: -84, y: 482, scale: 1.08 });
      drawPottedPlant(canvas, { x: 160, y: 482 }, flowers);
    });
  });
}

function drawWindowFrame(canvas: Canvas): void {
  canvas.fillPath('M-450-100V660H450V-100ZM-250 20H250V470H-250Z', {
    radial: ['#88b0a4', '#6c988c', '#34585c'],
  });
  canvas.strokePath('M-244 26H244V470H-244ZM0 130V470M-244 130H244', '#b8b0a8', 16);
  canvas.strokePath('M-247 23H247V470H-247ZM-2 128V470M-244 128H244', '#fcf4e4', 10);
  canvas.fillPath('M-270 466H270L300 496H-300Z', ['#fff8e8', '#e4d0b4']);
  drawCornice(canvas, [0, 510, 600, 14], '#d8c4a8');
  for (const x of spreadEvenly(-200, 200, 18))
    canvas.fillPath(createArchPath([x, 660, 18, 116]), createCylinderPaint('#e4dccc'));
}

function drawCurtain(canvas: Canvas): void {
  const folds = range(11).map(index => (index % 2 ? '#f0b848' : '#b87428'));
  canvas.fillPath('M190-100Q210 200 310 350Q280 460 290 600H400Q390 450 370 350Q420 150 420-100Z', {
    horizontal: folds,
  });
  canvas.strokePath('M306 348q34 14 68 0', '#783c24', 8);
}

function drawCat(canvas: Canvas, placement: Placement): void {
  const outline =
    'M-44 0Q-66-40-36-88Q-24-104-26-116Q-38-132-29-150L-30-178L-10-162Q2-165 12-162L32-177L31-149Q40-130 26-114Q28-98 38-82Q66-36 44 0Z';
  canvas.drawGroup(placement, () => {
    canvas.fillEllipse(6, 1, 64, 7, '#38243038');
    canvas.fillPath('M24-14Q84-16 80 34Q78 62 54 68Q42 66 48 56Q66 50 64 30Q64 2 20 2Z', [
      '#d87c34',
      '#a85428',
    ]);
    canvas.fillPath(outline, { horizontal: ['#fcc070', '#e8903c', '#b05828'] });
    canvas.drawGroup({ clipPath: outline }, () =>
      drawSymmetric(canvas, () => {
        canvas.fillPath(
          repeatPath(6, index => createLensPath([26 + index * 2, -96 + index * 16], 46, 6, 0.4)),
          '#8c401c70',
        );
        canvas.fillPath(createLensPath([7, -146], 30, 4, 1.5), '#8c401c70');
        canvas.fillPath('M17-160L28-170V-152Z', '#8c401c60');
      }),
    );
    canvas.strokePath('M-32-130l-22-5M-32-126l-23 2M33-130l22-5M33-126l23 2', '#fff8ecc0', 0.8);
  });
}

function drawPottedPlant(canvas: Canvas, placement: Placement, flowerColors: string[]): void {
  canvas.drawGroup(placement, () => {
    for (const rotation of spreadEvenly(-50, 50, 9)) {
      canvas.drawGroup({ y: -40, rotation }, () =>
        canvas.fillPath(
          createLensPath([0, -40], canvas.random.getNumber(80, 116), 14, Math.PI / 2),
          createCylinderPaint(canvas.random.pickItem(GREEN_FOLIAGE)),
        ),
      );
    }
    for (const rotation of spreadEvenly(-30, 30, flowerColors.length * 2)) {
      canvas.drawGroup({ y: -40, rotation, scale: canvas.random.getNumber(0.85, 1.1) }, () => {
        canvas.strokePath('M0 0V-108', '#4c8440', 2);
        canvas.fillPath(
          'M-9-130l5 6l4-8l4 8l5-6Q14-104 0-104T-9-130Z',
          createCylinderPaint(canvas.random.pickItem(flowerColors)),
        );
      });
    }
    canvas.fillEllipse(6, 0, 34, 5, '#38243038');
    canvas.fillPath('M-30-52H30Q34-14 20 0H-20Q-34-14-30-52Z', createCylinderPaint('#f4f4f8'));
    canvas.strokePath(
      'M-30-44H30M-25-9H25M-28-26l7-9l7 16l7-16l7 16l7-16l7 16l7-16l7 9',
      '#2c58a8',
      2.4,
    );
  });
}
