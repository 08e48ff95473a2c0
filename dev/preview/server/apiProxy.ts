import type { Socket } from 'node:net';

import { memoize } from 'es-toolkit';
import { Router } from 'express';
import type { ProxyOptions } from 'vite';

import { API_PATH } from '../routes';
import { getPhoneId, getQueryValue } from './requests';

interface Connection {
  isOnline: boolean;
  webSockets: Set<Socket>;
}

/** Forwards the app's requests to the backend, and drops the connections of an offline phone. */
export function createApiProxy(apiUrl: string): { options: ProxyOptions; router: Router } {
  const getConnection = memoize<(phoneId: string | undefined) => Connection>(() => ({
    isOnline: true,
    webSockets: new Set(),
  }));

  const router = Router().put('/connection', (request, response) => {
    const connection = getConnection(getPhoneId(request));
    connection.isOnline = getQueryValue(request, 'isOnline') === 'true';
    if (!connection.isOnline) connection.webSockets.forEach(socket => socket.destroy());
    response.end();
  });

  const options: ProxyOptions = {
    target: apiUrl,
    ws: true,
    rewrite: path => path.slice(API_PATH.length),
    changeOrigin: true,
    bypass(request, response) {
      const { socket } = request;
      const { isOnline, webSockets } = getConnection(getPhoneId(request));
      if (!isOnline) {
        socket.destroy();
        return false;
      }
      // A phone names the backend itself as the origin, which is the only one Socket.IO accepts.
      if (request.headers.origin === `http://${request.headers.host}`) {
        request.headers.origin = new URL(apiUrl).origin;
      }
      // Vite passes no response for a WebSocket upgrade.
      if (response === undefined) {
        webSockets.add(socket);
        socket.once('close', () => webSockets.delete(socket));
      }
      return undefined;
    },
  };

  return { options, router };
}
