import type { Canvas } from './canvas';

export function drawSky(canvas: Canvas): void {
  canvas.drawGroup({ lighting: 'emissive' }, () =>
    canvas.fillRect(-450, -100, 900, 560, canvas.light.sky),
  );
}
