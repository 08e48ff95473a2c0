import { type LiveSocket, openLiveSocket } from '../../api/liveUpdates';

const POLL_INTERVAL_MS = 45_000;

interface Subscriber {
  token: string;
  deviceId: string;
}

export interface LiveConnection {
  /** Null disconnects. */
  setSubscriber: (subscriber: Subscriber | null) => void;
}

/** Calls `onChange` whenever the server may have something new, polling while the socket is down. */
export function createLiveConnection(apiUrl: string, onChange: () => void): LiveConnection {
  let activeToken: string | undefined;
  let socket: LiveSocket | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function pollServer(): void {
    if (socket?.disconnected) {
      onChange();
      // Socket.IO does not retry a connection that the server refused.
      socket.connect();
    }
  }

  function openSocket({ token, deviceId }: Subscriber): LiveSocket {
    return openLiveSocket(apiUrl, token)
      .on('connect', onChange)
      .on('disconnect', onChange)
      .on('connect_error', error => {
        if (error.message === 'unauthorized') {
          onChange();
        }
      })
      .on('recordsChanged', event => {
        if (event.deviceId !== deviceId) {
          onChange();
        }
      });
  }

  return {
    setSubscriber(subscriber) {
      if (subscriber?.token === activeToken) {
        return;
      }
      clearInterval(pollTimer);
      socket?.off().disconnect();
      activeToken = subscriber?.token;
      if (subscriber) {
        socket = openSocket(subscriber);
        pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
      }
    },
  };
}
