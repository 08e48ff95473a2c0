import { createCylinderPaint, drawDome } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor } from '../../drawing/color';
import { createLensPath, pickPoint, repeatPath } from '../../drawing/geometry';

export function drawKimonoWalker(
  canvas: Canvas,
  placement: Placement,
  kimonoColor: string,
  parasolColor: string,
): void {
  canvas.drawGroup(placement, () => {
    canvas.fillEllipse(3, 0, 20, 3.5, '#1c183850');
    canvas.fillPath('M-6 0v-5h4v5ZM2-1v-4h4v4Z', '#fff8f0');
    canvas.fillPath(
      'M-8-3Q-11-24-8-42L-10-30Q-18-30-17-40L-11-60Q0-68 11-60L17-40Q18-30 10-30L8-42Q11-24 8-4Z',
      createCylinderPaint(kimonoColor),
    );
    canvas.fillPath(
      repeatPath(26, () =>
        createLensPath(pickPoint(canvas, [0, -6, 14, 54]), 3, 2.4, canvas.random.getNumber(0, 3)),
      ),
      '#f890a0',
    );
    canvas.fillRect(-9, -49, 18, 8, '#c88c28');
    canvas.fillRect(-6, -52, 12, 13, createCylinderPaint('#f4c450'));
    canvas.fillRect(-2, -68, 4, 5, '#f0c0a0');
    canvas.fillEllipse(0, -71, 5, 5.5, '#241c24');
    canvas.drawGroup({ x: 6, y: -78, rotation: 14 }, () => {
      canvas.strokePath('M3 0V26', '#48302c', 0.8);
      drawDome(canvas, [0, 0, 64, 15], parasolColor, darkenColor(parasolColor, 0.2));
    });
  });
}
