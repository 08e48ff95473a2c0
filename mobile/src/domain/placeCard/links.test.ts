import { createPhoneUrl, getWebsiteHost, isAllowedUrl } from './links';

describe('getWebsiteHost', () => {
  it('drops the scheme, www and path', () => {
    expect(getWebsiteHost('https://www.Example.com/tickets?day=1')).toBe('example.com');
  });

  it('does not take a user name for the host', () => {
    expect(getWebsiteHost('https://museum.example@other.example/')).toBe('other.example');
  });
});

describe('createPhoneUrl', () => {
  it('dials the first number of a list', () => {
    expect(createPhoneUrl('+39 06 5550 0101; +39 06 5550 0102')).toBe('tel:+390655500101');
  });
});

describe('isAllowedUrl', () => {
  it.each(['http://example.com', 'https://example.com', 'tel:+390655500101'])('allows %s', url => {
    expect(isAllowedUrl(url)).toBe(true);
  });

  it.each(['javascript:alert(1)', 'wayprint://account', 'file:///photo.jpg', 'tel:*#06#', ''])(
    'refuses %p',
    url => {
      expect(isAllowedUrl(url)).toBe(false);
    },
  );
});
