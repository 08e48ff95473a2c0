import { formatStopLocation } from './formatStopLocation';

const STOP = { name: 'Colosseum', city: 'Rome', isInCity: true, countryCode: 'IT' };

describe('formatStopLocation', () => {
  it('names the city and the country', () => {
    expect(formatStopLocation(STOP)).toBe('Rome, Italy');
  });

  it('omits a city that is only the nearest one', () => {
    expect(formatStopLocation({ ...STOP, isInCity: false })).toBe('Italy');
  });

  it('omits a city that the stop is named after', () => {
    expect(formatStopLocation({ ...STOP, name: 'Rome' })).toBe('Italy');
  });
});
