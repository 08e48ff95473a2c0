import { range } from 'es-toolkit';

import type { Canvas } from './canvas';
import { drawClouds } from './clouds';
import { mixColors, setOpacity } from './color';
import { SCENE_BOUNDS } from './framings';
import { pickPoint, type Point } from './geometry';

export function drawSky(canvas: Canvas): void {
  const { sky, isDark, hasAurora } = canvas.light;
  canvas.drawGroup({ lighting: 'emissive' }, () => {
    canvas.fillRect(...SCENE_BOUNDS, sky[3]);
    canvas.fillRect(-450, -100, 900, 495, sky);
    if (isDark) drawStars(canvas);
    drawSun(canvas);
    if (hasAurora) for (const y of [115, 250]) drawAuroraBand(canvas, y);
    drawClouds(canvas);
  });
}

export function drawGlow(canvas: Canvas, [x, y]: Point, radius: number, color: string): void {
  const radial = [0.85, 0.42, 0.18, 0.05, 0].map(opacity => setOpacity(color, opacity));
  canvas.drawGroup({ lighting: 'emissive' }, () =>
    canvas.fillEllipse(x, y, radius, radius, { radial }),
  );
}

export function drawMist(canvas: Canvas, y: number, height: number, opacity = 0.6): void {
  const color = mixColors(canvas.light.haze, canvas.light.sky[3], 0.4);
  const stops = [0, opacity, 0].map(stopOpacity => setOpacity(color, stopOpacity));
  canvas.drawGroup({ lighting: 'emissive' }, () =>
    canvas.fillRect(-450, y - height / 2, 900, height, stops),
  );
}

export function drawBirds(canvas: Canvas, [centerX, centerY]: Point): void {
  if (canvas.light.isDark) return;
  for (let index = 0; index < 7; index++) {
    const [x, y] = pickPoint(canvas, [centerX, centerY + 35, 150, 70]);
    canvas.drawGroup(
      {
        x,
        y,
        scale: canvas.random.getNumber(0.4, 0.9),
        rotation: canvas.random.getNumber(-25, 25),
      },
      () => canvas.fillPath('M-10-3Q-4-6 0 0Q4-7 11-5Q4-4 0 3Q-4-3-10-3', '#30344cc0'),
    );
  }
}

function drawSun(canvas: Canvas): void {
  const { x, y, radius, glow } = canvas.light.sun;
  drawGlow(canvas, [x, y], 270, glow);
  if (radius === 0) return;
  drawGlow(canvas, [x, y], radius * 3.6, '#fff4d0');
  canvas.fillEllipse(x, y, radius, radius, '#fffbe6');
}

function drawStars(canvas: Canvas): void {
  for (let index = 0; index < 320; index++) {
    const y = canvas.random.getNumber(-100, 300);
    const radius = 0.35 + canvas.random.getNumber(0, 1) ** 5;
    canvas.fillEllipse(
      canvas.random.getNumber(-450, 450),
      y,
      radius,
      radius,
      setOpacity('#ffffff', (320 - y) / 440),
    );
  }
}

function drawAuroraBand(canvas: Canvas, centerY: number): void {
  for (const x of range(-460, 450, 2)) {
    const y = centerY - x * 0.16 + canvas.random.getNoise(x / 480, centerY, 2) * 62;
    const height = 150 + canvas.random.getNoise(x / 60, centerY + 5, 3) * 55;
    const opacity = 0.16 + Math.round(canvas.random.getNoise(x / 170, centerY + 9, 5) * 16) / 100;
    const green = setOpacity('#38f5a4', Math.max(opacity, 0.02));
    const edge = setOpacity('#78ffb8', Math.max(opacity, 0.02) * 1.5);
    canvas.fillRect(x, y - height, 8, height + 30, [
      '#9a4cff00',
      '#a85cf00e',
      '#40a8d00e',
      '#28e0a416',
      green,
      edge,
      '#38f5a400',
    ]);
  }
}
