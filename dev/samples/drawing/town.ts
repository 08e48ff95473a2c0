import { drawBlock, drawRoof } from './architecture';
import type { Canvas } from './canvas';
import { darkenColor } from './color';
import { type Box, createArchPath, spreadEvenly } from './geometry';

export const STUCCO_COLORS = ['#f2c878', '#e89c64', '#f6e2bc', '#d87858', '#f0b890'];

export const TERRACOTTA = '#c85a38';

export function drawHouse(canvas: Canvas, box: Box, color: string, roofColor = TERRACOTTA): void {
  const [x, y, width, height] = box;
  drawBlock(canvas, box, color);
  drawRoof(canvas, [x, y - height, width + 5, width * 0.2], roofColor);
  drawWindows(
    canvas,
    [x - width / 8, y, width * 0.68, height - 3],
    3,
    Math.max(1, Math.round((height / width) * 2.6)),
  );
}

/** A grid of windows, most of which are lit after dark. */
export function drawWindows(
  canvas: Canvas,
  [x, y, width, height]: Box,
  columnCount: number,
  rowCount: number,
): void {
  const windowWidth = (width / columnCount) * 0.44;
  const windowHeight = (height / rowCount) * 0.5;
  const windows = spreadEvenly(y - height, y, rowCount).flatMap(rowY =>
    spreadEvenly(x - width / 2, x + width / 2, columnCount).map(columnX =>
      createArchPath([columnX, rowY + windowHeight / 2, windowWidth, windowHeight], 'flat'),
    ),
  );
  if (windowWidth > 4.5) canvas.strokePath(windows.join(''), '#fff4e0c0', 2.2);
  canvas.fillPath(windows.join(''), '#303850d8');
  if (!canvas.light.isDark) return;
  canvas.drawGroup({ lighting: 'emissive' }, () =>
    canvas.fillPath(windows.filter(() => canvas.random.getNumber(0, 1) < 0.5).join(''), '#ffd27c'),
  );
}

/** Fills `box` with houses of about `houseWidth`. */
export function drawHouseRow(
  canvas: Canvas,
  [x, y, width, height]: Box,
  houseWidth: number,
  colors = STUCCO_COLORS,
): void {
  for (const houseX of spreadEvenly(x - width / 2, x + width / 2, Math.round(width / houseWidth))) {
    const roofColor = darkenColor(TERRACOTTA, canvas.random.getNumber(0, 0.25));
    drawHouse(
      canvas,
      [
        houseX + canvas.random.getNumber(-0.1, 0.1) * houseWidth,
        y,
        houseWidth * canvas.random.getNumber(1.05, 1.3),
        height * canvas.random.getNumber(0.72, 1.2),
      ],
      canvas.random.pickItem(colors),
      roofColor,
    );
  }
}

export function drawSkyline(canvas: Canvas, y: number, height: number, haze: number): void {
  canvas.drawGroup({ haze }, () => {
    for (const x of spreadEvenly(-460, 460, 24)) {
      const box: Box = [
        x + canvas.random.getNumber(-12, 12),
        y,
        canvas.random.getNumber(26, 46),
        height * canvas.random.getNumber(0.35, 1),
      ];
      drawBlock(canvas, box, canvas.random.pickItem(['#b4c0d4', '#8094b8', '#dcd8d4', '#647ca4']));
      canvas.fillRect(box[0] - 8, y - box[3] - 4, 12, 4, '#74809c');
      drawWindows(canvas, box, 5, Math.round(box[3] / 7));
    }
  });
}
