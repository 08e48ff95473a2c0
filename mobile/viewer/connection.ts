import { type ShowState, STATE_FILE_NAME } from '../src/domain/tv/showFormat';

export const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 3000;
/** One request can fail while the phone replaces the state file. */
const MAX_FAILURE_COUNT = 3;

/** Calls `onSettled` with null when the phone does not answer with the file. */
export function fetchJson<Body>(fileName: string, onSettled: (body: Body | null) => void): void {
  const request = new XMLHttpRequest();
  // The phone's server sends no cache headers, so the query defeats heuristic caching.
  request.open('GET', `${fileName}?time=${Date.now()}`);
  request.timeout = REQUEST_TIMEOUT_MS;
  request.onloadend = () => onSettled(parseResponse<Body>(request));
  request.send();
}

function parseResponse<Body>(request: XMLHttpRequest): Body | null {
  try {
    return request.status === 200 ? (JSON.parse(request.responseText) as Body) : null;
  } catch {
    // A reply can be cut short when the phone replaces the file during it.
    return null;
  }
}

interface StateListeners {
  onState: (state: ShowState) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** Never stops polling, because the server resumes when the app returns to the foreground. */
export function pollState(listeners: StateListeners, failureCount = 0): void {
  fetchJson<ShowState>(STATE_FILE_NAME, state => {
    const nextFailureCount = state ? 0 : failureCount + 1;
    setTimeout(() => pollState(listeners, nextFailureCount), POLL_INTERVAL_MS);

    const wasConnected = failureCount < MAX_FAILURE_COUNT;
    const isConnected = nextFailureCount < MAX_FAILURE_COUNT;
    if (isConnected !== wasConnected) {
      listeners.onConnectionChange(isConnected);
    }
    if (state) {
      listeners.onState(state);
    }
  });
}
