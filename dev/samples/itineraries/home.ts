import type { Shot, Visit } from './visit';

const POSITIONS = {
  windowsill: { lat: 52.0968, lon: 5.1312 },
  cafeTable: { lat: 52.0951, lon: 5.1279 },
  oudegracht: { lat: 52.0868, lon: 5.1219 },
  park: { lat: 52.0881, lon: 5.1405 },
  windmill: { lat: 52.1232, lon: 5.0801 },
};

interface HomeShot extends Shot {
  date: string;
  scene: keyof typeof POSITIONS;
}

const SHOTS: HomeShot[] = [
  { date: '2024-06-09', time: '19:55', scene: 'oudegracht', light: 'golden', framing: 'wide' },
  { date: '2024-07-14', time: '14:20', scene: 'park', light: 'day', framing: 'wide' },
  { date: '2024-08-18', time: '09:15', scene: 'windowsill', light: 'morning', framing: 'portrait' },
  { date: '2024-09-08', time: '19:55', scene: 'windmill', light: 'sunset', framing: 'wide' },
  { date: '2024-10-03', time: '08:50', scene: 'cafeTable', light: 'morning', framing: 'close' },
  { date: '2024-10-16', time: '17:30', scene: 'windowsill', light: 'golden', framing: 'wide' },
  { date: '2024-11-10', time: '10:40', scene: 'park', light: 'mist', framing: 'portrait' },
  { date: '2024-12-21', time: '17:05', scene: 'oudegracht', light: 'dusk', framing: 'wide' },
  { date: '2025-01-19', time: '08:45', scene: 'windmill', light: 'dawn', framing: 'left' },
  { date: '2025-02-16', time: '13:10', scene: 'park', light: 'day', framing: 'right' },
  { date: '2025-03-23', time: '18:45', scene: 'windowsill', light: 'sunset', framing: 'close' },
  { date: '2025-04-20', time: '11:30', scene: 'windmill', light: 'day', framing: 'wide' },
  { date: '2025-05-11', time: '15:05', scene: 'oudegracht', light: 'day', framing: 'portrait' },
  { date: '2025-06-05', time: '20:25', scene: 'park', light: 'golden', framing: 'close' },
  { date: '2025-06-17', time: '08:10', scene: 'windowsill', light: 'morning', framing: 'left' },
  { date: '2025-07-20', time: '12:35', scene: 'cafeTable', light: 'day', framing: 'portrait' },
  { date: '2025-08-16', time: '20:50', scene: 'oudegracht', light: 'sunset', framing: 'right' },
  { date: '2025-09-21', time: '08:30', scene: 'windmill', light: 'mist', framing: 'portrait' },
  { date: '2025-10-19', time: '17:20', scene: 'park', light: 'golden', framing: 'wide' },
  { date: '2025-11-12', time: '17:30', scene: 'windowsill', light: 'dusk', framing: 'wide' },
  { date: '2025-11-26', time: '09:25', scene: 'oudegracht', light: 'morning', framing: 'portrait' },
  { date: '2025-12-24', time: '16:20', scene: 'park', light: 'sunset', framing: 'left' },
  { date: '2026-01-11', time: '20:15', scene: 'windowsill', light: 'night', framing: 'portrait' },
  { date: '2026-02-15', time: '10:05', scene: 'oudegracht', light: 'mist', framing: 'close' },
  { date: '2026-03-22', time: '17:40', scene: 'cafeTable', light: 'golden', framing: 'right' },
  { date: '2026-04-19', time: '19:15', scene: 'windmill', light: 'golden', framing: 'portrait' },
  { date: '2026-05-07', time: '08:25', scene: 'park', light: 'morning', framing: 'wide' },
  { date: '2026-05-18', time: '12:45', scene: 'windowsill', light: 'day', framing: 'right' },
  { date: '2026-06-21', time: '22:45', scene: 'oudegracht', light: 'dusk', framing: 'left' },
  { date: '2026-07-19', time: '09:00', scene: 'windmill', light: 'morning', framing: 'close' },
  { date: '2026-08-09', time: '15:30', scene: 'park', light: 'day', framing: 'portraitClose' },
  {
    date: '2026-08-30',
    time: '19:10',
    scene: 'oudegracht',
    light: 'golden',
    framing: 'portraitClose',
  },
];

function getDutchUtcOffset(date: string): string {
  const localTime = new Date(`${date}T12:00Z`).toLocaleTimeString('en', {
    timeZone: 'Europe/Amsterdam',
    timeZoneName: 'longOffset',
  });
  return localTime.split('GMT')[1];
}

/** Everyday photos in Utrecht, in every month from June 2024 to August 2026. */
export const HOME: Visit[] = SHOTS.map(({ date, scene, ...shot }) => ({
  scene,
  date,
  utcOffset: getDutchUtcOffset(date),
  position: POSITIONS[scene],
  shots: [shot],
}));
