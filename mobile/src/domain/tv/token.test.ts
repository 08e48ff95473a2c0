import { createShowToken } from './token';

function mockRandomValues(values: number[]) {
  const getRandomValues = jest.spyOn(crypto, 'getRandomValues');
  values.forEach(value => getRandomValues.mockReturnValueOnce(Uint32Array.of(value)));
}

afterEach(() => jest.restoreAllMocks());

it('pads a token to 6 digits', () => {
  mockRandomValues([7_000_042]);

  expect(createShowToken()).toBe('000042');
});

it('draws again for a value that would bias the token', () => {
  mockRandomValues([4_294_000_000, 4_293_999_999]);

  expect(createShowToken()).toBe('999999');
});
