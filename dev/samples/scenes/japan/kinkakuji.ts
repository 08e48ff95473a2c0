import { drawArcade, drawCornice, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { drawBoulders, drawRidge } from '../../drawing/terrain';
import { drawMapleBranch, drawStonePine } from '../../drawing/trees';
import { AUTUMN_FOLIAGE, drawGrass, drawThicket, GREEN_FOLIAGE } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';
import { drawTempleRoof, drawTimberStorey } from './templeParts';

const GOLD = '#ffcc40';
const DARK_GOLD = '#d89420';

export function drawKinkakuji(canvas: Canvas): void {
  drawWithReflection(canvas, 420, '#286c60', () => {
    drawRidge(canvas, { y: 280, height: 54, color: '#386c5c', haze: 0.55 });
    canvas.drawGroup({ haze: 0.36 }, () => drawThicket(canvas, [0, 366, 920, 66]));
    canvas.drawGroup({ haze: 0.14 }, () =>
      drawThicket(canvas, [0, 410, 920, 76], [...GREEN_FOLIAGE, ...AUTUMN_FOLIAGE]),
    );
    canvas.drawGroup({ x: 10, y: 418, lighting: 'floodlit' }, () => drawPavilion(canvas));
  });
  for (const [x, y, height] of [
    [-215, 490, 120],
    [290, 470, 90],
  ]) {
    canvas.fillEllipse(x, y + 10, height * 0.7, 18, { radial: ['#10282cb0', '#10282c00'] });
    canvas.fillEllipse(x, y - 2, height * 0.52, 9, ['#88a044', '#385438']);
    drawStonePine(canvas, [x, y - 4], height);
    drawBoulders(canvas, [x, y + 7, height, 5], 6, '#8c8884');
  }
  drawMapleBranch(canvas, { x: 460, y: 0, scale: 1.15, isMirrored: true });
  drawGrass(canvas, [0, 690, 900, 50], '#587c38');
}

function drawPavilion(canvas: Canvas): void {
  drawWall(canvas, [0, 3, 290, 9], '#8c8478');
  drawTimberStorey(canvas, [0, -6, 230, 58], 6, '#48302c');
  canvas.fillRect(-112, -52, 148, 34, '#30202cd0');
  drawTimberStorey(canvas, [0, -66, 230, 60], 8, DARK_GOLD, GOLD);
  drawCornice(canvas, [0, -62, 262, 5], GOLD);
  drawTempleRoof(canvas, [0, -124, 340, 36], '#68504c', GOLD);
  drawTimberStorey(canvas, [0, -156, 120, 56], 3, DARK_GOLD, GOLD);
  drawArcade(canvas, [0, -168, 120, 24], 3, { style: 'pointed', openingRatio: 0.36 });
  drawCornice(canvas, [0, -152, 152, 4], GOLD);
  drawTempleRoof(canvas, [0, -210, 220, 56], '#68504c', GOLD);
  canvas.fillPath('M-5-264l4-6v-6l-9-12l9 5l2-9l5 2l-3 2v6l10-8l-5 12l-6 3v5l3 6Z', GOLD);
}
