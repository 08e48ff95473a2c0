import { createCylinderPaint } from './architecture';
import type { Canvas, Placement } from './canvas';
import { spreadEvenly } from './geometry';
import { drawPerson } from './street';

export function drawGondola(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillEllipse(0, 7, 92, 9, { radial: ['#0c1428b0', '#0c142800'] });
    canvas.fillPath('M-24-8v-13q9-6 16 0v7h32v7Z', '#b82c38');
    drawPerson(canvas, { x: 58, y: -11, scale: 1.35 }, '#f8f4ec');
    canvas.strokePath('M52-41h12M52-37h12M52-33h13', '#283c6c', 1.5);
    canvas.fillEllipse(58, -53, 6.5, 1.5, '#f0d080');
    canvas.fillPath('M-98-30Q-78-6-30-9H30Q74-8 98-28Q82 4 40 5H-44Q-84 2-98-30Z', [
      '#383c54',
      '#0c1020',
    ]);
    canvas.strokePath('M-94-25Q-76-5-30-8H30Q72-7 94-24', '#d8ac58', 0.9);
    canvas.strokePath('M-95-22L-100-40l7-2M-98-32h-7M-97-28h-7M-96-24h-7', '#d8dce4', 2);
    canvas.strokePath('M48-40L92 12', '#b88850', 1.6);
  });
}

export function drawSailboat(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillPath('M-22 5H24L4 44Z', ['#ffffff48', '#ffffff00']);
    canvas.fillPath('M0-66Q18-36 24-7H0ZM-2-58Q-20-30-25-7H-3Z', {
      horizontal: ['#ffffff', '#fff8ec', '#c4c8dc'],
    });
    canvas.fillPath('M-28-4H28L20 4H-20Z', '#28385c');
  });
}

export function drawRiverBoat(canvas: Canvas, placement: Placement): void {
  canvas.drawGroup(placement, () => {
    canvas.fillEllipse(0, 8, 84, 9, { radial: ['#0c1428b0', '#0c142800'] });
    canvas.strokePath('M0-8V-98M0-96L-74-22M0-96L66-20', '#38282c', 1.1);
    canvas.fillPath(
      'M-24-86H24Q36-56 26-30Q0-38-26-30Q-14-56-24-86Z',
      createCylinderPaint('#f8ecd4'),
    );
    for (const x of spreadEvenly(-40, 40, 6))
      canvas.fillEllipse(x, -13, 6.4, 7, createCylinderPaint('#a86838'));
    canvas.fillPath('M-84-28Q-56-6 0-9Q50-8 76-26Q62 5 30 5H-36Q-68 2-84-28Z', [
      '#6c4028',
      '#24181c',
    ]);
    canvas.strokePath('M-80-24Q-54-4 0-7Q50-6 73-22', '#f0c048', 2);
  });
}
