export type Appearance = 'system' | 'light' | 'dark';
export type DistanceUnit = 'km' | 'mi';
export type TemperatureUnit = 'celsius' | 'fahrenheit';

export interface Settings {
  hasCompletedOnboarding: boolean;
  appearance: Appearance;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
  secondsPerSlide: number;
  isAutoplayEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  appearance: 'system',
  distanceUnit: 'km',
  temperatureUnit: 'celsius',
  secondsPerSlide: 6,
  isAutoplayEnabled: true,
};
