import { rmSync } from 'node:fs';

import express, { type ErrorRequestHandler, type Express } from 'express';
import type { Plugin } from 'vite';

import { createNodeFileSystem } from '../../fakes/fileSystem';
import { API_PATH, DEVICE_PATH } from '../routes';
import { createApiProxy } from './apiProxy';
import { createFileRouter } from './fileRouter';
import { createFontRouter } from './fontRouter';
import { createLibraryRouter, type LibraryOptions } from './libraryRouter';

/** Serves what a browser cannot do for the simulated phone: its photos, files, fonts and network. */
export function createDevicePlugin(options: LibraryOptions & { apiUrl: string }): Plugin {
  const apiProxy = createApiProxy(options.apiUrl);

  function createDeviceApp(): Express {
    const fileSystem = createNodeFileSystem();
    process.once('exit', () => rmSync(fileSystem.cacheDirectory, { recursive: true, force: true }));
    // Node's default handler for Ctrl-C skips the exit event.
    process.once('SIGINT', () => process.exit(130));
    return express()
      .use(apiProxy.router, createFileRouter(fileSystem), createFontRouter())
      .use(createLibraryRouter(options, fileSystem))
      .use(sendError);
  }

  return {
    name: 'wayprint:device',
    config: () => ({ server: { proxy: { [`${API_PATH}/`]: apiProxy.options } } }),
    configureServer: server => void server.middlewares.use(DEVICE_PATH, createDeviceApp()),
    configurePreviewServer: server => void server.middlewares.use(DEVICE_PATH, createDeviceApp()),
  };
}

const sendError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) next(error);
  else response.status(500).type('text').send(error.message);
};
