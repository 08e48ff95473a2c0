import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { type Request, Router } from 'express';

import type { NodeFileSystem } from '../../fakes/fileSystem';
import { createLoopbackStaticServer } from '../../fakes/staticServer';
import { getPhoneId, getQueryValue, PHONE_COOKIE_NAME } from './requests';

/** The phone's file system and static server. `fileSystem` rejects a path outside its directory. */
export function createFileRouter(fileSystem: NodeFileSystem): Router {
  const router = Router();
  const staticServer = createLoopbackStaticServer();
  const getPath = (request: Request): string => getQueryValue(request, 'path');

  router.put('/phone', async (request, response) => {
    const phoneId = getPhoneId(request) ?? randomUUID();
    const cacheDirectory = `${fileSystem.cacheDirectory}/${phoneId}`;
    await fileSystem.createDirectory(cacheDirectory);
    // A page load is a restart of the app, which ends the app's server on a phone.
    for (const server of staticServer.getRunningServers()) {
      if (server.rootDirectory.startsWith(cacheDirectory)) await server.stop();
    }
    response.cookie(PHONE_COOKIE_NAME, phoneId, { sameSite: 'strict' }).json({ cacheDirectory });
  });

  router.put('/directory', async (request, response) => {
    await fileSystem.createDirectory(getPath(request));
    response.end();
  });

  router
    .route('/file')
    .get(async (request, response) => {
      const bytes = await readFile(await fileSystem.resolvePath(getPath(request)));
      response.set('Cache-Control', 'no-store').type('bin').end(bytes);
    })
    .put(async (request, response) => {
      await fileSystem.writeBytes(getPath(request), await buffer(request));
      response.end();
    })
    .patch(async (request, response) => {
      await fileSystem.appendBytes(getPath(request), await buffer(request));
      response.end();
    })
    .delete(async (request, response) => {
      await fileSystem.removePath(getPath(request));
      response.end();
    });

  router.get('/file/range', async (request, response) => {
    const bytes = await fileSystem.readBytes(getPath(request), {
      position: Number(getQueryValue(request, 'position')),
      length: Number(getQueryValue(request, 'length')),
    });
    response.set('Cache-Control', 'no-store').type('bin').end(bytes);
  });

  router.get('/file/size', async (request, response) => {
    response.json(await fileSystem.getSizeBytes(getPath(request)));
  });

  router.put('/file/move', async (request, response) => {
    await fileSystem.moveFile(getPath(request), getQueryValue(request, 'destinationPath'));
    response.end();
  });

  router
    .route('/static-server')
    .put(async (request, response) => {
      const { origin } = await staticServer.start({
        rootDirectory: await fileSystem.resolvePath(getQueryValue(request, 'rootDirectory')),
        hostname: getQueryValue(request, 'hostname'),
      });
      response.json({ origin });
    })
    .delete(async (request, response) => {
      const origin = getQueryValue(request, 'origin');
      const server = staticServer.getRunningServers().find(running => running.origin === origin);
      await server?.stop();
      response.end();
    });

  return router;
}
