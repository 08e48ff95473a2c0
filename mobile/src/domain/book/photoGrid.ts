import { clamp, minBy, sum } from 'es-toolkit';

import type { Frame } from '../print/printPage';

const GAP = 7;
const MAX_ROW_LENGTH = 3;

/** The aspect ratios of the photos in one row. */
type Row = number[];

/** Every way to break `ratios` into rows without changing their order. */
function listArrangements(ratios: number[]): Row[][] {
  if (ratios.length === 0) {
    return [[]];
  }
  return ratios.slice(0, MAX_ROW_LENGTH).flatMap((_ratio, index) => {
    const firstRow = ratios.slice(0, index + 1);
    return listArrangements(ratios.slice(index + 1)).map(rows => [firstRow, ...rows]);
  });
}

/** The height at which the uncropped photos of `row` fill `width`. */
function getRowHeight(row: Row, width: number): number {
  return (width - GAP * (row.length - 1)) / sum(row);
}

/** The factor by which the row heights must change for `rows` to fill `area`. */
function getFillScale(rows: Row[], area: Frame): number {
  const totalHeight = sum(rows.map(row => getRowHeight(row, area.width)));
  return (area.height - GAP * (rows.length - 1)) / totalHeight;
}

/**
 * One frame for each aspect ratio, in the rows that fill `area` with the least cropping. When that
 * would crop more than `maxCropShare` of each photo, the grid is smaller and centered instead.
 */
export function layOutPhotoGrid(ratios: number[], area: Frame, maxCropShare: number): Frame[] {
  const arrangements = listArrangements(ratios);
  const rows = minBy(arrangements, item => Math.abs(Math.log(getFillScale(item, area)))) ?? [];
  const fillScale = getFillScale(rows, area);
  const cropScale = clamp(fillScale, 1 - maxCropShare, 1 / (1 - maxCropShare));
  const gridWidth = area.width * Math.min(1, fillScale / cropScale);
  const heights = rows.map(row => getRowHeight(row, area.width) * Math.min(fillScale, cropScale));
  const gridHeight = sum(heights) + GAP * (rows.length - 1);

  const frames: Frame[] = [];
  let y = area.y + (area.height - gridHeight) / 2;
  rows.forEach((row, rowIndex) => {
    let x = area.x + (area.width - gridWidth) / 2;
    for (const ratio of row) {
      const width = ratio * getRowHeight(row, gridWidth);
      frames.push({ x, y, width, height: heights[rowIndex] });
      x += width + GAP;
    }
    y += heights[rowIndex] + GAP;
  });
  return frames;
}
