import type { Visit } from './visit';

/** 7–14 June 2025, across a border and a time zone. */
export const IBERIA: Visit[] = [
  {
    scene: 'domLuisBridge',
    date: '2025-06-07',
    utcOffset: '+01:00',
    position: { lat: 41.1399, lon: -8.6094 },
    shots: [
      { time: '19:20', light: 'day', framing: 'wide' },
      { time: '20:50', light: 'sunset', framing: 'portrait' },
      { time: '21:45', light: 'dusk', framing: 'close' },
    ],
  },
  {
    scene: 'belemTower',
    date: '2025-06-09',
    utcOffset: '+01:00',
    position: { lat: 38.6916, lon: -9.216 },
    shots: [
      { time: '17:10', light: 'day', framing: 'wide' },
      { time: '19:30', light: 'golden', framing: 'portrait', scene: 'lisbonTram' },
      { time: '20:50', light: 'sunset', framing: 'left' },
    ],
  },
  {
    scene: 'penaPalace',
    date: '2025-06-10',
    utcOffset: '+01:00',
    position: { lat: 38.7876, lon: -9.3906 },
    shots: [
      { time: '09:35', light: 'morning', framing: 'wide' },
      { time: '10:40', light: 'day', framing: 'portrait' },
      { time: '11:55', light: 'day', framing: 'close' },
    ],
  },
  {
    scene: 'plazaDeEspana',
    date: '2025-06-12',
    utcOffset: '+02:00',
    position: { lat: 37.3772, lon: -5.9869 },
    shots: [
      { time: '18:05', light: 'day', framing: 'wide' },
      { time: '20:20', light: 'golden', framing: 'portrait' },
      { time: '22:15', light: 'dusk', framing: 'right' },
    ],
  },
  {
    scene: 'alhambra',
    date: '2025-06-14',
    utcOffset: '+02:00',
    position: { lat: 37.1761, lon: -3.5881 },
    shots: [
      { time: '19:50', light: 'golden', framing: 'wide' },
      { time: '21:20', light: 'sunset', framing: 'portrait', scene: 'courtOfTheMyrtles' },
      { time: '22:10', light: 'dusk', framing: 'close' },
    ],
  },
];
