import { range } from 'es-toolkit';

import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor, mixColors } from '../../drawing/color';
import { drawSymmetric } from '../../drawing/geometry';
import { drawGlow } from '../../drawing/sky';
import { drawPavement } from '../../drawing/street';
import { drawKimonoWalker } from './kimonoWalker';

export function drawFushimiInari(canvas: Canvas): void {
  canvas.fillRect(-450, -100, 900, 500, ['#142c28', '#386844', '#88ac58']);
  drawPavement(canvas, 380, '#a89488');
  drawGlow(canvas, [70, 350], 150, '#fff4c0');
  for (const depth of range(20, -1, -1)) {
    const scale = 2.85 * 0.85 ** depth;
    canvas.drawGroup({ x: depth ** 2 / 5.6, y: 372, scale }, () =>
      drawGate(
        canvas,
        mixColors('#d8341c', '#ffb040', depth / 25 + canvas.random.getNumber(0, 0.2)),
      ),
    );
  }
  drawKimonoWalker(canvas, { x: 16, y: 482, scale: 1.35 }, '#2c4c94', '#fff0e0');
  canvas.strokePath('M0-100V150', '#241c24', 2);
  drawGlow(canvas, [0, 178], 70, '#ffd888');
  canvas.fillRect(-14, 162, 28, 32, ['#fff4c8', '#ffc868']);
  canvas.strokePath('M-14 162v32h28v-32M-5 162v32M5 162v32', '#241c24', 2.2);
  canvas.fillPath('M-26 164Q-8 158 0 144Q8 158 26 164ZM-18 194h36l-8 7h-20Z', '#241c24');
}

function drawGate(canvas: Canvas, color: string): void {
  canvas.fillPath('M-170 150L170 162v-12L-170 143Z', '#48182838');
  canvas.fillRect(-200, -196, 400, 20, [darkenColor(color, 0.1), color, darkenColor(color, 0.5)]);
  canvas.fillRect(-230, -244, 460, 26, [color, darkenColor(color, 0.55)]);
  drawSymmetric(canvas, () => {
    canvas.fillPath('M140-222h25L180 150H152Z', {
      horizontal: [
        lightenColor(color, 0.25),
        color,
        darkenColor(color, 0.3),
        darkenColor(color, 0.6),
      ],
    });
    canvas.fillPath('M149 104h31l2 48q-16 5-32 0Z', { horizontal: ['#544850', '#181420'] });
  });
}
