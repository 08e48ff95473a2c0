import { range } from 'es-toolkit';

import { drawArcade, drawBlock, drawRoof, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { drawMountainRange } from '../../drawing/mountains';
import { drawGlow } from '../../drawing/sky';
import { drawBoulders, drawGround } from '../../drawing/terrain';
import { drawGrass } from '../../drawing/vegetation';

const WHITE = '#fcf8f0';
const RED = '#d8383c';

export function drawCountryChurch(canvas: Canvas): void {
  drawMountainRange(canvas, 450, 190, { color: '#485c88', haze: 0.2, hasSnow: true });
  drawGround(canvas, 450, '#88984c');
  drawGlow(canvas, [-40, 470], 170, '#c8903c');
  canvas.fillPath('M-70 486Q-120 540-60 580T-120 660H20Q50 600-20 566T-48 486Z', [
    '#f8e0b0',
    '#787068',
  ]);
  canvas.drawGroup({ y: 486, lighting: 'floodlit' }, () => {
    drawWall(canvas, [60, 0, 170, 66], darkenColor(WHITE, 0.14));
    canvas.fillPath('M-60-128H118L154-64H-10Z', [RED, darkenColor(RED, 0.25)]);
    drawArcade(canvas, [70, -18, 136, 34], 4, { openingRatio: 0.42, frameColor: WHITE });
    canvas.fillPath('M-116 0V-66L-60-128L-4-66V0Z', [darkenColor(WHITE, 0.15), WHITE]);
    canvas.strokePath('M-122-61L-60-130L2-61', RED, 5);
    drawBlock(canvas, [-60, 0, 46, 168], WHITE);
    drawRoof(canvas, [-60, -168, 56, 84], RED);
    canvas.strokePath('M-60-250v-22m-7 8h14', WHITE, 2.4);
    for (const [y, height] of [
      [0, 40],
      [-76, 24],
      [-132, 22],
    ])
      drawArcade(canvas, [-64, y, height * 0.9, height], 1, { frameColor: RED });
  });
  canvas.strokePath(
    `M-450 490H-130M170 490H450${[...range(-450, -128, 16), ...range(170, 450, 16)].map(x => `M${x} 504v-22`).join('')}`,
    WHITE,
    2.4,
  );
  for (const x of [-300, 260]) {
    drawBoulders(canvas, [x, 620, 320, 90], 7, '#686c7c');
    drawGrass(canvas, [x, 660, 360, 140], '#a8a858');
  }
}
