import { drawArcade, drawCornice, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { repeatPath } from '../../drawing/geometry';
import { drawBicycle, drawCrowd } from '../../drawing/street';
import { drawTree } from '../../drawing/trees';
import { drawFlowers } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';
import { getSeason } from './seasons';
import { drawDomTower, drawGabledHouses } from './utrechtBuildings';

export function drawOudegracht(canvas: Canvas): void {
  const { foliage, flowers } = getSeason(canvas.month);
  drawWithReflection(canvas, 470, '#306860', () => {
    canvas.drawGroup({ haze: 0.16 }, () =>
      drawDomTower(canvas, { x: canvas.random.getNumber(-40, 40), y: 420, scale: 0.94 }),
    );
    canvas.drawGroup({ haze: 0.2 }, () => drawGabledHouses(canvas, [0, 424, 320, 84], 8));
    for (const x of [-300, 300]) {
      drawGabledHouses(canvas, [x, 424, 320, 176], 5);
      drawWall(canvas, [x, 472, 320, 50], '#946048');
      drawArcade(canvas, [x, 466, 310, 30], 6, { frameColor: '#d8c0a0' });
    }
    drawWall(canvas, [0, 472, 290, 54], '#b87858');
    for (const x of [-62, 62]) {
      canvas.strokePath(`M${x - 48} 472a48 40 0 0 1 96 0`, '#ecd8b8', 8);
      canvas.fillPath(`M${x - 48} 472a48 40 0 0 1 96 0`, ['#201c2c', '#40545c']);
    }
    drawCrowd(canvas, [0, 420, 700, 2], 9);
    drawBicycle(canvas, { x: canvas.random.getNumber(-70, 70), y: 418, scale: 0.42 }, '#e84038');
    canvas.strokePath(
      `M-450 406H450${repeatPath(90, index => `M${index * 10 - 450} 406v14`)}`,
      '#20302c',
      1.1,
    );
    drawCornice(canvas, [0, 423, 900, 4], '#d8c0a0');
    drawFlowers(canvas, [0, 414, 280, 10], flowers.length * 70, flowers);
    for (const x of [-370, -200, 210, 390])
      drawTree(
        canvas,
        [x, 470],
        canvas.random.getNumber(140, 180),
        canvas.random.pickItem(foliage),
      );
  });
}
