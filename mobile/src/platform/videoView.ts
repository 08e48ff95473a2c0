import type { StyleProp, ViewStyle } from 'react-native';

/** Shows the whole video inside its frame and repeats it. */
export interface VideoViewProps {
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
