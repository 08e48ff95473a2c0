import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { RunningServer, StaticServer } from '../../mobile/src/platform/staticServer';
import { LOOPBACK_ADDRESS } from './network';

export interface LoopbackServer extends RunningServer {
  rootDirectory: string;
  /** The address that the app asked for. The server listens on the loopback address instead. */
  hostname: string;
}

export interface LoopbackStaticServer extends StaticServer {
  getRunningServers(): LoopbackServer[];
}

export function createLoopbackStaticServer(): LoopbackStaticServer {
  const runningServers = new Set<LoopbackServer>();
  return {
    async start({ rootDirectory, hostname }) {
      const { default: express } = await import('express');
      const httpServer = express().use(express.static(rootDirectory)).listen(0, LOOPBACK_ADDRESS);
      await once(httpServer, 'listening');
      const server: LoopbackServer = {
        rootDirectory,
        hostname,
        origin: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
        stop: () =>
          new Promise(resolve => {
            runningServers.delete(server);
            httpServer.close(() => resolve());
            httpServer.closeAllConnections();
          }),
      };
      runningServers.add(server);
      return server;
    },
    getRunningServers: () => [...runningServers],
  };
}
