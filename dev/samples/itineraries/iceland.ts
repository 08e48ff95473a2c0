import type { Visit } from './visit';

/** 12–19 September 2026: the latest items in the library, including its only video. */
export const ICELAND: Visit[] = [
  {
    scene: 'hallgrimskirkja',
    date: '2026-09-12',
    utcOffset: '+00:00',
    position: { lat: 64.1417, lon: -21.9266 },
    shots: [
      { time: '19:45', light: 'sunset', framing: 'wide' },
      { time: '20:50', light: 'dusk', framing: 'portrait' },
      { time: '23:10', light: 'aurora', framing: 'left' },
    ],
  },
  {
    scene: 'gullfoss',
    date: '2026-09-13',
    utcOffset: '+00:00',
    position: { lat: 64.3271, lon: -20.1199 },
    shots: [
      { time: '09:40', light: 'morning', framing: 'wide' },
      { time: '10:20', light: 'mist', framing: 'portrait' },
      { time: '11:35', light: 'day', framing: 'right' },
    ],
  },
  {
    scene: 'skogafoss',
    date: '2026-09-14',
    utcOffset: '+00:00',
    position: { lat: 63.5321, lon: -19.5114 },
    shots: [
      { time: '10:50', light: 'day', framing: 'wide' },
      { time: '11:05', light: 'morning', framing: 'right', format: 'video' },
      { time: '11:50', light: 'mist', framing: 'portrait' },
    ],
  },
  {
    scene: 'reynisfjara',
    date: '2026-09-14',
    utcOffset: '+00:00',
    position: { lat: 63.4027, lon: -19.0435 },
    shots: [
      { time: '17:20', light: 'mist', framing: 'wide' },
      { time: '18:40', light: 'golden', framing: 'portrait' },
      { time: '19:35', light: 'sunset', framing: 'right' },
    ],
  },
  {
    scene: 'jokulsarlon',
    date: '2026-09-16',
    utcOffset: '+00:00',
    position: { lat: 64.0484, lon: -16.1794 },
    shots: [
      { time: '06:40', light: 'dawn', framing: 'wide' },
      { time: '08:15', light: 'morning', framing: 'portrait' },
      { time: '10:30', light: 'day', framing: 'close' },
    ],
  },
  {
    scene: 'godafoss',
    date: '2026-09-17',
    utcOffset: '+00:00',
    position: { lat: 65.6828, lon: -17.5502 },
    shots: [
      { time: '16:45', light: 'day', framing: 'wide' },
      { time: '18:20', light: 'golden', framing: 'portrait' },
      { time: '19:20', light: 'sunset', framing: 'close' },
    ],
  },
  {
    scene: 'kirkjufell',
    date: '2026-09-19',
    utcOffset: '+00:00',
    position: { lat: 64.9271, lon: -23.3071 },
    shots: [
      { time: '19:35', light: 'sunset', framing: 'portrait' },
      { time: '22:20', light: 'aurora', framing: 'wide' },
      { time: '22:45', light: 'aurora', framing: 'wide', scene: 'countryChurch' },
      { time: '23:15', light: 'night', framing: 'wide' },
    ],
  },
];
