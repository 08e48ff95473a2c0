import type { Canvas } from './canvas';
import { type Box, createRoughPath, spreadEvenly } from './geometry';
import { drawMist } from './sky';

interface MountainStyle {
  color: string;
  haze: number;
  hasSnow?: boolean;
}

export function drawMountainRange(
  canvas: Canvas,
  y: number,
  height: number,
  style: MountainStyle,
): void {
  for (const x of [-150, 330, 60, -400, 200, -280, 450, -40]) {
    drawMountain(
      canvas,
      [
        x + canvas.random.getNumber(-40, 40),
        y,
        height * canvas.random.getNumber(3.4, 4.6),
        height * canvas.random.getNumber(0.6, 1),
      ],
      style,
    );
  }
  drawMist(canvas, y, height * 0.8, 0.45);
}

function drawMountain(
  canvas: Canvas,
  [x, y, width, height]: Box,
  { color, haze, hasSnow }: MountainStyle,
): void {
  const formatCorner = (across: number, up: number): string =>
    `${x + across * width},${y - up * height}`;
  const corners = [
    [-0.5, -0.1],
    [-0.2, canvas.random.getNumber(0.5, 0.65)],
    [-0.13, 0.62],
    [0, 1],
    [0.1, 0.7],
    [0.19, canvas.random.getNumber(0.5, 0.7)],
    [0.5, -0.1],
  ];
  const tracePath = (points: number[][]): string =>
    createRoughPath(
      canvas,
      points.map(([across, up]) => formatCorner(across, up)).join(' '),
      height / 22,
    );
  const outline = tracePath(corners);
  canvas.drawGroup({ haze, clipPath: outline }, () => {
    canvas.fillPath(outline, color);
    if (hasSnow) {
      const snowLine = spreadEvenly(-0.4, 0.4, 30).map(across => [
        across,
        canvas.random.getNumber(0.42, 0.72),
      ]);
      canvas.fillPath(tracePath([[-0.4, 1.1], ...snowLine, [0.4, 1.1]]), '#ffffff');
    }
    canvas.fillPath(
      tracePath([
        [0, 1.1],
        [-0.015, 0.75],
        [0.04, 0.5],
        [0, 0.3],
        [0.1, -0.1],
        [0.6, -0.1],
        [0.4, 1],
      ]),
      '#28386858',
    );
    canvas.fillPath(
      tracePath([
        [-0.19, 0.62],
        [-0.22, 0.3],
        [-0.14, 0],
        [-0.09, 0.2],
        [-0.15, 0.42],
      ]),
      '#28386834',
    );
  });
}
