import type { LandmarkGlyph } from './landmarkGlyph';
import { drawCircle, drawRect, repeatShape } from './pathShapes';

function drawPine(x: number, y: number): string {
  return `M${x} ${y}l5 8h-2.5l4.5 7h-3l4.5 7H${x + 1}V48h-2V${y + 22}h-7.5l4.5-7h-3l4.5-7h-2.5Z`;
}

export const NATURAL_GLYPHS = {
  garden: {
    palette: 'lagoon',
    layers: [
      ['dark', drawRect(31, 30, 2, 18), 'M32 47q-12 0-14-11 12 0 14 11 2-11 14-11-2 11-14 11Z'],
      ['accent', 'M32 11q8 7 5 15H27q-3-8 5-15Z'],
      ['light', 'M22 15q7 1 10 8 3-7 10-8v8a10 10 0 0 1-20 0Z'],
    ],
  },
  mountain: {
    palette: 'forest',
    layers: [
      ['dark', 'M30 48 45 24l17 24Z'],
      ['accent', 'M4 48 27 13l23 35Z'],
      ['light', 'M27 13l8.5 13-4.5-2-3 5-4-5-6 2.7Z', 'M45 24l5 7-4-1-2 2-3-1.6Z'],
    ],
  },
  volcano: {
    palette: 'twilight',
    layers: [
      [
        'light',
        drawCircle(32, 20, 3.5),
        drawCircle(28, 15, 4.5),
        drawCircle(35, 13, 5.5),
        drawCircle(41, 15, 3.5),
      ],
      ['dark', 'M6 48q14-7 20-22h12q6 15 20 22Z'],
      ['accent', 'M26 26h12l3.5 7.5-4.5-2-2 8-3.5-8-3.5 4-1-4-4.5 2Z'],
    ],
  },
  waterfall: {
    palette: 'forest',
    layers: [
      ['accent', 'M0 23l14-5 11 2h14l11-3 14 6v25H0Z'],
      ['dark', 'M19 48l2-18 4-10h14l4 11 2 17Z'],
      [
        'light',
        'M25 20h14l1.5 28h-17Z',
        repeatShape([21, 28, 36, 43], x => drawCircle(x, 47, 4.5)),
      ],
      ['accent', drawRect(28, 24, 1, 11), drawRect(31.6, 29, 1, 11), drawRect(35.2, 23, 1, 9)],
    ],
  },
  lake: {
    palette: 'ice',
    layers: [
      ['dark', 'M0 36 20 17l12 12 10-9 22 16v12H0Z'],
      ['light', 'M20 17l6 6-4-.5-2 2.5-2-2.5-4 .2Z', 'M42 20l6 4.4-5-.4-2 2-3-2.4Z'],
      ['accent', 'M9 41a23 6.5 0 0 1 46 0 23 6.5 0 0 1-46 0Z'],
      ['light', drawRect(20, 38.5, 14, 1.4), drawRect(30, 42.3, 14, 1.4)],
    ],
  },
  beach: {
    palette: 'daylight',
    lines: 'M32 27v18',
    layers: [
      ['dark', drawRect(0, 39, 64, 9)],
      ['light', 'M4 48q28-12 56 0Z', 'M15 29a17 15 0 0 1 34 0Z'],
      ['accent', 'M15 29a17 15 0 0 1 17-15q-7 5-6 15Z', 'M49 29a17 15 0 0 0-17-15q7 5 6 15Z'],
    ],
  },
  island: {
    palette: 'lagoon',
    layers: [
      ['dark', 'M28 44q0-13 4.5-22l2 .5Q31 32 32.5 44Z'],
      ['accent', 'M12 48q20-14 40 0Z'],
      [
        'light',
        'M33 22q-10-1-15 8 0-12 13-10-4-5-11-3 8-8 13.5 2Q39 10 47 17q-7-1-11 3 13-1 12 11-5-9-15-9Z',
      ],
    ],
  },
  canyon: {
    palette: 'sunset',
    layers: [
      ['accent', 'M8 48V22h15l2 9 3 2 4 10 4-8 3-1 2-9h15v23Z'],
      ['dark', 'M0 28h15l2 8 4 2 4 10H0Z', 'M64 31H49l-2 7-4 2-3 8h24Z'],
      ['light', drawCircle(32.5, 21, 5), 'M32 42q3 2 1 3t3 3h-8q-1-2 2-3t2-3Z'],
    ],
  },
  rock: {
    palette: 'sunset',
    layers: [
      ['light', drawCircle(32, 38, 4)],
      ['accent', 'M12 48l4-10 1-13 6-8 14-2 9 6 2 14 5 13H40l1-11-3-10-7-2-6 4-2 9 1 10Z'],
      ['dark', 'M37 15l9 6 2 14 5 13h-7l-1-13-3-12Z'],
    ],
  },
  cave: {
    palette: 'forest',
    layers: [
      ['accent', 'M4 48l7-19 11-11 12-4 12 7 8 11 6 16Z'],
      ['dark', 'M17 48l2-13 4-7 2 4 2-8 3-1 2 9 2-9 4 2 1 5 2-2 4 8 2 12Z'],
      ['light', drawRect(25, 42, 11, 1.4), drawRect(30, 45.5, 10, 1.4)],
    ],
  },
  glacier: {
    palette: 'ice',
    layers: [
      ['light', 'M10 48l5-16 6-2 8-16 7 9 5-1 5 12 4 2 4 12Z'],
      ['accent', 'M29 14l7 9 5-1 5 12 4 2 4 12H34l3-12-7-7Z', 'M21 30l3 18h-6Z'],
    ],
  },
  desert: {
    palette: 'sunset',
    layers: [
      ['light', drawCircle(43, 23, 6), 'M20 48q20-18 44-9v9Z'],
      ['accent', 'M0 40q22-6 46 8H0Z'],
      [
        'dark',
        'M23 48V37q-7 0-7-6v-5a2 2 0 0 1 4 0v5q0 2 3 2V19a2.5 2.5 0 0 1 5 0v10q3 0 3-2v-4a2 2 0 0 1 4 0v4q0 6-7 6v15Z',
      ],
    ],
  },
  geothermal: {
    palette: 'ice',
    lines: 'M27 39q-3-8-9-7M37 39q3-8 9-7',
    layers: [
      ['accent', drawCircle(23, 22, 5), drawCircle(41, 22, 5), 'M16 48l10-6h12l10 6Z'],
      ['light', 'M30 43q0-12-4-21h12q-4 9-4 21Z', drawCircle(32, 16, 6.5)],
      ['light', repeatShape([26.5, 37.5], x => drawCircle(x, 20, 4.5))],
    ],
  },
  nature: {
    palette: 'forest',
    layers: [
      ['light', drawCircle(44, 17, 4.5)],
      ['accent', drawPine(18, 23), drawPine(46, 24)],
      ['dark', drawPine(32, 14), drawPine(32, 21)],
    ],
  },
} satisfies Record<string, LandmarkGlyph>;
