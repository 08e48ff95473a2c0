import { createTestSource } from '../../../../dev/testing/printFixtures';
import { buildShareText } from './tripShare';

describe('buildShareText', () => {
  it('lists the places and captions of each day between the title and the store link', () => {
    const source = createTestSource([
      { caption: 'Up early' },
      {},
      { stopName: 'Louvre' },
      { stopName: 'Colosseum', date: '2026-05-13' },
    ]);

    const text = buildShareText({ ...source, distanceUnit: 'km' }, 'https://example.com/get');

    expect(text.split('\n\n')).toEqual([
      'Paris and Rome\n10–14 May 2026 · 2 stops · 1,109 km',
      'Day 1 · Sun 10 May\nEiffel Tower → Louvre\n“Up early”',
      'Day 4 · Wed 13 May\nColosseum',
      'Made with Wayprint\nhttps://example.com/get',
    ]);
  });
});
