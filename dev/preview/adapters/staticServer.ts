import type { StaticServer } from '../../../mobile/src/platform/staticServer';
import { fetchJson, requestDevice } from './deviceClient';

export const browserStaticServer: StaticServer = {
  async start(options) {
    const { origin } = await fetchJson<{ origin: string }>('PUT', '/static-server', options);
    return {
      origin,
      stop: async () => void (await requestDevice('DELETE', '/static-server', { origin })),
    };
  },
};
