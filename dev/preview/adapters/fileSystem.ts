import type { FileSystem } from '../../../mobile/src/platform/fileSystem';
import { fetchBytes, fetchJson, requestDevice } from './deviceClient';

/** Registers this browser as a phone, whose files the preview server keeps. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const { cacheDirectory } = await fetchJson<{ cacheDirectory: string }>('PUT', '/phone');
  return {
    cacheDirectory,
    createDirectory: async path => void (await requestDevice('PUT', '/directory', { path })),
    writeBytes: writeFile,
    appendBytes: appendFile,
    writeText: writeFile,
    appendText: appendFile,
    readBytes: (path, { position, length }) =>
      fetchBytes('/file/range', { path, position: String(position), length: String(length) }),
    getSizeBytes: path => fetchJson('GET', '/file/size', { path }),
    async moveFile(path, destinationPath) {
      await requestDevice('PUT', '/file/move', { path, destinationPath });
    },
    removePath: async path => void (await requestDevice('DELETE', '/file', { path })),
  };
}

export async function readFile(path: string, mimeType?: string): Promise<File> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return new File([await fetchBytes('/file', { path })], name, { type: mimeType });
}

async function writeFile(path: string, content: Uint8Array | string): Promise<void> {
  await requestDevice('PUT', '/file', { path }, content);
}

async function appendFile(path: string, content: Uint8Array | string): Promise<void> {
  await requestDevice('PATCH', '/file', { path }, content);
}
