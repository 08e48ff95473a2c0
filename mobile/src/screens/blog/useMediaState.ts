import { useReducer } from 'react';

/** Holds URIs rather than flags, so that a state never passes to the next photo. */
export interface MediaState {
  zoomedUri: string | null;
  pausedUri: string | null;
  failedUris: string[];
  isMuted: boolean;
}

export type MediaAction =
  | { type: 'zoom' | 'pause'; uri: string | null }
  | { type: 'fail' | 'retry'; uri: string }
  | { type: 'toggleSound' };

const INITIAL_STATE: MediaState = {
  zoomedUri: null,
  pausedUri: null,
  failedUris: [],
  isMuted: true,
};

function applyAction(state: MediaState, action: MediaAction): MediaState {
  switch (action.type) {
    case 'zoom':
      return { ...state, zoomedUri: action.uri };
    case 'pause':
      return { ...state, pausedUri: action.uri };
    case 'fail':
      return { ...state, failedUris: [...state.failedUris, action.uri], zoomedUri: null };
    case 'retry':
      return { ...state, failedUris: state.failedUris.filter(uri => uri !== action.uri) };
    case 'toggleSound':
      return { ...state, isMuted: !state.isMuted };
  }
}

export interface MediaProps {
  media: MediaState;
  onMediaAction: (action: MediaAction) => void;
}

/** The state that the slides share with their buttons. */
export function useMediaState(): MediaProps {
  const [media, onMediaAction] = useReducer(applyAction, INITIAL_STATE);
  return { media, onMediaAction };
}
