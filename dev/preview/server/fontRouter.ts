import { Router } from 'express';

import { fonts } from '../../../mobile/src/theme/fonts';
import { nodeFontSource } from '../../fakes/nodeFonts';
import { getQueryValue } from './requests';

export function createFontRouter(): Router {
  const router = Router();

  for (const family of Object.values(fonts)) {
    router.get(`/fonts/${family}`, async (_request, response) => {
      response.send(await nodeFontSource.readFont(family));
    });
  }

  router.get('/system-font/family', async (request, response) => {
    response.json(await nodeFontSource.findSystemFamily(getQueryValue(request, 'character')));
  });

  router.get('/system-font', async (request, response) => {
    response.send(await nodeFontSource.readSystemFont(getQueryValue(request, 'family')));
  });

  return router;
}
