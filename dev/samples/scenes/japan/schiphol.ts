import { createCylinderPaint, drawArcade, drawCornice, drawWall } from '../../drawing/architecture';
import type { Canvas } from '../../drawing/canvas';
import { lightenColor } from '../../drawing/color';
import { repeatPath } from '../../drawing/geometry';
import { drawGround } from '../../drawing/terrain';

const LIVERY = '#28a0e0';

export function drawSchiphol(canvas: Canvas): void {
  canvas.drawGroup({ haze: 0.28 }, () => {
    canvas.fillPath('M-162 420L-156 190h28L-122 420Z', createCylinderPaint('#e4e0dc'));
    canvas.fillPath(
      'M-156 214L-178 186v-12h72v12L-128 214ZM-168 150h52v-6h-24v-30h-3v30h-25Z',
      createCylinderPaint('#f4f0ec'),
    );
    canvas.fillPath('M-162 174L-168 150h52L-122 174Z', createCylinderPaint('#286084'));
    drawWall(canvas, [0, 424, 900, 62], '#dce0e4');
    drawArcade(canvas, [0, 412, 900, 36], 44, { style: 'flat', openingRatio: 0.86 });
    drawCornice(canvas, [0, 364, 900, 7], '#ffffff');
  });
  drawGround(canvas, 422, '#9098a8');
  canvas.strokePath('M-450 590Q-120 590-170 486M-450 590H450', '#f8c838', 4);
  canvas.fillPath(
    repeatPath(8, index => `M${index * 120 - 450} 530h64l6 5h-66Z`),
    '#ffffffb0',
  );
  canvas.drawGroup({ y: 410 }, () => drawAirliner(canvas));
  canvas.drawGroup({ x: 120, y: 150, scale: 0.2, rotation: 14, haze: 0.3 }, () =>
    drawFuselage(canvas),
  );
}

function drawAirliner(canvas: Canvas): void {
  canvas.fillEllipse(10, 76, 270, 14, { radial: ['#141c38a0', '#141c3800'] });
  for (const x of [-178, 14, 34]) {
    canvas.fillRect(x - 2, 24, 4, 42, '#787c90');
    canvas.fillEllipse(x, 66, 9, 9, '#202430');
    canvas.fillEllipse(x, 66, 3.5, 3.5, '#c8ccd4');
  }
  drawFuselage(canvas);
}

function drawFuselage(canvas: Canvas): void {
  const outline =
    'M-246 10Q-236-6-212-18Q-194-28-160-28H150L246-22v10Q170 28 100 30H-180Q-236 28-246 10Z';
  canvas.fillPath('M140-26Q164-34 216-128h28L222-22Z', ['#ffffff', '#d0dcec']);
  canvas.fillPath('M190-84h45l-4 18h-52Z', LIVERY);
  canvas.drawGroup({ clipPath: outline }, () => {
    canvas.fillRect(-250, -30, 500, 62, ['#ffffff', '#ffffff', '#98a4c0']);
    canvas.fillRect(-250, -30, 500, 34, [lightenColor(LIVERY, 0.45), LIVERY, LIVERY]);
    canvas.fillRect(-250, 4, 500, 3, '#183c80');
    canvas.fillPath(
      repeatPath(38, index => `M${index * 9 - 172} -10h4v6h-4Z`),
      '#183058',
    );
    canvas.fillPath('M-226-7l12-9h16v8Z', '#182848');
  });
  canvas.fillPath('M-60 18L84-8h16L44 24ZM186-8L252-24h10L226-2Z', ['#f4f8fc', '#98a4bc']);
  canvas.fillPath('M-72 24Q-40 18-8 32v14Q-40 60-72 54Z', ['#ffffff', '#e4e8f0', '#8c98b4']);
  canvas.fillEllipse(-72, 39, 5, 15, '#283048');
}
