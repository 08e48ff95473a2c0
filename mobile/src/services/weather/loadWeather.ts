import type { WeatherResponse } from '../../api/schema';
import { fetchWeather } from '../../api/weather';
import type { StopDay } from '../../domain/weather/weather';
import type { ServiceContext } from '../context';

export async function loadWeather(
  { api, device: { storage } }: ServiceContext,
  stopDay: StopDay,
): Promise<WeatherResponse> {
  const storageKey = `weather:${stopDay.lat},${stopDay.lon},${stopDay.date}`;
  const cachedJson = await storage.getItem(storageKey);
  if (cachedJson !== null) {
    return JSON.parse(cachedJson) as WeatherResponse;
  }
  const weather = await fetchWeather(api, stopDay);
  // The source still revises the figures of the last few days.
  if (weather.isFinal) {
    await storage.setItem(storageKey, JSON.stringify(weather));
  }
  return weather;
}
