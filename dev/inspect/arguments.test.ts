import path from 'node:path';

import { parseOutputPath } from './arguments';

describe('parseOutputPath', () => {
  it('accepts a new file in an existing directory', () => {
    const outputPath = path.join(__dirname, 'book.pdf');

    expect(parseOutputPath(outputPath)).toBe(outputPath);
  });

  it('refuses a missing directory', () => {
    const outputPath = path.join(__dirname, 'missing/book.pdf');

    expect(() => parseOutputPath(outputPath)).toThrow('directory does not exist');
  });

  it('refuses an existing file that is not a PDF', () => {
    expect(() => parseOutputPath(__filename)).toThrow('only a .pdf file is overwritten');
  });
});
