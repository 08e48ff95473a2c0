import { createCylinderPaint, drawRoof } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor, setOpacity } from '../../drawing/color';
import { createLensPath, drawSymmetric, repeatPath } from '../../drawing/geometry';
import { drawBirds, drawMist } from '../../drawing/sky';
import { drawRidge } from '../../drawing/terrain';
import { drawWithReflection } from '../../drawing/water';
import { VERMILION } from './templeParts';

export function drawItsukushimaShrine(canvas: Canvas): void {
  drawWithReflection(canvas, 392, '#2478a0', () => {
    drawRidge(canvas, { y: 322, height: 48, color: '#486494', haze: 0.66 });
    drawRidge(canvas, { y: 364, height: 26, color: '#34606c', haze: 0.48 });
    drawMist(canvas, 390, 40);
  });
  canvas.drawGroup({ y: 480 }, () => {
    drawSymmetric(canvas, () => {
      canvas.fillPath(
        repeatPath(34, index =>
          createLensPath(
            [104 + canvas.random.getNumber(-7, 7), index * 4],
            canvas.random.getNumber(36, 62),
            4,
          ),
        ),
        [setOpacity(VERMILION, 0.7), setOpacity(VERMILION, 0.1)],
      );
      canvas.fillPath(
        repeatPath(20, index =>
          createLensPath(
            [160 + canvas.random.getNumber(-5, 5), 8 + index * 4],
            canvas.random.getNumber(20, 34),
            3.5,
          ),
        ),
        [setOpacity(VERMILION, 0.6), setOpacity(VERMILION, 0.1)],
      );
    });
    canvas.drawGroup({ lighting: 'floodlit' }, () => drawTorii(canvas));
  });
  drawBirds(canvas, [250, 130]);
}

function drawTorii(canvas: Canvas): void {
  const beamPaint = [lightenColor(VERMILION, 0.15), VERMILION, darkenColor(VERMILION, 0.35)];
  drawSymmetric(canvas, () => {
    for (const y of [-96, -48]) canvas.fillRect(48, y, 130, 10, beamPaint);
    for (const [x, y] of [
      [62, -6],
      [160, 8],
    ]) {
      canvas.fillRect(x - 10, y - 126, 20, 126, createCylinderPaint(VERMILION));
      canvas.fillRect(x - 10, y - 24, 20, 24, ['#30283000', '#302830']);
      drawRoof(canvas, [x, y - 126, 34, 11], '#48605c');
    }
    canvas.fillPath('M84 0Q86-120 80-262h28Q116-120 126 0Z', createCylinderPaint(VERMILION));
    canvas.fillPath('M84 0v-30h40l2 30Z', ['#30283000', '#302830']);
    canvas.fillPath(createLensPath([106, 1], 76, 3), '#ffffff80');
  });
  canvas.fillRect(-164, -212, 328, 20, beamPaint);
  canvas.fillPath('M-196-280Q0-258 196-280L184-252Q0-236-184-252Z', beamPaint);
  canvas.fillPath('M-222-302Q0-274 222-302L208-278Q0-256-208-278Z', ['#6c7c74', '#2c3438']);
  canvas.strokePath('M-208-278Q0-256 208-278', '#f0c060', 2);
  canvas.fillRect(-17, -254, 34, 50, '#e8b850');
  canvas.fillRect(-13, -250, 26, 42, ['#243c48', '#385c60']);
  canvas.fillEllipse(0, -229, 7, 7, '#e8b850');
}
