import type { Canvas } from '../../drawing/canvas';
import {
  createLensPath,
  createPolylinePath,
  getBoundingBox,
  pickPoint,
  repeatPath,
  roughenOutline,
} from '../../drawing/geometry';
import { drawRock } from '../../drawing/terrain';

export function drawMossyCliff(canvas: Canvas, rockOutline: string, mossOutline: string): void {
  drawRock(canvas, {
    outline: rockOutline,
    paint: ['#6c5c54', '#40404c', '#242838'],
    roughness: 7,
  });
  const points = roughenOutline(canvas, mossOutline, 7);
  const clipPath = createPolylinePath(points);
  const box = getBoundingBox(points);
  canvas.fillPath(clipPath, ['#a8c04c', '#5c9440', '#2c5c40']);
  canvas.drawGroup({ clipPath }, () => {
    for (const color of ['#e8e87830', '#18403830']) {
      canvas.fillPath(
        repeatPath((box[2] * box[3]) / 500, () =>
          createLensPath(
            pickPoint(canvas, box),
            canvas.random.getNumber(10, 50),
            canvas.random.getNumber(2, 6),
            -box[0] / 1400,
          ),
        ),
        color,
      );
    }
  });
}
