import type { Visit } from './visit';

/** 14–23 November 2025, starting with the overnight flight from Amsterdam. */
export const JAPAN: Visit[] = [
  {
    scene: 'schiphol',
    date: '2025-11-14',
    utcOffset: '+01:00',
    position: { lat: 52.3094, lon: 4.7625 },
    shots: [{ time: '13:20', light: 'day', framing: 'wide' }],
  },
  {
    scene: 'planeWindow',
    date: '2025-11-14',
    utcOffset: '+01:00',
    position: { lat: 47.32, lon: 13.21, flight: { altitudeMeters: 10670, speedKmh: 905 } },
    shots: [{ time: '15:20', light: 'golden', framing: 'portrait' }],
  },
  {
    scene: 'planeWindow',
    date: '2025-11-15',
    utcOffset: '+08:00',
    position: { lat: 40.62, lon: 114.35, flight: { altitudeMeters: 11890, speedKmh: 970 } },
    shots: [{ time: '06:50', light: 'dawn', framing: 'wide' }],
  },
  {
    scene: 'tokyoTower',
    date: '2025-11-15',
    utcOffset: '+09:00',
    position: { lat: 35.6586, lon: 139.7454 },
    shots: [
      { time: '16:20', light: 'sunset', framing: 'wide' },
      { time: '17:05', light: 'dusk', framing: 'portrait' },
      { time: '18:30', light: 'night', framing: 'right' },
    ],
  },
  {
    scene: 'sensoji',
    date: '2025-11-16',
    utcOffset: '+09:00',
    position: { lat: 35.7148, lon: 139.7967 },
    shots: [
      { time: '14:10', light: 'day', framing: 'wide' },
      { time: '15:35', light: 'golden', framing: 'portraitClose', scene: 'sensojiLantern' },
      { time: '17:05', light: 'dusk', framing: 'left' },
    ],
  },
  {
    scene: 'chureitoPagoda',
    date: '2025-11-18',
    utcOffset: '+09:00',
    position: { lat: 35.5013, lon: 138.8014 },
    shots: [
      { time: '13:40', light: 'morning', framing: 'wide' },
      { time: '15:20', light: 'golden', framing: 'portrait' },
      { time: '16:20', light: 'sunset', framing: 'wide' },
      { time: '17:00', light: 'dusk', framing: 'close' },
    ],
  },
  {
    scene: 'fushimiInari',
    date: '2025-11-20',
    utcOffset: '+09:00',
    position: { lat: 34.9671, lon: 135.7727 },
    shots: [
      { time: '07:45', light: 'morning', framing: 'wide' },
      { time: '09:30', light: 'day', framing: 'portrait' },
    ],
  },
  {
    scene: 'kinkakuji',
    date: '2025-11-20',
    utcOffset: '+09:00',
    position: { lat: 35.0394, lon: 135.7292 },
    shots: [
      { time: '13:50', light: 'day', framing: 'wide' },
      { time: '15:30', light: 'golden', framing: 'portrait' },
      { time: '16:30', light: 'sunset', framing: 'close' },
    ],
  },
  {
    scene: 'arashiyama',
    date: '2025-11-21',
    utcOffset: '+09:00',
    position: { lat: 35.017, lon: 135.6717 },
    shots: [
      { time: '07:30', light: 'mist', framing: 'wide' },
      { time: '08:50', light: 'morning', framing: 'portrait' },
    ],
  },
  {
    scene: 'itsukushimaShrine',
    date: '2025-11-23',
    utcOffset: '+09:00',
    position: { lat: 34.296, lon: 132.3198 },
    shots: [
      { time: '14:45', light: 'day', framing: 'portrait' },
      { time: '16:45', light: 'sunset', framing: 'wide' },
      { time: '17:35', light: 'dusk', framing: 'close' },
    ],
  },
];
