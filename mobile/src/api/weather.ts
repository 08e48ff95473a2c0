import type { StopDay } from '../domain/weather/weather';
import type { ApiClient } from './client';
import type { WeatherResponse } from './schema';

export async function fetchWeather(api: ApiClient, stopDay: StopDay): Promise<WeatherResponse> {
  return (await api.get<WeatherResponse>('/weather', { params: stopDay })).data;
}
