import { toFilePath, toFileUrl } from './fileUrl';

it('encodes reserved characters in a file name', () => {
  expect(toFileUrl('/cache/Trip #2 100%.pdf')).toBe('file:///cache/Trip%20%232%20100%25.pdf');
});

it('decodes a file URL', () => {
  expect(toFilePath('file:///cache/Trip%20%232.pdf')).toBe('/cache/Trip #2.pdf');
});
