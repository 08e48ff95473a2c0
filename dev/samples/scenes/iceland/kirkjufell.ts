import type { Canvas } from '../../drawing/canvas';
import { setOpacity } from '../../drawing/color';
import { createRoughPath, spreadEvenly } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawGlow } from '../../drawing/sky';
import { drawRock } from '../../drawing/terrain';
import { drawGrass } from '../../drawing/vegetation';
import { drawWaterfall, drawWithReflection } from '../../drawing/water';
import { drawMossyCliff } from './mossyCliff';

export function drawKirkjufell(canvas: Canvas): void {
  drawWithReflection(canvas, 412, '#207888', () => {
    drawMountainRange(canvas, 412, 70, { color: '#586c90', haze: 0.5, hasSnow: true });
    drawPeak(canvas);
  });
  drawMossyCliff(
    canvas,
    '-460,450 -300,462 -60,486 -34,520 6,556 -460,572',
    '-460,430 -300,448 -130,466 -56,484 -200,488 -360,490 -460,520',
  );
  for (const [x, y, width, height] of [
    [-312, 570, 34, 88],
    [-262, 568, 18, 84],
    [-196, 566, 62, 84],
    [-110, 562, 40, 80],
  ])
    drawWaterfall(canvas, [x, y, width, height]);
  drawMossyCliff(
    canvas,
    '-460,596 -200,614 40,610 170,556 460,520 460,670 -460,670',
    '-460,604 -200,620 40,616 170,550 460,514 460,670 -460,670',
  );
  drawGrass(canvas, [330, 660, 280, 70], '#88a048');
  drawTent(canvas);
}

function drawPeak(canvas: Canvas): void {
  const outline = createRoughPath(
    canvas,
    '-300,414 -170,378 -90,322 -36,246 -6,186 12,164 40,160 58,178 84,240 130,312 210,372 360,414',
    3,
  );
  canvas.fillPath(outline, ['#a89474', '#849050', '#588844']);
  canvas.drawGroup({ clipPath: outline }, () => {
    for (const x of spreadEvenly(-190, 240, 22)) {
      canvas.fillPath(
        createRoughPath(
          canvas,
          `${x * 0.55},${canvas.random.getNumber(290, 350)} ${x * 1.2 + canvas.random.getNumber(6, 24)},414 ${x * 1.2},414`,
          3,
        ),
        canvas.random.pickItem(['#20383830', '#e8f0a028']),
      );
    }
    for (const [y, thickness] of [
      [172, 16],
      [199, 8],
      [219, 19],
      [254, 7],
      [274, 15],
      [308, 8],
    ]) {
      const ledge = `-140,${y + 12} 30,${y} 200,${y + 8}`;
      drawRock(canvas, {
        outline: `${ledge} 40,${y + thickness + 2} -140,${y + 14}`,
        paint: ['#484050', '#605858a0'],
        roughness: 4,
      });
      canvas.fillPath(
        createRoughPath(canvas, `${ledge} 20,${y - 4} -140,${y + 12}`, 4),
        setOpacity('#f4f8ff', (350 - y) / 240),
      );
    }
    canvas.fillPath(
      createRoughPath(canvas, '36,150 30,220 54,280 48,330 110,420 380,420 200,150', 6),
      '#14203c70',
    );
  });
}

function drawTent(canvas: Canvas): void {
  if (canvas.light.isDark) drawGlow(canvas, [235, 546], 90, '#ffb050');
  canvas.drawGroup({ x: 235, y: 564, lighting: 'floodlit' }, () => {
    canvas.fillPath('M-38 0Q-26-40 0-40Q30-40 44-4L8 4Z', { horizontal: ['#ffd860', '#ff9030'] });
    canvas.fillPath('M-26 1Q-20-26-10-28Q0-22 0 3Z', '#fff8d0');
    canvas.strokePath('M8 4Q8-30-2-40', '#c86828', 1.2);
  });
}
