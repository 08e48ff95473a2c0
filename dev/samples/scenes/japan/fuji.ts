import type { Canvas, Placement } from '../../drawing/canvas';
import { createLensPath, createRoughPath, spreadEvenly } from '../../drawing/geometry';

export function drawMountFuji(canvas: Canvas, placement: Placement, haze: number): void {
  const outline = 'M-480 0Q-170-50-34-212L-22-216L-10-211L8-215L20-212L32-215Q170-50 480 0Z';
  canvas.drawGroup({ ...placement, haze, clipPath: outline }, () => {
    canvas.fillPath(outline, ['#3c5498', '#4c6ca8', '#6c94b4']);
    for (const x of spreadEvenly(-250, 250, 16))
      canvas.fillPath(
        createRoughPath(
          canvas,
          `${x * 0.4},-130 ${x},0 ${x + canvas.random.getNumber(10, 30)},0`,
          4,
        ),
        ['#20285c38', '#20285c00'],
      );
    const snowLine = spreadEvenly(-0.9, 0.9, 45).map((slope, index) => {
      const y =
        index % 2 ? canvas.random.getNumber(-132, -92) : canvas.random.getNumber(-156, -128);
      return `${slope * (y + 270)},${y}`;
    });
    canvas.fillPath(
      createRoughPath(canvas, `-170,-230 ${snowLine.join(' ')} 170,-230`, 3),
      '#ffffff',
    );
    canvas.fillPath(
      createRoughPath(canvas, '8,-220 14,-170 44,-120 56,-70 130,0 490,0 200,-220', 5),
      '#28387848',
    );
    for (const x of spreadEvenly(-90, 90, 8))
      canvas.fillPath(
        createLensPath(
          [x * 0.7, canvas.random.getNumber(-172, -150)],
          canvas.random.getNumber(40, 80),
          2.5,
          1.57 - x / 130,
        ),
        '#4860a438',
      );
  });
}
