import type { Canvas } from '../../drawing/canvas';
import { createBillowPath } from '../../drawing/clouds';
import { darkenColor, lightenColor } from '../../drawing/color';
import { drawMountainRange } from '../../drawing/mountains';

const WINDOW = 'M-170 210Q-170 70-30 70H30Q170 70 170 210V390Q170 530 30 530H-30Q-170 530-170 390Z';

export function drawPlaneWindow(canvas: Canvas): void {
  drawMountainRange(canvas, 380, 90, { color: '#5c74a8', haze: 0.35, hasSnow: true });
  canvas.fillRect(-450, 376, 900, 284, ['#dce4f4', '#8ca4d4']);
  for (const y of [400, 430, 470, 520, 570]) {
    for (const x of [-150, 0, 150])
      canvas.fillPath(
        createBillowPath(canvas, [x + canvas.random.getNumber(-40, 40), y, 280, (y - 320) * 0.42]),
        ['#ffffff', '#e4e8f8', '#a8b8e000'],
      );
  }
  canvas.fillPath('M200 400L-50 330L-72 334L200 500Z', ['#f4f6fc', '#7c88ac']);
  canvas.fillPath('M-50 330L-84 268H-96L-72 334Z', ['#58c0f0', '#1870b8']);
  canvas.strokePath('M-40 342L200 462M30 377l-14 11M100 412l-22 13M160 442l-26 17', '#48547870', 1);
  canvas.drawGroup({ lighting: 'emissive' }, () => {
    const { haze } = canvas.light;
    canvas.fillPath(`M-450-100V660H450V-100Z${WINDOW}`, {
      radial: [lightenColor(haze, 0.4), darkenColor(haze, 0.45), darkenColor(haze, 0.85)],
    });
    canvas.drawGroup({ y: -48, scale: 1.16 }, () =>
      canvas.strokePath(WINDOW, [darkenColor(haze, 0.7), lightenColor(haze, 0.1)], 5),
    );
    canvas.strokePath(WINDOW, [darkenColor(haze, 0.4), lightenColor(haze, 0.7)], 34);
    canvas.drawGroup({ y: 21, scale: 0.92, scaleY: 0.93 }, () =>
      canvas.strokePath(WINDOW, darkenColor(haze, 0.6), 6),
    );
    canvas.fillRect(-34, 64, 68, 7, lightenColor(haze, 0.4));
  });
}
