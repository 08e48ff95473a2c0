import { round } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { TemperatureUnit } from '../settings';
import type { CalendarDate } from '../time';

/** About a kilometre: enough for weather, and it does not reveal an address. */
const COORDINATE_DECIMAL_COUNT = 2;

/** Each condition covers the WMO codes from the previous entry's `maxCode` up to its own. */
const CONDITIONS = [
  { maxCode: 0, name: 'Clear' },
  { maxCode: 2, name: 'Partly cloudy' },
  { maxCode: 39, name: 'Overcast' },
  { maxCode: 49, name: 'Fog' },
  { maxCode: 59, name: 'Drizzle' },
  { maxCode: 69, name: 'Rain' },
  { maxCode: 79, name: 'Snow' },
  { maxCode: 84, name: 'Showers' },
  { maxCode: 94, name: 'Snow' },
  { maxCode: 99, name: 'Thunderstorm' },
] as const;

export type WeatherCondition = (typeof CONDITIONS)[number]['name'];

export interface StopDay extends Coordinates {
  date: CalendarDate;
}

export function createStopDay(stop: Coordinates, date: CalendarDate): StopDay {
  return {
    lat: round(stop.lat, COORDINATE_DECIMAL_COUNT),
    lon: round(stop.lon, COORDINATE_DECIMAL_COUNT),
    date,
  };
}

export function getWeatherCondition(wmoCode: number): WeatherCondition {
  return CONDITIONS.find(({ maxCode }) => wmoCode <= maxCode)?.name ?? 'Overcast';
}

/** "15°", "−3°" */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  const degrees = Math.round(unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}
