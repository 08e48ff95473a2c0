import { renderAsync, screen } from '@testing-library/react-native';

import { COUNTRIES } from '../domain/places/countries';
import flags from '../generated/flags.json';
import { FlagRow } from './FlagRow';

describe('FlagRow', () => {
  it('labels a flag with the name of its country', async () => {
    await renderAsync(<FlagRow countryCodes={['IS']} size={22} />);

    expect(screen.getByRole('img', { name: 'Iceland' })).toBeOnTheScreen();
  });

  it('counts the countries after the fourth', async () => {
    await renderAsync(<FlagRow countryCodes={['IS', 'IT', 'JP', 'PT', 'ES', 'FR']} size={22} />);

    expect(screen.getByRole('img', { name: 'Spain, France' })).toHaveTextContent('+2');
  });
});

describe('packed flags', () => {
  it('cover every country', () => {
    expect(COUNTRIES.filter(country => !(country.code in flags))).toEqual([]);
  });

  it('use no masks and no ids', () => {
    expect(Object.values(flags).filter(svg => /mask|\bid=/.test(svg))).toEqual([]);
  });
});
