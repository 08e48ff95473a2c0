import type { Canvas } from '../../drawing/canvas';
import { type Box, createRoughPath } from '../../drawing/geometry';
import { drawBirds, drawMist } from '../../drawing/sky';
import { drawPerson } from '../../drawing/street';
import { drawGround, drawRock } from '../../drawing/terrain';
import { drawTree } from '../../drawing/trees';
import { drawThicket } from '../../drawing/vegetation';

const SANDSTONE = ['#f4bc80', '#d86c40', '#a84838', '#583850'];

export function drawGrandCanyon(canvas: Canvas): void {
  canvas.drawGroup({ haze: 0.55 }, () =>
    drawRock(canvas, {
      outline:
        '-460,420 -460,258 -300,256 -270,300 -150,304 -120,262 60,256 90,244 460,248 460,420',
      paint: ['#8c78b0', '#584c90'],
      roughness: 2,
      hasStrata: true,
    }),
  );
  for (const x of [-380, -60, 110, 360])
    drawTerracedButte(canvas, [x, 410, 400, canvas.random.getNumber(100, 135)], 0.42);
  canvas.drawGroup({ haze: 0.14 }, () => drawGround(canvas, 404, '#683c5c'));
  drawMist(canvas, 404, 90, 0.6);
  canvas.fillPath(
    'M-10 408Q-90 424-20 446T-40 500T-20 660H50Q-60 550 10 506T-2 440Q-70 424-4 408Z',
    ['#c8f0e8', '#38a0a4', '#206878'],
  );
  drawTerracedButte(canvas, [-270, 470, 440, 150], 0.2);
  drawTerracedButte(canvas, [180, 490, 370, 290], 0.06);
  drawTerracedButte(canvas, [400, 660, 700, 250], 0);
  drawRock(canvas, {
    outline: '-460,452 -260,462 -96,474 -90,496 -130,516 -120,560 -150,590 -110,670 -460,670',
    paint: ['#f0c088', '#a85c40', '#40283c'],
    hasStrata: true,
  });
  drawTree(canvas, [-340, 470], 170, '#4c7444');
  drawThicket(canvas, [-236, 464, 60, 20], ['#7c8c50']);
  drawPerson(canvas, { x: -128, y: 474, scale: 1.3 }, '#2c78b8');
  drawPerson(canvas, { x: -146, y: 473, scale: 1.2 }, '#f8f0e0');
  drawBirds(canvas, [40, 170]);
}

/** Cliffs alternate with slopes, as hard and soft strata erode at different rates. */
function drawTerracedButte(canvas: Canvas, [x, y, width, height]: Box, haze: number): void {
  const profile = [
    [0.05, 1],
    [0.06, 0.87],
    [0.14, 0.76],
    [0.15, 0.63],
    [0.27, 0.52],
    [0.285, 0.32],
    [0.41, 0.2],
    [0.42, 0.1],
    [0.5, 0],
  ];
  const traceSide = (direction: number): string[] =>
    profile.map(
      ([across, up]) =>
        `${x + direction * across * width + canvas.random.getNumber(-3, 3)},${y - up * height}`,
    );
  const rightSide = traceSide(1);
  canvas.drawGroup({ haze }, () => {
    drawRock(canvas, {
      outline: [...traceSide(-1).reverse(), ...rightSide, `${x},${y + 16}`].join(' '),
      paint: SANDSTONE,
      roughness: 3,
      hasStrata: true,
    });
    canvas.fillPath(
      createRoughPath(canvas, [...traceSide(0.22).reverse(), ...rightSide].join(' '), 3),
      ['#38245c78', '#38245c60', '#38245c10'],
    );
    canvas.fillPath(
      createRoughPath(canvas, [...traceSide(-0.5).reverse(), ...traceSide(-0.28)].join(' '), 5),
      ['#38245c20', '#38245c48', '#38245c00'],
    );
  });
}
