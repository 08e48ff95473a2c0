import { createStopDay, formatTemperature, getWeatherCondition } from './weather';

describe('createStopDay', () => {
  it('rounds the coordinates to two decimals', () => {
    expect(createStopDay({ lat: 41.8902, lon: 12.4962 }, '2026-05-09')).toEqual({
      lat: 41.89,
      lon: 12.5,
      date: '2026-05-09',
    });
  });
});

describe('getWeatherCondition', () => {
  it.each([
    [0, 'Clear'],
    [2, 'Partly cloudy'],
    [3, 'Overcast'],
    [48, 'Fog'],
    [51, 'Drizzle'],
    [67, 'Rain'],
    [71, 'Snow'],
    [82, 'Showers'],
    [85, 'Snow'],
    [95, 'Thunderstorm'],
  ])('maps WMO code %i to %s', (wmoCode, expectedCondition) => {
    expect(getWeatherCondition(wmoCode)).toBe(expectedCondition);
  });
});

describe('formatTemperature', () => {
  it('converts to Fahrenheit', () => {
    expect(formatTemperature(15, 'fahrenheit')).toBe('59°');
  });

  it('writes a minus sign below zero', () => {
    expect(formatTemperature(-3.2, 'celsius')).toBe('−3°');
  });

  it('writes no sign for a value that rounds to zero', () => {
    expect(formatTemperature(-0.3, 'celsius')).toBe('0°');
  });
});
