import type { Canvas, Placement } from '../../drawing/canvas';
import { createLensPath, createRoughPath, type Point, spreadEvenly } from '../../drawing/geometry';
import { drawMountainRange } from '../../drawing/mountains';
import { drawBirds } from '../../drawing/sky';
import { drawRock } from '../../drawing/terrain';
import { drawWithReflection } from '../../drawing/water';

export function drawJokulsarlon(canvas: Canvas): void {
  drawWithReflection(canvas, 372, '#2080a8', () => {
    drawMountainRange(canvas, 350, 200, { color: '#34487c', haze: 0.2, hasSnow: true });
    canvas.drawGroup({ haze: 0.2 }, () =>
      drawRock(canvas, {
        outline: '-460,374 -460,348 -100,338 120,328 460,350 460,374',
        paint: ['#ffffff', '#98d4ec'],
        roughness: 3,
      }),
    );
  });
  for (const x of spreadEvenly(-440, 440, 11))
    drawIceberg(canvas, {
      x: x + canvas.random.getNumber(-30, 30),
      y: canvas.random.getNumber(382, 408),
      scale: canvas.random.getNumber(0.12, 0.26),
    });
  drawIceberg(canvas, { x: -250, y: 440, scale: 0.62, scaleY: 0.45 });
  drawIceberg(canvas, { x: 310, y: 448, scale: 0.6 });
  drawIceberg(canvas, { x: 30, y: 474, scale: 1.2 });
  for (const x of spreadEvenly(-440, 440, 6))
    drawIceberg(canvas, {
      x,
      y: canvas.random.getNumber(545, 630),
      scale: canvas.random.getNumber(0.25, 0.5),
      scaleY: canvas.random.getNumber(0.12, 0.24),
    });
  drawBirds(canvas, [130, 120]);
}

function drawIceberg(canvas: Canvas, placement: Placement): void {
  const crest = [34, 62, 54, 116, 130, 72, 84, 34].map((height, index): Point => [
    index * 34 - 120 + canvas.random.getNumber(-10, 10),
    -height * canvas.random.getNumber(0.75, 1.15),
  ]);
  const outline = createRoughPath(canvas, `-146,0 ${crest.join(' ')} 146,0`, 3);
  canvas.drawGroup({ ...placement, lighting: 'translucent' }, () => {
    canvas.drawGroup({ scaleY: -0.6 }, () => canvas.fillPath(outline, ['#b0f0f800', '#98e8f4a0']));
    canvas.fillEllipse(0, 2, 190, 18, { radial: ['#58f0f0c0', '#58f0f000'] });
    canvas.fillPath(outline, ['#ffffff', '#dcf6fc', '#6cd0ec']);
    canvas.drawGroup({ clipPath: outline }, () => {
      for (const [x, y] of crest) {
        canvas.fillPath(
          `M${x} ${y - 6}L${x + canvas.random.getNumber(-8, 10)} ${y * 0.55}L${x + canvas.random.getNumber(4, 26)} 0H${x + 52}L${x + 30} ${y * 0.7}Z`,
          ['#58b0e878', '#1078c098'],
        );
        canvas.fillPath(`M${x} ${y}L${x - 22} ${y * 0.3}L${x - 4} ${y * 0.5}Z`, '#ffffffa0');
      }
    });
    canvas.fillPath(createLensPath([0, 0], 320, 4), '#f0ffffd0');
  });
}
