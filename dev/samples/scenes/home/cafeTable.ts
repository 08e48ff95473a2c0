import { range } from 'es-toolkit';

import { createCylinderPaint } from '../../drawing/architecture';
import type { Canvas, Placement } from '../../drawing/canvas';
import { darkenColor, lightenColor } from '../../drawing/color';
import { drawPavement } from '../../drawing/street';
import { createStreaksPath } from '../../drawing/terrain';
import { drawHouseRow } from '../../drawing/town';
import { drawThicket, GREEN_FOLIAGE } from '../../drawing/vegetation';

export function drawCafeTable(canvas: Canvas): void {
  canvas.drawGroup({ haze: 0.42 }, () => {
    drawHouseRow(canvas, [0, 380, 940, 190], 104);
    drawPavement(canvas, 378, '#b09c90');
  });
  canvas.drawGroup({ haze: 0.15 }, () =>
    drawThicket(canvas, [0, 410, 940, 84], [...GREEN_FOLIAGE, '#e05888']),
  );
  drawAwning(canvas, canvas.random.pickItem(['#c83c38', '#1c7868', '#28589c']));
  canvas.fillEllipse(0, 544, 410, 190, '#48302c');
  canvas.fillEllipse(0, 530, 410, 186, ['#e0a868', '#a8643c']);
  canvas.drawGroup({ clipPath: 'M-410 530a410 186 0 1 1 0 1Z' }, () => {
    canvas.fillPath(createStreaksPath(canvas, 344, 160, 1.6), '#60301c38');
    canvas.strokePath('M-410 384H410M-410 440H410M-410 512H410M-410 600H410', '#50281c60', 1.6);
  });
  drawCappuccino(
    canvas,
    { x: -84, y: 440 },
    canvas.random.pickItem(['#f8f4ec', '#38a098', '#e86848']),
  );
  drawCroissant(canvas, { x: 128, y: 474 });
}

function drawAwning(canvas: Canvas, color: string): void {
  for (const index of range(15)) {
    const stripeColor = index % 2 ? '#fff4e0' : color;
    canvas.fillPath(`M${index * 60 - 450} -100h60V92a30 24 0 0 1-60 0Z`, [
      darkenColor(stripeColor, 0.5),
      stripeColor,
    ]);
  }
  canvas.fillRect(-450, 66, 900, 4, '#24183828');
}

function drawPlate(canvas: Canvas, color: string): void {
  canvas.fillEllipse(12, 12, 122, 38, { radial: ['#301820a0', '#30182070', '#30182000'] });
  canvas.fillEllipse(0, 4, 108, 33, darkenColor(color, 0.3));
  canvas.fillEllipse(0, 0, 110, 32, lightenColor(color, 0.3));
  canvas.fillEllipse(0, 1, 72, 19, [darkenColor(color, 0.2), color]);
}

function drawCappuccino(canvas: Canvas, placement: Placement, color: string): void {
  canvas.drawGroup(placement, () => {
    drawPlate(canvas, color);
    canvas.strokePath('M-68-88C-126-100-118-30-52-32', color, 12);
    canvas.fillPath('M-78-108Q-78 8 0 8T78-108Z', createCylinderPaint(color));
    canvas.fillEllipse(0, -108, 78, 27, '#fffaf0');
    canvas.fillEllipse(0, -107, 70, 22, { radial: ['#e0ac70', '#c88444', '#784020'] });
    canvas.fillPath('M0-93C-62-108-30-130 0-116C30-130 62-108 0-93Z', '#fff4dc');
    canvas.strokePath('M0-99C-36-109-18-119 0-111C18-119 36-109 0-99', '#d09858', 1.4);
    for (const x of [-26, 4, 30])
      canvas.fillPath(`M${x} -130c-30-36 26-54-2-104c44 50-10 66 2 104Z`, [
        '#ffffff10',
        '#ffffffb0',
        '#ffffff10',
      ]);
  });
}

function drawCroissant(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    drawPlate(canvas, '#f8f4ec');
    for (const segment of [-3, 3, -2, 2, -1, 1, 0]) {
      canvas.drawGroup(
        {
          x: segment * 23,
          y: segment ** 2 * 3 - 28,
          rotation: segment * 17,
          scale: 1 - Math.abs(segment) * 0.17,
        },
        () => {
          canvas.fillEllipse(0, 0, 26, 36, ['#fcd078', '#e0943c', '#984c20']);
          canvas.strokePath(
            'M-12-28Q-20 0-12 28M0-32Q-3 0 0 32M12-28Q18 0 12 28',
            '#fff0c060',
            1.4,
          );
        },
      );
    }
  });
}
