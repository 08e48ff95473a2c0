import type { Canvas } from '../../drawing/canvas';
import type { Box } from '../../drawing/geometry';
import { AUTUMN_FOLIAGE, drawFlowers, drawGrass, GREEN_FOLIAGE } from '../../drawing/vegetation';

const WINTER = { foliage: ['#e8eef8', '#d0dcec'], ground: '#e8f0fc', flowers: [] };
const SPRING = {
  foliage: ['#f8b0c8', '#88bc4c', '#fcd0dc'],
  ground: '#78b448',
  flowers: ['#e83040', '#ffd030', '#f878a8', '#9050c0'],
};
const SUMMER = {
  foliage: GREEN_FOLIAGE,
  ground: '#68a840',
  flowers: ['#ffffff', '#ffd848', '#f06078'],
};
const AUTUMN = { foliage: AUTUMN_FOLIAGE, ground: '#a0a048', flowers: ['#e8782a', '#eaa434'] };

interface Season {
  foliage: string[];
  ground: string;
  flowers: string[];
}

export function getSeason(month: number): Season {
  return [WINTER, SPRING, SUMMER, AUTUMN][Math.floor(month / 3) % 4];
}

export function drawSeasonalMeadow(canvas: Canvas, area: Box): void {
  const { ground, flowers } = getSeason(canvas.month);
  drawGrass(canvas, area, ground);
  drawFlowers(canvas, area, (flowers.length * area[2]) / 12, flowers);
}
