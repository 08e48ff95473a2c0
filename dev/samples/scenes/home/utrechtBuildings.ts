import {
  drawArcade,
  drawBattlements,
  drawBlock,
  drawMasonry,
  drawRoof,
} from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { type Box, spreadEvenly } from '../../drawing/geometry';
import { drawWindows } from '../../drawing/town';

const BRICK_COLORS = ['#a84c38', '#70443c', '#c8784c', '#f0e4cc', '#48505c'];
const TOWER_STONE = '#c8b090';

export function drawGabledHouses(canvas: Canvas, [x, y, width, height]: Box, count: number): void {
  for (const houseX of spreadEvenly(x - width / 2, x + width / 2, count)) {
    const gable = canvas.random.pickItem([
      'h7v-10h7v-10h7v-10h18v10h7v10h7v10h7',
      'q16-2 17-24q13-16 26 0q1 22 17 24',
      'l25-30v-5h10v5l25 30',
    ]);
    const color = canvas.random.pickItem(BRICK_COLORS);
    canvas.drawGroup(
      {
        x: houseX,
        y,
        scale: width / count / 60,
        scaleY: (height / 130) * canvas.random.getNumber(0.85, 1.12),
      },
      () => {
        canvas.fillPath(`M-30 0V-100${gable}V0Z`, [
          lightenColor(color, 0.12),
          darkenColor(color, 0.2),
        ]);
        drawMasonry(canvas, [-4, -3, 52, 96]);
        canvas.fillRect(27, -100, 3, 100, '#24183840');
        canvas.strokePath(`M-30-100${gable}`, '#fff4e0', 2.2);
        drawWindows(canvas, [0, -2, 52, 96], 3, 4);
        drawArcade(canvas, [0, -105, 14, 13], 1, { frameColor: '#fff4e0' });
      },
    );
  }
}

export function drawDomTower(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup({ ...placement, lighting: 'floodlit' }, () => {
    for (const [y, width, height] of [
      [0, 78, 130],
      [-130, 62, 100],
      [-230, 44, 82],
    ]) {
      drawBlock(canvas, [0, y, width, height], TOWER_STONE);
      drawArcade(canvas, [0, y - 14, width - 8, height - 30], 3, {
        style: 'pointed',
        openingRatio: 0.46,
        frameColor: lightenColor(TOWER_STONE, 0.3),
      });
      drawBattlements(canvas, [0, y - height, width + 6, 6], TOWER_STONE);
      for (const side of [-1, 1])
        drawRoof(canvas, [(side * width) / 2, y - height, 7, 22], TOWER_STONE);
    }
    drawRoof(canvas, [0, -316, 36, 22], '#586478');
    canvas.strokePath('M0-336v-14h6', '#d8a840', 1.5);
  });
}
