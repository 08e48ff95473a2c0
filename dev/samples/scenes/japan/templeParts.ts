import { range } from 'es-toolkit';

import { createCylinderPaint } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { type Box, repeatPath, spreadEvenly } from '../../drawing/geometry';
import { drawGlow } from '../../drawing/sky';

export const VERMILION = '#e8482c';

/** A tiled roof with upturned eaves. */
export function drawTempleRoof(
  canvas: Canvas,
  [x, y, width, height]: Box,
  color: string,
  rafterColor = VERMILION,
): void {
  const half = width / 2;
  const halfRidge = Math.max(3, half - height * 2);
  const lift = 6 + width / 26;
  const eaves = `M${-half} ${-lift}C${-half * 0.7} 0 ${half * 0.7} 0 ${half} ${-lift}`;
  const tiles = `${eaves}Q${(half + halfRidge) / 2} ${-lift} ${halfRidge} ${-height}H${-halfRidge}Q${-(half + halfRidge) / 2} ${-lift} ${-half} ${-lift}`;
  canvas.drawGroup({ x, y }, () => {
    canvas.fillPath(
      `${eaves}Q${half * 0.85} 2 ${half * 0.56} ${lift}H${-half * 0.56}Q${-half * 0.85} 2 ${-half} ${-lift}`,
      [darkenColor(rafterColor, 0.25), darkenColor(rafterColor, 0.65)],
    );
    canvas.strokePath(
      spreadEvenly(-0.8 * half, 0.8 * half, 20)
        .map(rafterX => `M${rafterX} -3L${rafterX * 0.82} ${lift * 0.55}`)
        .join(''),
      rafterColor,
      width / 110,
    );
    canvas.fillPath(tiles, createCylinderPaint(color));
    canvas.drawGroup({ clipPath: tiles }, () =>
      canvas.strokePath(
        spreadEvenly(-1, 1, 36)
          .map(
            ratio =>
              `M${ratio * halfRidge} ${-height}Q${ratio * half * 0.7} ${-height * 0.3} ${ratio * half} 0`,
          )
          .join(''),
        '#14182838',
        0.9,
      ),
    );
    canvas.strokePath(eaves, lightenColor(color, 0.4), 2);
  });
}

export function drawTimberStorey(
  canvas: Canvas,
  box: Box,
  bayCount: number,
  color = VERMILION,
  panelColor = '#f8ecd8',
): void {
  const [x, y, width, height] = box;
  canvas.fillRect(x - width / 2, y - height, width, height, [
    darkenColor(panelColor, 0.45),
    panelColor,
    panelColor,
  ]);
  const posts = repeatPath(
    bayCount + 1,
    index => `M${x - width / 2 + (index * width) / bayCount} ${y}v${-height}`,
  );
  canvas.strokePath(
    `${posts}M${x - width / 2} ${y - height * 0.6}h${width}`,
    color,
    1.5 + height / 14,
  );
  canvas.fillRect(x + width / 4, y - height, width / 4 + 2, height, '#38184040');
  const balusters = spreadEvenly(x - width / 2 - 14, x + width / 2 + 14, bayCount * 3).map(
    balusterX => `M${balusterX} ${y}v-9`,
  );
  canvas.strokePath(
    `${balusters.join('')}M${x - width / 2 - 14} ${y - 9}h${width + 28}m0 8h${-width - 28}`,
    color,
    2,
  );
}

export function drawPagoda(canvas: Canvas, placement: Placement, roofColor: string): void {
  canvas.drawGroup({ ...placement, lighting: 'floodlit' }, () => {
    for (const level of range(5)) {
      drawTimberStorey(canvas, [0, -level * 56, 92 - level * 9, 42], 3);
      drawTempleRoof(
        canvas,
        [0, -40 - level * 56, 190 - level * 13, level === 4 ? 34 : 24],
        roofColor,
      );
    }
    canvas.fillPath('M-8-294v-8h6L0-384L2-302h6v8Z', '#a88038');
    for (const ring of range(9))
      canvas.fillEllipse(0, -310 - ring * 6, 7 - ring * 0.4, 1.8, createCylinderPaint('#d8a848'));
    canvas.fillEllipse(0, -373, 3, 5, '#e8bc58');
  });
}

export function drawPaperLantern(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup({ ...placement, lighting: 'floodlit' }, () => {
    if (canvas.light.isDark) drawGlow(canvas, [0, 0], 110, '#ff9048');
    canvas.fillEllipse(0, 0, 42, 48, { radial: ['#ffa858', '#f04830', '#b01c28'] });
    canvas.strokePath(
      spreadEvenly(-40, 40, 11)
        .map(y => {
          const radius = 42 * Math.sqrt(1 - (y / 48) ** 2);
          return `M${-radius} ${y}q${radius} 5 ${radius * 2} 0`;
        })
        .join(''),
      '#70101850',
      0.9,
    );
    canvas.fillPath('M-25-49h50v11h-50ZM-25 38h50v12h-50Z', '#241c24');
    canvas.fillRect(-25, 44, 50, 3, '#e8b848');
  });
}
