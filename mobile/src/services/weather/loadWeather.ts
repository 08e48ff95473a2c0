import type { WeatherResponse } from '../../api/schema';
import { fetchWeather } from '../../api/weather';
import type { StopDay } from '../../domain/weather/weather';
import type { ServiceContext } from '../context';

/** The source still revises the last few days, so for those the cache only replaces a failure. */
export async function loadWeather(
  { api, device: { storage } }: ServiceContext,
  stopDay: StopDay,
): Promise<WeatherResponse> {
  const storageKey = `weather:${stopDay.lat},${stopDay.lon},${stopDay.date}`;
  const cached = JSON.parse(
    (await storage.getItem(storageKey)) ?? 'null',
  ) as WeatherResponse | null;
  if (cached?.isFinal) {
    return cached;
  }
  try {
    const weather = await fetchWeather(api, stopDay);
    await storage.setItem(storageKey, JSON.stringify(weather));
    return weather;
  } catch (error) {
    if (!cached) {
      throw error;
    }
    return cached;
  }
}
