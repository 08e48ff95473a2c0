/** The palette of the app's own drawings, which stand in for photos and so ignore dark mode. */
export const drawingColors = {
  dawnSky: ['#7fa9d8', '#fbd5b5'],
  daySky: ['#4f9fdc', '#cbe8f4'],
  eveningSky: ['#ef8f6e', '#fde0a8'],
  sun: '#fff3cf',
  marble: '#fdf8ec',
  marbleShade: '#93a3ae',
  sandstone: '#e9b877',
  terracotta: '#a1503a',
  grass: '#5aa469',
  cypress: '#1f5f4a',
  lagoon: '#2f8fa3',
  silhouette: '#17303a',
} as const;
