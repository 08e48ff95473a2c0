import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { mangroveRouter } from './mangrove';
import { nominatimRouter } from './nominatim';
import { openMeteoRouter } from './openMeteo';
import { wikidataRouter, wikipediaRouter } from './wikimedia';

/** Serves every provider on a free port and returns its URL. It does not keep the process alive. */
export async function startFakeUpstream(): Promise<string> {
  const server = express()
    .use('/mangrove', mangroveRouter)
    .use('/nominatim', nominatimRouter)
    .use('/open-meteo', openMeteoRouter)
    .use('/wikidata', wikidataRouter)
    .use('/wikipedia', wikipediaRouter)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
