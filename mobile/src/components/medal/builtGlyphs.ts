import type { LandmarkGlyph } from './landmarkGlyph';
import { drawArch, drawCircle, drawRect, repeatShape } from './pathShapes';

export const BUILT_GLYPHS = {
  ancient: {
    palette: 'sunset',
    layers: [
      ['light', 'M10 48V22q12-4 25-3.5l3 4h3l3 5q6 .5 10 2V48Z'],
      ['accent', repeatShape([13, 19.8, 26.6], x => drawRect(x + 0.7, 23, 2.6, 3))],
      ['accent', repeatShape([13, 19.8, 26.6, 33.4, 40.2, 47], x => drawArch(x, 30.5, 4, 6))],
      ['dark', repeatShape([13, 19.8, 26.6, 33.4, 40.2, 47], x => drawArch(x, 40, 4, 8))],
    ],
  },
  castle: {
    palette: 'daylight',
    layers: [
      ['light', 'M12 48V23h3v3h1.5v-3h3v3H21v-3h3v10h3V23h10v10h3V23h3v3h1.5v-3h3v3H49v-3h3v25Z'],
      ['accent', 'M25.5 23.5 31.5 13V7l7 2.2-6 2.2V13l6 10.5Z'],
      ['dark', drawArch(28, 37, 8, 11), repeatShape([16.5, 44.5], x => drawArch(x, 31, 3, 6))],
      ['dark', drawArch(30.7, 26, 2.6, 5)],
    ],
  },
  palace: {
    palette: 'twilight',
    layers: [
      ['accent', drawArch(25, 17, 14, 9), drawRect(31.4, 12, 1.2, 6), 'M9 33l3-5h40l3 5Z'],
      ['light', drawRect(10, 33, 44, 15), drawRect(23.5, 25, 17, 23)],
      ['dark', repeatShape([13, 18.5, 42.5, 48], x => drawArch(x, 37, 3, 7))],
      [
        'dark',
        drawArch(29, 38, 6, 10),
        repeatShape([26.3, 30.8, 35.3], x => drawArch(x, 28.5, 2.4, 5)),
      ],
    ],
  },
  church: {
    palette: 'daylight',
    layers: [
      ['light', 'M17 48V24h9v6l6-6 6 6v-6h9v24Z', 'M31.3 25v-4h-2v-1.4h2v-2h1.4v2h2V21h-2v4Z'],
      ['accent', repeatShape([16, 37], x => `M${x} 24.5l5.5-14 5.5 14Z`), drawCircle(32, 33, 2.8)],
      ['dark', drawArch(28.5, 38.5, 7, 9.5), repeatShape([20, 41], x => drawArch(x, 28, 3, 8))],
    ],
  },
  mosque: {
    palette: 'lagoon',
    layers: [
      [
        'accent',
        'M23 33c-5-9 5-12 9-18 4 6 14 9 9 18Z',
        repeatShape([12, 48], x => `M${x} 22l2-7 2 7Z`),
      ],
      ['light', drawRect(19, 33, 26, 15), repeatShape([12, 48], x => drawRect(x, 22, 4, 26))],
      ['light', repeatShape([11, 47], x => drawRect(x, 27, 6, 1.8))],
      ['dark', drawArch(28.5, 37, 7, 11), repeatShape([22, 38.5], x => drawArch(x, 40, 3.5, 8))],
    ],
  },
  temple: {
    palette: 'sunset',
    layers: [
      ['light', drawRect(22, 38, 20, 10), drawRect(24.5, 28, 15, 8), drawRect(27, 19, 10, 7)],
      ['dark', 'M20 18q8 0 11.4-5V8h1.2v5q3.4 5 11.4 5-1 2.5-5 2.5H25q-4 0-5-2.5Z'],
      ['dark', 'M17 27q6 0 10-2.5h10q4 2.5 10 2.5-1 2.5-5 2.5H22q-4 0-5-2.5Z'],
      ['dark', 'M13 36.5q7 0 11.5-3h15q4.5 3 11.5 3-1 2.5-5 2.5H18q-4 0-5-2.5Z'],
      ['accent', drawRect(29, 41.5, 6, 6.5)],
    ],
  },
  tower: {
    palette: 'night',
    layers: [
      ['light', 'M24 48q3.5-10 4-25h8q.5 15 4 25Z', drawRect(28.5, 16, 7, 6)],
      [
        'accent',
        'M27.5 16.5 32 6l4.5 10.5Z',
        drawRect(25.5, 21.5, 13, 2.5),
        drawRect(25, 33, 14, 2),
      ],
      ['dark', drawArch(29, 40, 6, 8), drawArch(30.8, 26, 2.4, 5), drawArch(31, 18, 2, 3.5)],
    ],
  },
  bridge: {
    palette: 'daylight',
    lines: 'M2 38q12-4 17-18 13 24 26 0 5 14 17 18M12 33v6M25.5 29v10M32 32v7M38.5 29v10M52 33v6',
    layers: [
      ['light', drawRect(0, 38.5, 64, 3)],
      ['accent', repeatShape([17, 43], x => drawArch(x, 17, 4, 31))],
    ],
  },
  monument: {
    palette: 'twilight',
    layers: [
      ['light', 'M17 48V21h30v27h-9V36a6 6 0 0 0-12 0v12Z', drawRect(19, 15, 26, 5)],
      ['accent', drawRect(15, 19, 34, 2.6), drawRect(16, 25.5, 32, 1.4)],
      ['dark', repeatShape([20, 41], x => drawArch(x, 34, 3, 8))],
    ],
  },
  museum: {
    palette: 'night',
    layers: [
      ['light', 'M13 24 32 13 51 24Z', drawRect(15, 25.5, 34, 3), drawRect(13, 44, 38, 4)],
      ['light', repeatShape([17, 25.7, 34.3, 43], x => drawRect(x, 29.5, 4, 13.5))],
      ['accent', drawCircle(32, 19.8, 2.4)],
    ],
  },
  building: {
    palette: 'lagoon',
    layers: [
      ['accent', drawRect(14, 31, 12, 17), 'M38 48V23l12 5v20Z'],
      ['light', 'M24 48V20h3v-5h4.3V8h1.4v7H37v5h3v28Z'],
      [
        'dark',
        repeatShape([23, 27.5, 32, 36.5], y => drawRect(27, y, 10, 1.8)),
        drawRect(30, 42, 4, 6),
      ],
    ],
  },
  square: {
    palette: 'lagoon',
    lines: 'M32 26V13M32 24c0-10-9-9-10-1M32 24c0-10 9-9 10-1M23 30q-5 2-5 9M41 30q5 2 5 9',
    layers: [
      ['accent', 'M30.5 24h3v12l3 6h-9l3-6Z'],
      ['light', 'M22 28h20q-2 6-10 6t-10-6Z', 'M12 41h40v2h-2l-2 5H16l-2-5h-2Z'],
    ],
  },
  oldTown: {
    palette: 'twilight',
    layers: [
      ['light', 'M11 48V30l6.5-8 6.5 8v18Z', drawArch(40, 24, 13, 24)],
      ['accent', 'M25 48V23h2.5v-3.5H30V16h4v3.5h2.5V23H39v25Z'],
      ['dark', repeatShape([14, 18.6, 28.3, 33.3, 43, 47.6], x => drawRect(x, 32, 2.4, 4))],
      [
        'dark',
        repeatShape([15.5, 30, 44.5], x => drawArch(x, 40.5, 4, 7.5)),
        drawCircle(32, 26, 1.8),
      ],
    ],
  },
  market: {
    palette: 'daylight',
    lines: 'M17 28v12M47 28v12',
    layers: [
      ['accent', repeatShape([23, 29, 35, 41], x => drawCircle(x, 38, 2.7))],
      ['light', drawRect(14, 39, 36, 9), `M17 17h30l5 10${'a4 4 0 0 1-8 0'.repeat(5)}Z`],
      ['accent', 'M17 17h6l-3 10a4 4 0 0 1-8 0Z', 'M29 17h6l1 10a4 4 0 0 1-8 0Z'],
      ['accent', 'M41 17h6l5 10a4 4 0 0 1-8 0Z'],
    ],
  },
  themePark: {
    palette: 'twilight',
    lines: `${drawCircle(32, 27, 14)}M32 13v28M18 27h28M22 17l20 20M42 17 22 37`,
    layers: [
      ['light', 'M22 48 32 25l10 23h-3l-7-16.5L25 48Z'],
      ['accent', repeatShape([18, 32, 46], x => drawCircle(x, 27, 2.8)), drawCircle(32, 13, 2.8)],
      ['accent', repeatShape([22, 42], x => drawCircle(x, 17, 2.8) + drawCircle(x, 37, 2.8))],
    ],
  },
  memorial: {
    palette: 'night',
    layers: [['light', 'M28 43l1.5-26L32 12l2.5 5L36 43Z', drawRect(23, 44, 18, 4)]],
  },
} satisfies Record<string, LandmarkGlyph>;
