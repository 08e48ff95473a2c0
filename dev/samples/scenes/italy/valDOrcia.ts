import type { Canvas } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { repeatPath } from '../../drawing/geometry';
import { drawBirds, drawMist } from '../../drawing/sky';
import { drawRidge } from '../../drawing/terrain';
import { drawHouse } from '../../drawing/town';
import { drawCypress } from '../../drawing/trees';
import { drawFlowers, drawFoliage, drawGrass } from '../../drawing/vegetation';

export function drawValDOrcia(canvas: Canvas): void {
  drawRidge(canvas, { y: 300, height: 44, color: '#586c9c', haze: 0.7 });
  for (const [y, haze] of [
    [330, 0.55],
    [356, 0.38],
    [388, 0.2],
  ]) {
    drawRidge(canvas, {
      y,
      height: 40,
      color: canvas.random.pickItem(['#6c9c50', '#8cac50']),
      haze,
      isSmooth: true,
    });
    drawMist(canvas, y + 36, 70, 0.55);
  }
  drawField(
    canvas,
    'M-450 470Q-220 440-70 374Q40 332 170 372Q320 420 450 410V660H-450Z',
    '#a8c050',
  );
  drawFoliage(canvas, [112, 362, 60, 48], '#587c3c');
  drawHouse(canvas, [72, 362, 62, 30], '#e8bc80');
  drawHouse(canvas, [26, 362, 58, 52], '#f4d49c');
  for (const [x, height] of [
    [-20, 84],
    [-38, 66],
    [140, 74],
    [158, 56],
  ])
    drawCypress(canvas, [x, 370], height);
  drawField(canvas, 'M450 440Q250 420 60 480T-450 500V660H450Z', '#d4c058');
  canvas.fillPath(
    'M22 362Q-90 392-30 418Q80 452-40 496Q-150 540-110 660H20Q-70 556 10 508Q122 450-12 412Q-70 392 32 362Z',
    ['#fff0cc', '#d8b488'],
  );
  for (const [x, y] of [
    [-62, 396],
    [-58, 420],
    [38, 424],
    [76, 450],
    [-46, 474],
    [78, 496],
    [-128, 524],
    [-186, 572],
  ]) {
    drawCypress(canvas, [x, y], (y - 320) * 0.72);
  }
  drawField(canvas, 'M-450 540Q-250 590-60 580T450 520V660H-450Z', '#5c9040');
  drawGrass(canvas, [0, 670, 900, 90], '#74a040');
  drawFlowers(canvas, [0, 660, 900, 84], 300, ['#e83424', '#f85838']);
  drawBirds(canvas, [130, 200]);
}

function drawField(canvas: Canvas, outline: string, color: string): void {
  canvas.fillPath(outline, [
    lightenColor(color, 0.2),
    darkenColor(color, 0.2),
    darkenColor(color, 0.5),
  ]);
  const furrows = repeatPath(
    46,
    index => `M${index * 14 - 240} 340Q${index * 30 - 600} 430 ${index * 52 - 1300} 660`,
  );
  canvas.drawGroup({ clipPath: outline }, () => canvas.strokePath(furrows, '#28482818', 4));
}
