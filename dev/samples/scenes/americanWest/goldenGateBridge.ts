import { range } from 'es-toolkit';

import { createCylinderPaint, drawBlock } from '../../drawing/architecture';
import { drawSailboat } from '../../drawing/boats';
import type { Canvas, Placement } from '../../drawing/canvas';
import { createBillowPath } from '../../drawing/clouds';
import { darkenColor, lightenColor, setOpacity } from '../../drawing/color';
import { createPolylinePath, type Point, spreadEvenly } from '../../drawing/geometry';
import { drawGlow, drawMist } from '../../drawing/sky';
import { drawRidge, drawRock } from '../../drawing/terrain';
import { drawSkyline } from '../../drawing/town';
import { drawFlowers, drawGrass, drawThicket } from '../../drawing/vegetation';
import { drawWithReflection } from '../../drawing/water';

const ORANGE = '#e84c2c';

export function drawGoldenGateBridge(canvas: Canvas): void {
  drawWithReflection(canvas, 440, '#246c94', () => {
    drawRidge(canvas, { y: 372, height: 40, color: '#58748c', haze: 0.66 });
    canvas.drawGroup({ x: -230, y: 242, scale: 0.45 }, () => drawSkyline(canvas, 440, 130, 0.5));
    drawMist(canvas, 432, 60, 0.8);
    canvas.drawGroup({ lighting: 'floodlit', haze: 0.2 }, () =>
      drawTower(canvas, { x: 190, y: 442, scale: 0.56 }),
    );
  });
  for (const x of [330, 170, -380])
    canvas.fillPath(createBillowPath(canvas, [x, 456, 380, 44]), [
      '#ffffffe0',
      '#ffffff90',
      '#ffffff00',
    ]);
  canvas.fillRect(-122, 500, 64, 90, [setOpacity(ORANGE, 0.35), setOpacity(ORANGE, 0)]);
  canvas.drawGroup({ lighting: 'floodlit' }, () => {
    drawCables(canvas, -18);
    drawDeck(canvas);
    drawTower(canvas, { x: -90, y: 500 });
    drawCables(canvas, 18);
  });
  drawRock(canvas, {
    outline: '-460,470 -340,490 -220,548 -40,590 140,670 -460,670',
    paint: ['#a8804c', '#403838'],
    roughness: 8,
  });
  drawThicket(canvas, [-340, 610, 300, 70]);
  drawGrass(canvas, [-170, 670, 420, 66], '#b8a048');
  drawFlowers(canvas, [-170, 660, 400, 60], 60, ['#ff9c20']);
  drawSailboat(canvas, { x: 150, y: 520, scale: 0.65 });
  drawSailboat(canvas, { x: 290, y: 488, scale: 0.38 });
}

function getDeckY(x: number): number {
  return 392 - x * 0.05;
}

function drawTower(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    for (const y of [-384, -326, -262, -190])
      canvas.fillPath(`M-20 ${y}h40v24l-8-7h-24l-8 7Z`, [ORANGE, darkenColor(ORANGE, 0.35)]);
    canvas.strokePath('M-20-90L20-52L-20-14M20-90L-20-52L20-14', darkenColor(ORANGE, 0.2), 5);
    for (const x of [-20, 20])
      canvas.fillPath(`M${x - 8} 0L${x - 5} -392h10L${x + 8} 0Z`, createCylinderPaint(ORANGE));
    drawBlock(canvas, [0, 4, 76, 14], '#b8a498');
  });
}

function drawDeck(canvas: Canvas): void {
  canvas.fillPath(
    `M-450 ${getDeckY(-450)}L450 ${getDeckY(450)}v5L-450 ${getDeckY(-450) + 22}Z`,
    darkenColor(ORANGE, 0.45),
  );
  canvas.strokePath(
    createPolylinePath(
      range(-450, 460, 8).map((x, index) => [x, getDeckY(x) + (index % 2) * (13 - x * 0.018)]),
    ),
    ORANGE,
    1.5,
  );
  canvas.strokePath(
    `M-450 ${getDeckY(-450)}L450 ${getDeckY(450)}`,
    lightenColor(ORANGE, 0.15),
    3.5,
  );
  if (canvas.light.isDark)
    for (const x of spreadEvenly(-450, 450, 30))
      drawGlow(canvas, [x, getDeckY(x) - 5], 10, '#ffe090');
}

function drawCables(canvas: Canvas, offset: number): void {
  const nearTop: Point = [-90 + offset, 110];
  const farTop: Point = [190 + offset * 0.56, 224];
  for (const [[topX, topY], lowX] of [
    [nearTop, -560],
    [nearTop, 96],
    [farTop, 96],
    [farTop, 470],
  ] as const) {
    const points = range(25).map((step): Point => {
      const ratio = step / 24;
      const lowY = getDeckY(lowX) - 14;
      return [lowX + offset + (topX - lowX - offset) * ratio, lowY + (topY - lowY) * ratio ** 2];
    });
    canvas.strokePath(
      points.map(([x, y]) => `M${x} ${y}V${getDeckY(x)}`).join(''),
      setOpacity(ORANGE, 0.55),
      0.55,
    );
    canvas.strokePath(createPolylinePath(points), ORANGE, 2.2);
  }
}
