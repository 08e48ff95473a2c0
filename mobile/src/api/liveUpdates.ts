import { trimEnd } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

export interface LiveEvents {
  /** `deviceId` is the phone that pushed the change. */
  recordsChanged: (event: { deviceId: string }) => void;
}

export type LiveSocket = Socket<LiveEvents>;

export function openLiveSocket(apiUrl: string, token: string): LiveSocket {
  // Socket.IO would read the path of a URL as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  return io(origin, {
    path: `${trimEnd(pathname, '/')}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
}
