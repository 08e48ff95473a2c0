import { createHash } from 'node:crypto';

import { getDayOfYear, parseISO } from 'date-fns';
import { round } from 'es-toolkit';
import { Router } from 'express';

import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import { getParameter } from './queryParameters';

const WARMEST_NORTHERN_DAY_OF_YEAR = 205;
const WARM_WMO_CODES = [0, 0, 0, 1, 1, 2, 2, 3, 80, 61];
const COOL_WMO_CODES = [0, 1, 2, 2, 3, 3, 45, 51, 61, 63];
const FREEZING_WMO_CODES = [0, 2, 3, 3, 71, 73];

/** A rough climate: cooler toward the poles, with seasons that reverse at the equator. */
function estimateMeanCelsius(lat: number, date: string): number {
  const daysFromPeak = getDayOfYear(parseISO(date)) - WARMEST_NORTHERN_DAY_OF_YEAR;
  const amplitude = Math.sign(lat) * Math.min(8.5, Math.abs(lat) * 0.23);
  return 26.5 - 0.0056 * lat ** 2 + amplitude * Math.cos((2 * Math.PI * daysFromPeak) / 365);
}

function selectWmoCodes(meanCelsius: number): number[] {
  if (meanCelsius < 1) {
    return FREEZING_WMO_CODES;
  }
  return meanCelsius < 14 ? COOL_WMO_CODES : WARM_WMO_CODES;
}

function buildDailyValues({ lat, lon }: Coordinates, date: string): object {
  // Whole degrees give the stops of one town the same weather on one day.
  const randomBytes = createHash('sha256')
    .update(`${Math.round(lat)},${Math.round(lon)},${date}`)
    .digest();
  const meanCelsius = estimateMeanCelsius(lat, date) + (randomBytes[0] / 255 - 0.5) * 5;
  const halfRangeCelsius = 3 + (randomBytes[1] / 255) * 3;
  const codes = selectWmoCodes(meanCelsius);
  return {
    time: [date],
    weather_code: [codes[randomBytes[2] % codes.length]],
    temperature_2m_max: [round(meanCelsius + halfRangeCelsius, 1)],
    temperature_2m_min: [round(meanCelsius - halfRangeCelsius, 1)],
  };
}

export const openMeteoRouter = Router().get('/v1/archive', (request, response) => {
  const point = { lat: Number(request.query.latitude), lon: Number(request.query.longitude) };
  response.json({
    latitude: point.lat,
    longitude: point.lon,
    daily: buildDailyValues(point, getParameter(request, 'start_date')),
  });
});
