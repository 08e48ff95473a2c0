import { createCylinderPaint } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { lightenColor, mixColors } from '../../drawing/color';
import {
  createLensPath,
  drawSymmetric,
  pickPoint,
  repeatPath,
  spreadEvenly,
} from '../../drawing/geometry';
import { createStreaksPath, drawGround } from '../../drawing/terrain';
import { drawKimonoWalker } from './kimonoWalker';

export function drawArashiyama(canvas: Canvas): void {
  canvas.fillRect(-450, -100, 900, 540, {
    horizontal: ['#1c5040', '#68a858', '#f0f8c0', '#68a858', '#1c5040'],
  });
  drawGround(canvas, 420, '#587c38');
  for (const depth of [0.75, 0.55, 0.32, 0.14, 0]) {
    for (const side of [-1, 1]) {
      for (const x of spreadEvenly(175 - depth * 210, 470, Math.round(6 + depth * 20)))
        drawStalk(canvas, side * (x + canvas.random.getNumber(-12, 12)), depth);
    }
    const leaves = repeatPath(520, () =>
      createLensPath(
        [
          canvas.random.getNumber(-450, 450),
          -100 + canvas.random.getNumber(0, 1) ** 1.6 * (220 + depth * 330),
        ],
        30 - depth * 22,
        5 - depth * 3,
        canvas.random.getNumber(0.2, 2.9),
      ),
    );
    canvas.fillPath(leaves, mixColors('#2c7038', '#d8ec90', depth));
  }
  canvas.fillPath('M-8 420Q-10 480-190 660H190Q50 480 22 420Z', ['#fff0c0', '#c4a878', '#74644c']);
  canvas.drawGroup({ clipPath: 'M-8 420Q-10 480-190 660H190Q50 480 22 420Z' }, () =>
    canvas.fillPath(createStreaksPath(canvas, 424, 170, 6), '#28402c38'),
  );
  canvas.drawGroup({ x: 6 }, () => drawSymmetric(canvas, () => drawBrushwoodFence(canvas)));
  for (const x of [-190, -90, 10])
    canvas.fillPath(`M${x} -100h30L${x + 290} 520h-80Z`, ['#fffcd048', '#fffcd000']);
  drawKimonoWalker(canvas, { x: 4, y: 520 }, '#fce4e4', '#e03030');
}

/** `depth` runs from 0 for the nearest stalks to 1 for those lost in the light. */
function drawStalk(canvas: Canvas, x: number, depth: number): void {
  const width = (17 - depth * 18) * canvas.random.getNumber(0.75, 1.2);
  const color = mixColors(
    canvas.random.pickItem(['#3c8c48', '#68a440', '#287050']),
    '#d4eca8',
    depth,
  );
  canvas.drawGroup(
    { x, y: 540 - depth * 150, rotation: canvas.random.getNumber(-1.6, 1.6) - Math.sign(x) * 3 },
    () => {
      canvas.fillRect(
        -width / 2,
        -680,
        width,
        680,
        depth > 0.5 ? color : createCylinderPaint(color),
      );
      const spacing = width * canvas.random.getNumber(3, 4) + 16;
      canvas.strokePath(
        repeatPath(680 / spacing, index => `M${-width / 2} ${-index * spacing}h${width}`),
        lightenColor(color, 0.45),
        width / 9,
      );
    },
  );
}

function drawBrushwoodFence(canvas: Canvas): void {
  const outline = 'M15 422Q40 490 190 660H450V560Q150 470 15 412Z';
  canvas.fillPath(outline, ['#d8c078', '#947040', '#48382c']);
  canvas.drawGroup({ clipPath: outline }, () => {
    for (const color of ['#38282050', '#f8e0a040'])
      canvas.strokePath(
        repeatPath(
          260,
          () =>
            `M${pickPoint(canvas, [230, 660, 440, 260]).join(' ')}l${canvas.random.getNumber(-3, 3)} 36`,
        ),
        color,
        1,
      );
  });
  canvas.fillPath(
    'M16 416Q110 490 380 660h-24Q100 492 16 416M16 414Q150 480 450 596v12Q150 486 16 414',
    '#544028',
  );
}
