import type { Canvas } from '../../drawing/canvas';
import { createRoughPath } from '../../drawing/geometry';
import { drawBirds } from '../../drawing/sky';
import { drawPerson } from '../../drawing/street';
import { drawBoulders, drawGround, drawRock } from '../../drawing/terrain';
import { drawRainbow, drawRapids, drawSpray, drawWaterfall } from '../../drawing/water';
import { drawMossyCliff } from './mossyCliff';

export function drawSkogafoss(canvas: Canvas): void {
  drawRock(canvas, {
    outline: '-200,500 -200,160 0,168 200,160 200,500',
    paint: ['#44484c', '#242c38'],
  });
  drawWaterfall(canvas, [0, 492, 200, 332]);
  drawMossyCliff(
    canvas,
    '460,110 300,116 170,134 92,152 100,230 124,330 136,430 170,500 460,500',
    '460,102 300,108 170,126 88,150 130,180 190,196 220,262 290,250 350,300 460,290',
  );
  drawMossyCliff(
    canvas,
    '-460,40 -280,60 -190,116 -92,146 -106,260 -120,380 -160,500 -460,500',
    '-460,32 -280,52 -188,108 -88,144 -170,168 -260,150 -330,200 -460,180',
  );
  drawMossyCliff(
    canvas,
    '460,360 330,386 220,440 160,500 460,500',
    '460,350 330,376 226,430 170,496 460,500',
  );
  drawMossyCliff(
    canvas,
    '-460,240 -300,280 -206,350 -190,430 -150,500 -460,500',
    '-460,230 -300,270 -202,346 -270,400 -330,496 -460,500',
  );
  drawGround(canvas, 492, '#444858');
  canvas.drawGroup(
    {
      clipPath: createRoughPath(
        canvas,
        '-150,488 150,488 190,510 20,534 -50,580 10,670 -380,670 -270,570 -160,524',
        4,
      ),
    },
    () => drawRapids(canvas, 488, '#4c9cb8'),
  );
  drawSpray(canvas, [0, 494, 300, 44]);
  drawSpray(canvas, [0, 498, 300, 20]);
  drawRainbow(canvas, [30, 500], 190);
  drawPerson(canvas, { x: 70, y: 534, scale: 1.35 }, '#f8b820');
  drawBoulders(canvas, [260, 650, 440, 100], 14, '#646878');
  drawBoulders(canvas, [-370, 590, 160, 70], 5, '#646878');
  drawBirds(canvas, [0, 90]);
}
