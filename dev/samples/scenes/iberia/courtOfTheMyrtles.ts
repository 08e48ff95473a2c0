import { range } from 'es-toolkit';

import { drawArcade, drawBattlements, drawRoof, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { createArchPath, drawSymmetric, repeatPath, spreadEvenly } from '../../drawing/geometry';
import { drawGlow } from '../../drawing/sky';
import { TERRACOTTA } from '../../drawing/town';
import { drawFoliage } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';

const CLAY = '#e8a068';
const PLASTER = '#fcecd0';

export function drawCourtOfTheMyrtles(canvas: Canvas): void {
  drawWithReflection(canvas, 400, '#287868', () => {
    drawWall(canvas, [0, 290, 230, 170], CLAY);
    drawBattlements(canvas, [0, 120, 234, 14], CLAY);
    drawArcade(canvas, [0, 190, 170, 26], 5, { openingRatio: 0.4 });
    drawWall(canvas, [0, 400, 900, 136], PLASTER);
    drawRoof(canvas, [0, 266, 900, 26], TERRACOTTA);
    canvas.strokePath(
      repeatPath(56, index => `M${index * 8 - 236} 272l24 34m0-34l-24 34`),
      '#b8845460',
      0.8,
    );
    const arches = spreadEvenly(-210, 210, 7)
      .map(x => createArchPath([x, 400, 50, 88]))
      .join('');
    canvas.strokePath(arches, '#e4bc88', 6);
    canvas.fillPath(arches, ['#58303c', '#c07848', '#e8a860']);
    drawGlow(canvas, [0, 376], 60, '#ffb858');
    canvas.drawGroup({ lighting: 'emissive' }, () =>
      canvas.fillPath(createArchPath([0, 400, 26, 56], 'pointed'), ['#f89838', '#ffe8a0']),
    );
  });
  drawSymmetric(canvas, () => {
    canvas.fillPath('M92 400H450V660H220Z', [PLASTER, '#b89c88']);
    canvas.strokePath('M92 400L220 660', '#fffaf0', 4);
    canvas.fillPath('M214 240L450 90V620L214 402Z', {
      horizontal: [darkenColor(PLASTER, 0.25), PLASTER],
    });
    canvas.fillPath('M206 244L450 96V66L206 234Z', darkenColor(TERRACOTTA, 0.2));
    for (const step of range(9)) {
      const scale = 1.16 ** step;
      drawFoliage(canvas, [50 + scale * 82, 304 + scale * 108, 50 * scale, 30 * scale], '#3f7a3c');
    }
  });
}
