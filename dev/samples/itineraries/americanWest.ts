import type { Visit } from './visit';

/** 5–13 October 2024. Monument Valley observes daylight saving time, unlike the Grand Canyon. */
export const AMERICAN_WEST: Visit[] = [
  {
    scene: 'goldenGateBridge',
    date: '2024-10-05',
    utcOffset: '-07:00',
    position: { lat: 37.8199, lon: -122.4783 },
    shots: [
      { time: '17:15', light: 'golden', framing: 'portrait' },
      { time: '18:35', light: 'sunset', framing: 'wide' },
      { time: '19:15', light: 'dusk', framing: 'left' },
    ],
  },
  {
    scene: 'yosemiteValley',
    date: '2024-10-08',
    utcOffset: '-07:00',
    position: { lat: 37.7456, lon: -119.5936 },
    shots: [
      { time: '07:05', light: 'dawn', framing: 'wide' },
      { time: '08:40', light: 'morning', framing: 'portrait' },
      { time: '11:10', light: 'day', framing: 'close' },
    ],
  },
  {
    scene: 'grandCanyon',
    date: '2024-10-11',
    utcOffset: '-07:00',
    position: { lat: 36.0617, lon: -112.1077 },
    shots: [
      { time: '14:50', light: 'day', framing: 'wide' },
      { time: '16:45', light: 'golden', framing: 'portrait' },
      { time: '17:50', light: 'sunset', framing: 'right' },
    ],
  },
  {
    scene: 'monumentValley',
    date: '2024-10-13',
    utcOffset: '-06:00',
    position: { lat: 36.9826, lon: -110.1119 },
    shots: [
      { time: '17:25', light: 'golden', framing: 'wide' },
      { time: '18:35', light: 'sunset', framing: 'portrait' },
      { time: '20:40', light: 'night', framing: 'left' },
    ],
  },
];
