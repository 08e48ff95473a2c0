import { splitAtFlights } from './splitAtFlights';

const AMSTERDAM = { lat: 52.37, lon: 4.9 };
const TOKYO = { lat: 35.68, lon: 139.69 };
const KYOTO = { lat: 35.01, lon: 135.77 };

describe('splitAtFlights', () => {
  it('splits only at legs of 1,000 km or more', () => {
    expect(splitAtFlights([AMSTERDAM, TOKYO, KYOTO])).toEqual([[AMSTERDAM], [TOKYO, KYOTO]]);
  });
});
