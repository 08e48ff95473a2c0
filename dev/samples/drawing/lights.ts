export interface Light {
  /** Gradient stops from the zenith to the horizon. */
  sky: [string, string, string, string];
  /** Multiplies the bright colours of a scene. */
  highlightTint: string;
  /** Multiplies the dark colours of a scene. */
  shadowTint: string;
  /** The colour that distant objects fade to. */
  haze: string;
  cloud: { lit: string; shaded: string; count: number };
  /** The sun or the moon. `radius` is 0 unless the disc is low enough to be in the picture. */
  sun: { x: number; y: number; radius: number; glow: string };
  /** Turns on stars, lamps, windows and floodlights. */
  isDark?: boolean;
  hasAurora?: boolean;
}

export const LIGHTS = {
  dawn: {
    sky: ['#4f62a8', '#a08fc4', '#f5b0b0', '#ffe3ae'],
    highlightTint: '#ffdcd0',
    shadowTint: '#8f8ad0',
    haze: '#dcb0c2',
    cloud: { lit: '#ffdcc8', shaded: '#b795c2', count: 4 },
    sun: { x: -215, y: 290, radius: 20, glow: '#ffe2b0' },
  },
  morning: {
    sky: ['#2f93b8', '#72c2d2', '#c6e6dc', '#fff0cc'],
    highlightTint: '#fff9ea',
    shadowTint: '#bcd4ee',
    haze: '#c8e0dc',
    cloud: { lit: '#fffaec', shaded: '#b4d6de', count: 5 },
    sun: { x: -340, y: 170, radius: 0, glow: '#fff6d8' },
  },
  day: {
    sky: ['#155fb8', '#3890dc', '#88c8ee', '#def2f6'],
    highlightTint: '#ffffff',
    shadowTint: '#d0dcfa',
    haze: '#a9cdea',
    cloud: { lit: '#ffffff', shaded: '#a9cdee', count: 7 },
    sun: { x: -420, y: -20, radius: 0, glow: '#dff3ff' },
  },
  mist: {
    sky: ['#4c7494', '#84a8c0', '#c4d8dc', '#f8f0dc'],
    highlightTint: '#eef2f0',
    shadowTint: '#c0d4e4',
    haze: '#cfdcdc',
    cloud: { lit: '#eef1ec', shaded: '#98adba', count: 9 },
    sun: { x: -190, y: 150, radius: 0, glow: '#fffbe8' },
  },
  golden: {
    sky: ['#23748f', '#6fb0b4', '#f5d9a0', '#ffb568'],
    highlightTint: '#ffefd0',
    shadowTint: '#b4a6cc',
    haze: '#dcbcb0',
    cloud: { lit: '#fff0cc', shaded: '#dfae9c', count: 5 },
    sun: { x: -335, y: 225, radius: 22, glow: '#ffe3a0' },
  },
  sunset: {
    sky: ['#2e3277', '#95508f', '#f57f62', '#ffcf70'],
    highlightTint: '#ffcaa8',
    shadowTint: '#8468b4',
    haze: '#d5808a',
    cloud: { lit: '#ffb488', shaded: '#93508c', count: 5 },
    sun: { x: -205, y: 295, radius: 30, glow: '#ffc468' },
  },
  dusk: {
    sky: ['#0d1a4c', '#24408c', '#6c68b0', '#f3a088'],
    highlightTint: '#979ad8',
    shadowTint: '#5660a8',
    haze: '#62619f',
    cloud: { lit: '#b088b8', shaded: '#384690', count: 3 },
    sun: { x: -260, y: 460, radius: 0, glow: '#ff9d78' },
    isDark: true,
  },
  night: {
    sky: ['#050a24', '#0d1c4c', '#1f3a78', '#55609e'],
    highlightTint: '#7484c4',
    shadowTint: '#404c90',
    haze: '#2e4078',
    cloud: { lit: '#4c5f9c', shaded: '#172a5e', count: 2 },
    sun: { x: -200, y: 125, radius: 15, glow: '#5a78c0' },
    isDark: true,
  },
  aurora: {
    sky: ['#040b22', '#08203f', '#0b4a58', '#2c9080'],
    highlightTint: '#80b8d8',
    shadowTint: '#30548c',
    haze: '#17595f',
    cloud: { lit: '#2f8078', shaded: '#0c3848', count: 0 },
    sun: { x: 60, y: 300, radius: 0, glow: '#22b08c' },
    isDark: true,
    hasAurora: true,
  },
} satisfies Record<string, Light>;

export type LightName = keyof typeof LIGHTS;

export function isLowLight(light: Light): boolean {
  return light.isDark === true || light.sun.radius > 0;
}
