import type { Canvas } from '../../drawing/canvas';
import { pickPoint } from '../../drawing/geometry';
import { drawGlow, drawMist } from '../../drawing/sky';
import { drawRidge } from '../../drawing/terrain';
import { drawConifer, drawMapleBranch } from '../../drawing/trees';
import { AUTUMN_FOLIAGE, drawThicket, GREEN_FOLIAGE } from '../../drawing/vegetation';
import { drawMountFuji } from './fuji';
import { drawPagoda } from './templeParts';

export function drawChureitoPagoda(canvas: Canvas): void {
  drawMountFuji(canvas, { x: -80, y: 410, scale: 1.05 }, 0.16);
  drawRidge(canvas, { y: 404, height: 16, color: '#386474', haze: 0.5 });
  for (const y of [430, 442, 456, 472]) {
    canvas.drawGroup({ haze: 0.5 }, () => drawDistantTown(canvas, y));
  }
  drawMist(canvas, 412, 80, 0.7);
  canvas.drawGroup({ haze: 0.22 }, () => {
    canvas.fillRect(-450, 500, 900, 160, '#34303c');
    drawThicket(canvas, [0, 510, 920, 46], [...AUTUMN_FOLIAGE, ...GREEN_FOLIAGE]);
  });
  drawConifer(canvas, [390, 560], 300);
  drawConifer(canvas, [320, 560], 220);
  drawPagoda(canvas, { x: 140, y: 520, scale: 1.1 }, '#3c6c6c');
  drawThicket(canvas, [0, 580, 940, 78], AUTUMN_FOLIAGE);
  drawThicket(canvas, [30, 650, 1000, 100], ['#b82c30', '#d8402a', '#8c2430']);
  drawMapleBranch(canvas, { x: -460, y: -10, scale: 1.1 });
}

function drawDistantTown(canvas: Canvas, baseY: number): void {
  for (let index = 0; index < 80; index++) {
    const [x, y] = pickPoint(canvas, [-80, baseY, 740, 14]);
    const width = (y - 400) * canvas.random.getNumber(0.08, 0.15);
    canvas.fillRect(x, y, width, width * 0.4, canvas.random.pickItem(['#fff4e4', '#c8d0dc']));
    canvas.fillPath(
      `M${x - 1} ${y}l2-2h${width - 2}l2 2Z`,
      canvas.random.pickItem(['#38405c', '#984838']),
    );
    if (canvas.light.isDark) drawGlow(canvas, [x, y], 4, '#ffd88c');
  }
}
