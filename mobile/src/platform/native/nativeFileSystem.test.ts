import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { nativeFileSystem } from './nativeFileSystem';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => Buffer.from(text, 'base64'),
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = jest.requireActual<typeof import('node:fs')>('node:fs');
  return {
    ...fs.promises,
    exists: async (path: string) => fs.existsSync(path),
    read: async (path: string, length: number, position: number, encoding: 'base64') =>
      fs.readFileSync(path).toString(encoding, position, position + length),
    // As on iOS, an existing destination is an error.
    async moveFile(sourcePath: string, destinationPath: string) {
      fs.linkSync(sourcePath, destinationPath);
      fs.unlinkSync(sourcePath);
    },
  };
});

let directory: string;
let path: string;

beforeEach(() => {
  directory = mkdtempSync(`${tmpdir()}/wayprint-`);
  path = `${directory}/file`;
});

afterEach(() => rmSync(directory, { recursive: true }));

it('appends bytes to the written ones', async () => {
  await nativeFileSystem.writeBytes(path, Uint8Array.of(0, 255));
  await nativeFileSystem.appendBytes(path, Uint8Array.of(128));

  expect([...readFileSync(path)]).toEqual([0, 255, 128]);
});

it('stores text as UTF-8', async () => {
  await nativeFileSystem.writeText(path, 'Łódź, ');
  await nativeFileSystem.appendText(path, '京都');

  expect(readFileSync(path, 'utf8')).toBe('Łódź, 京都');
});

it('reads a range of bytes', async () => {
  await nativeFileSystem.writeBytes(path, Uint8Array.of(10, 255, 128, 40));

  const bytes = await nativeFileSystem.readBytes(path, { position: 1, length: 2 });

  expect([...bytes]).toEqual([255, 128]);
});

it('replaces the destination of a move', async () => {
  await nativeFileSystem.writeText(path, 'old');
  await nativeFileSystem.writeText(`${path}.partial`, 'new');

  await nativeFileSystem.moveFile(`${path}.partial`, path);

  expect(readFileSync(path, 'utf8')).toBe('new');
});

it('removes a file', async () => {
  await nativeFileSystem.writeText(path, 'text');

  await nativeFileSystem.removePath(path);

  expect(existsSync(path)).toBe(false);
});

it('ignores the removal of a missing path', async () => {
  await expect(nativeFileSystem.removePath(path)).resolves.toBeUndefined();
});
