import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { createLensPath, pickPoint, repeatPath, spreadEvenly } from '../../drawing/geometry';
import { drawGround, drawRidge } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawCypress } from '../../drawing/trees';
import { drawThicket, GREEN_FOLIAGE } from '../../drawing/vegetation';

export function drawLemonTree(canvas: Canvas): void {
  drawRidge(canvas, { y: 390, height: 40, color: '#58789c', haze: 0.68 });
  drawRidge(canvas, { y: 450, height: 34, color: '#6c9c50', haze: 0.45, isSmooth: true });
  canvas.drawGroup({ haze: 0.25 }, () => {
    drawGround(canvas, 500, '#98b050');
    drawHouseRow(canvas, [110, 506, 150, 34], 46);
    for (const x of [-10, 14, 210, 236])
      drawCypress(canvas, [x, 508], canvas.random.getNumber(56, 80));
  });
  drawThicket(canvas, [0, 640, 960, 100]);
  canvas.strokePath('M-460 40Q-200 150 0 130T460 30', '#58402c', 11);
  for (const x of spreadEvenly(-440, 440, 64))
    drawLeaf(canvas, {
      x,
      y: 130 - (x / 46) ** 2 + canvas.random.getNumber(-50, 20),
      rotation: canvas.random.getNumber(0, 360),
      scale: canvas.random.getNumber(0.7, 1.1),
    });
  for (const [x, y] of [
    [-330, 210],
    [300, 200],
    [-160, 270],
    [140, 256],
    [-10, 326],
  ]) {
    canvas.strokePath(
      `M${x - 20} ${130 - (x / 46) ** 2}Q${x} ${y - 110} ${x} ${y - 50}`,
      '#546030',
      4,
    );
    for (const rotation of [20, 150, -30])
      drawLeaf(canvas, {
        x: x - 2,
        y: y - canvas.random.getNumber(66, 96),
        rotation: rotation + canvas.random.getNumber(-16, 16),
      });
    drawLemon(canvas, { x, y, rotation: canvas.random.getNumber(-10, 10), scale: y / 290 });
  }
}

function drawLeaf(canvas: Canvas, placement: Placement): void {
  const color = canvas.random.pickItem(GREEN_FOLIAGE);
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M0 0Q40-38 100 0Q44 34 0 0Z', [
      lightenColor(color, 0.25),
      color,
      darkenColor(color, 0.45),
    ]);
    canvas.strokePath(
      'M0 0H94M20 0l16-13M40 0l16-13M60 0l13-9M20 0l16 12M40 0l16 12M60 0l13 8',
      '#d8ec9860',
      1,
    );
  });
}

function drawLemon(canvas: Canvas, placement: Placement): void {
  const outline =
    'M0-64Q8-64 12-56C54-40 56 34 12 56Q6 68 0 68T-12 56C-56 34-54-40-12-56Q-8-64 0-64Z';
  canvas.drawGroup(placement, () => {
    canvas.fillPath(outline, { horizontal: ['#ffe858', '#ffdc28', '#f4b818', '#c88418'] });
    canvas.fillEllipse(-17, -16, 18, 32, { radial: ['#fffce0d0', '#fffce000'] });
    canvas.fillPath(
      repeatPath(80, () => createLensPath(pickPoint(canvas, [2, 40, 58, 80]), 2.4, 1.6)),
      '#a8701040',
    );
  });
}
