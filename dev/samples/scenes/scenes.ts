import type { Canvas } from '../drawing/canvas';

export type SceneName = string;

export function drawLandscape(canvas: Canvas): void {
  for (let index = 0; index < 5; index++) {
    let outline = 'M-450 660';
    for (let x = -450; x <= 450; x += 6)
      outline += `L${x} ${350 + index * 50 + canvas.random.getNoise(x / 400, index * 9) * 60}`;
    canvas.drawGroup({ haze: 0.7 - index * 0.17 }, () =>
      canvas.fillPath(`${outline}V660Z`, ['#4f8a55', '#1f4a45']),
    );
  }
}
