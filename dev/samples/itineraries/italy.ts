import type { Visit } from './visit';

/** 9–16 May 2026, with three untagged photos and one low-resolution photo. */
export const ITALY: Visit[] = [
  {
    scene: 'colosseum',
    date: '2026-05-09',
    utcOffset: '+02:00',
    position: { lat: 41.8902, lon: 12.4922 },
    shots: [
      { time: '18:35', light: 'golden', framing: 'wide' },
      { time: '19:55', light: 'sunset', framing: 'portrait' },
      { time: '20:55', light: 'dusk', framing: 'close' },
    ],
  },
  {
    scene: 'romanForum',
    date: '2026-05-10',
    utcOffset: '+02:00',
    position: { lat: 41.8925, lon: 12.4853 },
    shots: [
      { time: '09:10', light: 'morning', framing: 'wide' },
      { time: '10:25', light: 'day', framing: 'portrait' },
    ],
  },
  {
    scene: 'treviFountain',
    date: '2026-05-10',
    utcOffset: '+02:00',
    position: { lat: 41.9009, lon: 12.4833 },
    shots: [
      { time: '16:20', light: 'day', framing: 'wide' },
      { time: '17:45', light: 'golden', framing: 'portraitClose' },
    ],
  },
  {
    scene: 'pantheon',
    date: '2026-05-10',
    utcOffset: '+02:00',
    position: { lat: 41.8986, lon: 12.4769 },
    shots: [
      { time: '18:50', light: 'golden', framing: 'wide' },
      { time: '21:00', light: 'dusk', framing: 'portrait' },
    ],
  },
  {
    scene: 'cafeTable',
    date: '2026-05-11',
    utcOffset: '+02:00',
    shots: [{ time: '08:40', light: 'morning', framing: 'wide' }],
  },
  {
    scene: 'stPetersBasilica',
    date: '2026-05-11',
    utcOffset: '+02:00',
    position: { lat: 41.9022, lon: 12.4539 },
    shots: [
      { time: '17:30', light: 'day', framing: 'close' },
      { time: '18:45', light: 'golden', framing: 'portrait' },
      { time: '20:05', light: 'sunset', framing: 'wide' },
    ],
  },
  {
    scene: 'valDOrcia',
    date: '2026-05-12',
    utcOffset: '+02:00',
    position: { lat: 43.0655, lon: 11.6115 },
    shots: [
      { time: '06:05', light: 'dawn', framing: 'wide' },
      { time: '07:20', light: 'morning', framing: 'portrait' },
      { time: '09:45', light: 'day', framing: 'right' },
    ],
  },
  {
    scene: 'lemonTree',
    date: '2026-05-12',
    utcOffset: '+02:00',
    shots: [{ time: '13:15', light: 'day', framing: 'portrait' }],
  },
  {
    scene: 'florenceCathedral',
    date: '2026-05-13',
    utcOffset: '+02:00',
    position: { lat: 43.7731, lon: 11.256 },
    shots: [
      { time: '17:50', light: 'golden', framing: 'wide' },
      { time: '18:05', light: 'day', framing: 'portraitClose' },
      { time: '20:15', light: 'sunset', framing: 'close' },
      { time: '21:10', light: 'dusk', framing: 'wide' },
    ],
  },
  {
    scene: 'ponteVecchio',
    date: '2026-05-14',
    utcOffset: '+02:00',
    position: { lat: 43.768, lon: 11.2532 },
    shots: [
      { time: '06:10', light: 'dawn', framing: 'wide' },
      { time: '08:05', light: 'morning', framing: 'close' },
      { time: '09:30', light: 'day', framing: 'left', format: 'lowResolution' },
    ],
  },
  {
    scene: 'pisaTower',
    date: '2026-05-14',
    utcOffset: '+02:00',
    position: { lat: 43.723, lon: 10.3966 },
    shots: [
      { time: '15:40', light: 'day', framing: 'wide' },
      { time: '16:05', light: 'day', framing: 'portraitClose' },
      { time: '18:30', light: 'golden', framing: 'left' },
    ],
  },
  {
    scene: 'lemonTree',
    date: '2026-05-15',
    utcOffset: '+02:00',
    shots: [{ time: '08:20', light: 'morning', framing: 'close', scene: 'vespa' }],
  },
  {
    scene: 'rialtoBridge',
    date: '2026-05-15',
    utcOffset: '+02:00',
    position: { lat: 45.438, lon: 12.3359 },
    shots: [
      { time: '17:25', light: 'day', framing: 'wide' },
      { time: '19:10', light: 'golden', framing: 'portrait' },
      { time: '21:15', light: 'dusk', framing: 'close' },
    ],
  },
  {
    scene: 'piazzaSanMarco',
    date: '2026-05-16',
    utcOffset: '+02:00',
    position: { lat: 45.4342, lon: 12.3385 },
    shots: [
      { time: '05:55', light: 'dawn', framing: 'wide' },
      { time: '07:40', light: 'morning', framing: 'portrait', scene: 'gondolas' },
      { time: '10:15', light: 'day', framing: 'right' },
    ],
  },
];
