import type { Canvas, Placement } from './canvas';
import { darkenColor, lightenColor } from './color';
import { type Box, createPolylinePath, type Point, repeatPath, spreadEvenly } from './geometry';
import { drawGlow } from './sky';

const CLOTHING_COLORS = ['#d8443c', '#f4ead8', '#2c6ca8', '#f0b030', '#2c8474', '#38405c'];

export function drawPavement(canvas: Canvas, top: number, color: string): void {
  canvas.fillRect(-450, top, 900, 660 - top, [
    lightenColor(color, 0.3),
    color,
    darkenColor(color, 0.45),
  ]);
  const projectCorner = (column: number, row: number): Point => {
    const depth = (row / 22) ** 2 * (660 - top);
    return [column * (9 + depth * 0.2), top + depth];
  };
  for (const tone of ['#fff4dc24', '#24183c1a', '#24183c12']) {
    const stones = repeatPath(520, () => {
      const row = Math.floor(canvas.random.getNumber(0, 22));
      const column = Math.floor(canvas.random.getNumber(-44, 44)) + (row % 2) / 2;
      return createPolylinePath([
        projectCorner(column, row),
        projectCorner(column + 0.94, row),
        projectCorner(column + 0.94, row + 0.9),
        projectCorner(column, row + 0.9),
      ]);
    });
    canvas.fillPath(stones, tone);
  }
  canvas.fillRect(-450, top, 900, 16, ['#24183c50', '#24183c00']);
}

export function drawPerson(canvas: Canvas, placement: Placement, color: string): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-3 0L26 5L30 2L3-1Z', '#1c183840');
    canvas.fillPath('M-3.6-15L-3.4 0H-1.2L0-11L1.8 0H4L3.6-15Z', '#2c3048');
    canvas.fillPath('M-5.6-14L-4.8-24Q0-28 4.8-24L5.8-14L4-15V-13H-4V-15Z', {
      horizontal: [lightenColor(color, 0.1), darkenColor(color, 0.35)],
    });
    canvas.fillEllipse(0, -28.4, 2.4, 2.9, '#d8a07c');
    canvas.fillEllipse(
      0.4,
      -29.3,
      2.5,
      2.4,
      canvas.random.pickItem(['#38262a', '#70482c', '#c89c58']),
    );
  });
}

/** People scattered over `area`, larger toward its front edge. */
export function drawCrowd(canvas: Canvas, [x, y, width, depth]: Box, count: number): void {
  for (const offset of spreadEvenly(0, depth, count)) {
    drawPerson(
      canvas,
      {
        x: x + canvas.random.getNumber(-width / 2, width / 2),
        y: y - depth + offset,
        scale: 0.55 + offset / 85,
      },
      canvas.random.pickItem(CLOTHING_COLORS),
    );
  }
}

export function drawStreetLamp(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-7 0L-4-8L-3-34L-1.6-38V-124H1.6V-38L3-34L4-8L7 0Z', '#202c34');
    canvas.strokePath('M-22-112Q-22-94 0-102Q22-94 22-112', '#202c34', 2);
    for (const [x, y] of [
      [-22, -112],
      [0, -124],
      [22, -112],
    ]) {
      if (canvas.light.isDark) drawGlow(canvas, [x, y - 7], 38, '#ffc870');
      canvas.drawGroup({ x, y, lighting: 'floodlit' }, () =>
        canvas.fillPath('M-4 0L-7-14H7L4 0Z', '#fff0d8'),
      );
      canvas.fillPath(`M${x - 9} ${y - 14}l9-8l9 8ZM${x - 5} ${y}h10v2h-10Z`, '#202c34');
    }
  });
}

export function drawBicycle(canvas: Canvas, placement: Placement, color: string): void {
  canvas.drawGroup(placement, () => {
    for (const x of [-30, 30]) {
      canvas.strokePath(`M${x} 0a19 19 0 1 1 .1 0`, '#202430', 2.6);
      canvas.strokePath(`M${x} 0v-38m-19 19h38m-32-13l26 26m0-26l-26 26`, '#c8ccd490', 0.6);
    }
    canvas.strokePath(
      'M-30-19L-14-46L-5-17H-30M-5-17Q12-24 20-50M-9-30Q6-30 19-54M30-19L17-62',
      color,
      2.8,
    );
    canvas.strokePath('M-23-53h15M-16-53L-14-46M17-62Q16-68 4-65', '#282028', 3);
    canvas.fillPath('M22-58h20l-3 15h-15Z', ['#d8a860', '#946434']);
  });
}
