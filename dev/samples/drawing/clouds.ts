import { range } from 'es-toolkit';

import type { Canvas } from './canvas';
import { mixColors, setOpacity } from './color';
import { type Box, createPolylinePath, pickPoint, type Point, spreadEvenly } from './geometry';
import { isLowLight } from './lights';

export function drawClouds(canvas: Canvas): void {
  const { cloud } = canvas.light;
  for (let index = 0; index < cloud.count; index++) {
    drawCirrus(canvas, [canvas.random.getNumber(-450, 450), canvas.random.getNumber(-70, 230)]);
  }
  for (const y of spreadEvenly(70, 345, cloud.count)) {
    const x = canvas.random.pickItem([-1, 1]) * canvas.random.getNumber(90, 420);
    if (isLowLight(canvas.light)) drawStratus(canvas, [x, y - 25]);
    else
      drawCumulus(canvas, [
        x,
        y + 20,
        canvas.random.getNumber(190, 330),
        canvas.random.getNumber(45, 90),
      ]);
  }
}

function drawCirrus(canvas: Canvas, [x, y]: Point): void {
  const { lit } = canvas.light.cloud;
  canvas.drawGroup({ x, y, rotation: -9 }, () => {
    for (let index = 0; index < 3; index++) {
      canvas.fillEllipse(
        canvas.random.getNumber(-70, 70),
        canvas.random.getNumber(-16, 16),
        canvas.random.getNumber(70, 190),
        canvas.random.getNumber(3, 12),
        { radial: [setOpacity(lit, 0.3), setOpacity(lit, 0)] },
      );
    }
  });
}

/** Long banks, lit from below by a low sun. */
function drawStratus(canvas: Canvas, [centerX, centerY]: Point): void {
  const { lit, shaded } = canvas.light.cloud;
  for (let index = 0; index < 3; index++) {
    const [x, y] = pickPoint(canvas, [centerX, centerY + 14, 170, 28]);
    const halfWidth = canvas.random.getNumber(110, 210) - index * 30;
    const traceEdge = (thickness: number): Point[] =>
      range(-40, 41).map(step => {
        const edgeX = x + (step / 40) * halfWidth;
        const taper = (1 - (step / 40) ** 2) ** 2;
        return [
          edgeX,
          y + thickness * taper * (1 + canvas.random.getNoise(edgeX / 70, y + thickness) * 0.6),
        ];
      });
    const outline = [...traceEdge(-halfWidth / 10), ...traceEdge(3).reverse()];
    canvas.fillPath(createPolylinePath(outline), [
      setOpacity(shaded, 0.45),
      setOpacity(mixColors(shaded, lit, 0.45), 0.7),
      setOpacity(lit, 0.9),
    ]);
  }
}

function drawCumulus(canvas: Canvas, [x, y, width, height]: Box): void {
  const { lit, shaded } = canvas.light.cloud;
  for (const scale of [1, 0.68, 0.42]) {
    const box: Box = [
      x + canvas.random.getNumber(-0.2, 0.2) * width,
      y,
      width * (0.4 + scale * 0.6),
      height * scale,
    ];
    canvas.fillPath(createBillowPath(canvas, box), [
      lit,
      setOpacity(mixColors(lit, shaded, 0.35), 0.92),
      setOpacity(mixColors(lit, shaded, 0.75), 0.7),
      setOpacity(shaded, 0),
    ]);
  }
}

/** Returns the upper envelope of random circles, highest in the middle of the box. */
export function createBillowPath(canvas: Canvas, [x, y, width, height]: Box): string {
  const circles = spreadEvenly(-0.5, 0.5, 22).map(ratio => {
    const top = height * Math.cos(ratio * Math.PI) ** 2 * canvas.random.getNumber(0.6, 1) + 3;
    return {
      offset: ratio * width,
      top,
      radius: top * canvas.random.getNumber(0.2, 0.42) + width / 36,
    };
  });
  return createPolylinePath(
    range(Math.round(width * 0.8)).map(step => {
      const offset = step * 1.5 - width * 0.6;
      const heights = circles.map(circle => {
        const squaredRise = circle.radius ** 2 - (offset - circle.offset) ** 2;
        return squaredRise > 0 ? circle.top - circle.radius + Math.sqrt(squaredRise) : 0;
      });
      return [x + offset, y - Math.max(0, ...heights)];
    }),
  );
}
