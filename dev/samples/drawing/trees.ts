import { range } from 'es-toolkit';

import type { Canvas, Placement } from './canvas';
import { darkenColor } from './color';
import {
  createLensPath,
  createPolylinePath,
  createRoughPath,
  pickPoint,
  type Point,
  repeatPath,
} from './geometry';
import { AUTUMN_FOLIAGE, drawFoliage, GREEN_FOLIAGE } from './vegetation';

export function drawTree(canvas: Canvas, [x, y]: Point, height: number, color: string): void {
  canvas.drawGroup({ x, y, scale: height / 200 }, () => {
    canvas.fillEllipse(22, 0, 66, 6, '#14203038');
    drawFoliage(canvas, [4, -84, 130, 96], darkenColor(color, 0.2));
    canvas.fillPath(
      'M-9 0Q-3-30-5-62L-36-104L-32-106L-2-78L2-130H6L6-74L36-104L38-100L6-56Q4-24 11 0Z',
      { horizontal: ['#7c5c44', '#30242c'] },
    );
    for (const [crownX, crownY] of [
      [0, -140],
      [-36, -112],
      [40, -110],
      [-56, -72],
      [54, -70],
    ]) {
      drawFoliage(
        canvas,
        [
          crownX + canvas.random.getNumber(-6, 6),
          crownY,
          canvas.random.getNumber(66, 88),
          canvas.random.getNumber(48, 62),
        ],
        color,
      );
    }
  });
}

export function drawStonePine(canvas: Canvas, [x, y]: Point, height: number): void {
  canvas.drawGroup({ x, y, scale: height / 260 }, () => {
    canvas.fillPath(
      'M-6 0Q4-90-3-160L-58-212H-52L0-174L-8-220H-3L6-178L54-214H60L7-160Q13-80 7 0Z',
      { horizontal: ['#94603c', '#38242c'] },
    );
    for (const [crownX, crownY] of [
      [-24, -222],
      [30, -220],
      [-62, -200],
      [66, -200],
      [0, -202],
    ]) {
      drawFoliage(canvas, [crownX, crownY, 96, 38], '#3c7040');
    }
  });
}

export function drawCypress(canvas: Canvas, [x, y]: Point, height: number): void {
  canvas.drawGroup({ x, y, scale: height / 150 }, () => {
    canvas.fillPath('M-4 0L86 12L6-3Z', '#14243040');
    canvas.fillPath(
      createRoughPath(canvas, '-3,0 -12,-12 -15,-50 -9,-105 0,-150 9,-105 15,-50 12,-12 3,0', 2),
      { horizontal: ['#54823c', '#24503a', '#142c30'] },
    );
    canvas.fillPath(
      repeatPath(36, () => createLensPath(pickPoint(canvas, [-3, -14, 14, 96]), 10, 2, 1.45)),
      '#8cac5048',
    );
  });
}

export function drawConifer(canvas: Canvas, [x, y]: Point, height: number): void {
  const traceSide = (direction: number): Point[] =>
    range(1, 15).flatMap((tier): Point[] => {
      const reach = direction * height * tier * canvas.random.getNumber(0.01, 0.016);
      const tierY = y - height + (tier * height) / 15;
      return [
        [x + reach, tierY + height / 50],
        [x + reach * 0.42, tierY],
      ];
    });
  const litSide = traceSide(-1);
  canvas.fillRect(x - height / 80, y - height / 5, height / 40, height / 5, '#382828');
  canvas.fillPath(createPolylinePath([[x, y - height], ...litSide, ...traceSide(1).reverse()]), [
    '#1f4c44',
    '#122c34',
  ]);
  canvas.fillPath(
    createPolylinePath([[x, y - height], ...litSide, ...traceSide(-0.25).reverse()]),
    ['#588c4c', '#25543f'],
  );
}

export function drawPalm(canvas: Canvas, [x, y]: Point, height: number): void {
  canvas.drawGroup({ x, y: y - height, scale: height / 200 }, () => {
    canvas.fillPath('M-2 0Q-14 100-10 200H0Q-7 100 3 0Z', { horizontal: ['#a07c54', '#44302c'] });
    for (const isMirrored of [false, true]) {
      for (const angle of [-68, -42, -16, 12, 42]) {
        canvas.drawGroup(
          {
            rotation: (angle + canvas.random.getNumber(-7, 7)) * (isMirrored ? -1 : 1),
            isMirrored,
          },
          () => {
            const leaflets = repeatPath(16, index =>
              createLensPath([4 + index * 4, (index - 6) ** 2 / 5 - 3], 19 - index * 0.6, 2.6, 1.1),
            );
            canvas.fillPath(leaflets, canvas.random.pickItem(GREEN_FOLIAGE));
          },
        );
      }
    }
  });
}

/** A maple branch that grows to the right from its origin. */
export function drawMapleBranch(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.strokePath(
      'M0 0Q110 50 270 52M70 26Q110 80 170 112M130 42Q180 10 230 4M20 8Q30 70 70 120',
      '#38202a',
      3,
    );
    for (const [twigX, twigY] of [
      [30, 20],
      [110, 36],
      [190, 14],
      [250, 56],
      [150, 100],
      [60, 104],
      [170, 56],
    ]) {
      for (let index = 0; index < 17; index++) {
        canvas.drawGroup(
          {
            x: twigX + canvas.random.getNumber(-38, 38),
            y: twigY + canvas.random.getNumber(-24, 24),
            rotation: canvas.random.getNumber(110, 250),
            scale: canvas.random.getNumber(0.6, 1.1),
          },
          () =>
            canvas.fillPath(
              'M0 5L-9 8L-5 2L-14-4L-5-4L-8-13L-2-7L0-18L2-7L8-13L5-4L14-4L5 2L9 8Z',
              canvas.random.pickItem(AUTUMN_FOLIAGE),
            ),
        );
      }
    }
  });
}
