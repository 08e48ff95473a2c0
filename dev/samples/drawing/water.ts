import type { Canvas } from './canvas';
import { darkenColor, lightenColor, mixColors, setOpacity } from './color';
import {
  type Box,
  createLensPath,
  createRoughPath,
  type Point,
  repeatPath,
  spreadEvenly,
} from './geometry';
import { isLowLight } from './lights';
import { createStreaksPath } from './terrain';

/** Draws the content, then water from `y` down that mirrors it. */
export function drawWithReflection(
  canvas: Canvas,
  y: number,
  color: string,
  drawContent: () => void,
): void {
  const repeatContent = canvas.recordShapes(drawContent);
  const { sky, sun } = canvas.light;
  // In low light, water shows the sky's colour instead of its own.
  const waterColor = mixColors(
    color,
    mixColors(sky[0], canvas.light.hasAurora ? sky[3] : sky[1], 0.5),
    isLowLight(canvas.light) ? 0.8 : 0.1,
  );
  const surface = sky
    .toReversed()
    .map((skyColor, index) => mixColors(skyColor, waterColor, 0.1 + index * 0.2));

  canvas.drawGroup({ lighting: 'emissive' }, () => {
    canvas.fillRect(-450, y, 900, 660 - y, surface);
    canvas.drawGroup({ clipPath: `M-450 ${y}H450V660H-450Z` }, () =>
      canvas.drawGroup({ y: y * 1.8, scaleY: -0.8 }, repeatContent),
    );
    canvas.fillRect(-450, y, 900, 660 - y, [
      setOpacity(darkenColor(waterColor, 0.2), 0.3),
      setOpacity(waterColor, 0.55),
      setOpacity(darkenColor(waterColor, 0.2), 0.8),
    ]);
    canvas.fillPath(
      createStreaksPath(canvas, y + 1, 520, 3),
      surface.map(stop => setOpacity(mixColors(stop, waterColor, 0.3), 0.75)),
    );
    canvas.fillPath(createStreaksPath(canvas, y + 1, 70, 1.2), setOpacity(sky[3], 0.35));
    if (sun.radius > 0) drawSunGlitter(canvas, y);
  });
}

function drawSunGlitter(canvas: Canvas, horizonY: number): void {
  const { x, glow } = canvas.light.sun;
  const glitter = repeatPath(70, () => {
    const depth = canvas.random.getNumber(4, 170);
    return createLensPath(
      [
        x + canvas.random.getNumber(-1, 1) * canvas.random.getNumber(0, 30 + depth / 3),
        horizonY + depth,
      ],
      canvas.random.getNumber(8, 46),
      1.3,
    );
  });
  canvas.fillPath(glitter, [setOpacity(glow, 0.8), setOpacity(glow, 0.15)]);
}

export function drawWaterfall(canvas: Canvas, box: Box): void {
  const [x, y, width, height] = box;
  canvas.drawGroup({ lighting: 'translucent' }, () => drawFallingWater(canvas, box));
  drawSpray(canvas, [x, y + 4, width * 1.1, height * 0.1]);
}

function drawFallingWater(canvas: Canvas, [x, y, width, height]: Box): void {
  const top = y - height;
  const outline = createRoughPath(
    canvas,
    `${x - width * 0.54},${y} ${x - width * 0.49},${top + height * 0.2} ${x - width * 0.43},${top} ${x + width * 0.43},${top} ${x + width * 0.49},${top + height * 0.2} ${x + width * 0.54},${y}`,
    2,
  );
  canvas.fillPath(outline, ['#58acc4', '#dcf0f8', '#a8d0e4', '#b8d8e8', '#f4fcff']);
  canvas.drawGroup({ clipPath: outline }, () => {
    for (const color of ['#5088a850', '#ffffffb8']) {
      const streaks = repeatPath(width * 0.55, () => {
        const progress = (canvas.random.getNumber(0, 1) + canvas.animationPhase) % 1;
        const center: Point = [
          x + canvas.random.getNumber(-0.52, 0.52) * width,
          top + (progress * 1.4 - 0.2) * height,
        ];
        return createLensPath(
          center,
          height * canvas.random.getNumber(0.15, 0.5),
          canvas.random.getNumber(0.6, 3),
          Math.PI / 2,
        );
      });
      canvas.fillPath(streaks, color);
    }
  });
}

export function drawSpray(canvas: Canvas, [centerX, y, width, height]: Box): void {
  const puffCount = Math.ceil(width / (6 + height * 0.8));
  for (const x of spreadEvenly(centerX - width / 2, centerX + width / 2, puffCount)) {
    const pulse = 1 + 0.12 * Math.sin(canvas.animationPhase * 2 * Math.PI + x);
    const radius = (8 + height * canvas.random.getNumber(0.7, 1.4)) * pulse;
    canvas.drawGroup(
      { x, y: y - canvas.random.getNumber(0, height / 2), lighting: 'translucent' },
      () =>
        canvas.fillEllipse(0, 0, radius * 1.5, radius, {
          radial: ['#ffffffc0', '#ffffff58', '#ffffff00'],
        }),
    );
  }
}

/** Fast water that reflects nothing, from `y` down. */
export function drawRapids(canvas: Canvas, y: number, color: string): void {
  canvas.drawGroup({ lighting: 'translucent' }, () => {
    canvas.fillRect(-450, y, 900, 660 - y, [
      lightenColor(color, 0.45),
      color,
      darkenColor(color, 0.25),
      darkenColor(color, 0.5),
    ]);
    canvas.fillPath(createStreaksPath(canvas, y, 120, 4), setOpacity(darkenColor(color, 0.5), 0.3));
    canvas.fillPath(createStreaksPath(canvas, y, 330, 2.2), [
      '#ffffffd0',
      '#ffffff50',
      '#ffffff20',
    ]);
  });
}

export function drawRainbow(canvas: Canvas, [x, y]: Point, radius: number): void {
  const colors = ['#ff5060', '#ff9848', '#ffe858', '#68e080', '#50b0ff', '#9070f0'];
  colors.forEach((color, index) => {
    const bandRadius = radius - index * 3;
    canvas.strokePath(
      `M${x - bandRadius} ${y}a${bandRadius} ${bandRadius} 0 0 1 ${bandRadius * 2} 0`,
      [setOpacity(color, 0.26), setOpacity(color, 0.1), setOpacity(color, 0)],
      5,
    );
  });
}
