import { copyFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { Router } from 'express';

import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import type { NodeFileSystem } from '../../fakes/fileSystem';
import { readDirectoryAssets } from '../../library/readDirectoryAssets';
import { ensureSampleLibrary } from '../../samples/ensureSampleLibrary';
import { DEVICE_PATH } from '../routes';
import { createImageCache } from './imageCache';
import { getQueryValue } from './requests';

const SCREEN_SIDE_PIXELS = 1280;

export interface LibraryOptions {
  /** Without one, the router serves the sample library. */
  libraryDirectory?: string;
  imageCacheDirectory: string;
}

export function createLibraryRouter(options: LibraryOptions, fileSystem: NodeFileSystem): Router {
  const router = Router();
  const imageCache = createImageCache(options.imageCacheDirectory);
  const assetsById = readAssetsById(options.libraryDirectory);
  assetsById.catch((error: Error) => console.error(`Cannot read the photos: ${error.message}`));

  async function getAssetPath(assetId: string): Promise<string> {
    const asset = (await assetsById).get(assetId);
    if (asset === undefined) throw new Error(`assetId ${assetId} is not in the library`);
    return fileURLToPath(asset.uri);
  }

  router.get('/assets', async (_request, response) => {
    const assets = [...(await assetsById).values()];
    const toUri = (id: string): string => `${DEVICE_PATH}/assets/${encodeURIComponent(id)}`;
    response.json(assets.map(asset => ({ ...asset, uri: toUri(asset.id) })));
  });

  router.get('/assets/:id', async (request, response) => {
    const maxSidePixels = Number(request.query.maxSidePixels ?? SCREEN_SIDE_PIXELS);
    const jpeg = await imageCache.getJpeg(await getAssetPath(request.params.id), maxSidePixels);
    response.set('Cache-Control', 'max-age=300').type('jpeg').send(jpeg);
  });

  router.get('/assets/:id/video', async (request, response) => {
    // The sample library is under `.cache`.
    response.sendFile(await getAssetPath(request.params.id), { dotfiles: 'allow' });
  });

  router.put('/assets/:id/poster', async (request, response) => {
    await imageCache.setPoster(await getAssetPath(request.params.id), await buffer(request));
    response.end();
  });

  router.put('/assets/:id/copy', async (request, response) => {
    const destinationPath = await fileSystem.resolvePath(getQueryValue(request, 'destinationPath'));
    await copyFile(await getAssetPath(request.params.id), destinationPath);
    response.end();
  });

  return router;
}

async function readAssetsById(directory?: string): Promise<Map<string, LibraryAsset>> {
  const assets = await readDirectoryAssets(directory || (await ensureSampleLibrary()));
  return new Map(assets.map(asset => [asset.id, asset]));
}
