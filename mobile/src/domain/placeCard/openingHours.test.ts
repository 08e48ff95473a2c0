import { formatOpeningHours } from './openingHours';

describe('formatOpeningHours', () => {
  it.each([
    ['24/7', ['Always open']],
    ['Mo-Su 08:30-19:15', ['Daily 08:30–19:15']],
    ['09:00-17:00', ['Daily 09:00–17:00']],
    ['sunrise-sunset', ['Daily sunrise–sunset']],
    ['Sa 00:00-24:00', ['Sat all day']],
    ['Tu-Su 09:30-17:30; Mo off;', ['Tue–Sun 09:30–17:30', 'Mon closed']],
    ['Mo-Fr 09:00-12:00,14:00-18:00', ['Mon–Fri 09:00–12:00, 14:00–18:00']],
    ['Mo-Fr 09:00-17:00, Sa 10:00-14:00', ['Mon–Fri 09:00–17:00', 'Sat 10:00–14:00']],
    ['Su,PH off', ['Sun, public holidays closed']],
    ['Apr-Oct: Mo-Su 09:00-19:00; Dec 25 off', ['Apr–Oct: daily 09:00–19:00', 'Dec 25 closed']],
    ['Su[-1] 09:00-14:00', ['Last Sun 09:00–14:00']],
    ['Fr 18:00+', ['Fri from 18:00']],
  ])('formats %s', (openingHours, expectedLines) => {
    expect(formatOpeningHours(openingHours)).toEqual(expectedLines);
  });

  it('leaves the words of a quoted comment unchanged', () => {
    expect(formatOpeningHours('Sa 10:00-12:00 "We close off-season; call us"')).toEqual([
      'Sat 10:00–12:00 (We close off-season; call us)',
    ]);
  });
});
