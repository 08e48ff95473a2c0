import { range } from 'es-toolkit';

import type { Canvas } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { createRoughPath } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawPerson } from '../../drawing/street';
import { drawBoulders, drawRock } from '../../drawing/terrain';
import { drawSpray, drawWithReflection } from '../../drawing/water';
import { drawMossyCliff } from './mossyCliff';

const SEA_STACKS = [
  '10,394 24,320 38,296 46,222 58,262 66,250 78,330 96,394',
  '116,392 128,330 140,284 150,314 160,300 178,392',
  '204,390 214,350 224,326 240,390',
];

export function drawReynisfjara(canvas: Canvas): void {
  drawWithReflection(canvas, 384, '#34788c', () => {
    canvas.drawGroup({ haze: 0.22 }, () => {
      for (const outline of SEA_STACKS)
        drawRock(canvas, { outline, paint: { horizontal: ['#54546c', '#1c2030'] } });
    });
  });
  drawSpray(canvas, [120, 388, 260, 5]);
  for (const y of [408, 432])
    canvas.fillPath(
      createRoughPath(canvas, `-40,${y} 200,${y - 2} 460,${y + 24} 200,${y + 8} -40,${y}`, 3),
      ['#ffffffe0', '#ffffff30'],
    );
  const shore = '-460,420 -100,436 40,462 110,500 300,530 460,590';
  for (const [y, color] of [
    [-22, '#ffffff48'],
    [-11, '#fffffff0'],
    [4, '#8490a8'],
  ] as const) {
    canvas.drawGroup({ x: -y * 2, y }, () =>
      canvas.fillPath(`${createRoughPath(canvas, shore, 9)}V700H-520Z`, color),
    );
  }
  canvas.drawGroup({ y: 16 }, () =>
    canvas.fillPath(`${createRoughPath(canvas, shore, 4)}V660H-460Z`, ['#444860', '#14141f']),
  );
  drawMossyCliff(
    canvas,
    '-460,30 -330,70 -230,140 -170,230 -130,350 -96,452 -460,480',
    '-460,20 -330,62 -226,134 -186,200 -280,190 -460,200',
  );
  for (const row of range(4)) {
    for (const x of range(-460, -150 + row * 22, 19)) {
      const height = (-60 - x) ** 0.6 * (6.4 - row * 1.7) * canvas.random.getNumber(0.72, 1.2);
      const y = 466 + row * 10 - x * 0.04;
      canvas.fillRect(x, y - height, 19, height, [
        darkenColor('#9c9490', canvas.random.getNumber(0, 0.3)),
        '#303040',
      ]);
      canvas.fillRect(x + 12, y - height, 7, height, '#14142860');
      canvas.fillPath(`M${x} ${y - height}l5-3h9l5 3l-5 3h-9Z`, '#a8a49c');
    }
  }
  drawPerson(canvas, { x: 10, y: 520, scale: 1.35 }, '#e84030');
  drawBoulders(canvas, [-100, 660, 700, 90], 16, '#484c60');
  drawBirds(canvas, [40, 170]);
}
