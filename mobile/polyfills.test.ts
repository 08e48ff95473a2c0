jest.mock('react-native-get-random-values', () => ({}));

it.each([
  ['ascii', [0x57, 0x61, 0x79], 'Way'],
  ['utf-8', [0xc5, 0x81], 'Ł'],
  ['utf-16be', [0x01, 0x41], 'Ł'],
  ['x-mac-roman', [0x8e], 'é'],
])('installs a TextDecoder for %s font tables', (encoding, bytes, expectedText) => {
  jest.requireActual('./polyfills');

  expect(new TextDecoder(encoding).decode(Uint8Array.from(bytes))).toBe(expectedText);
});
