import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  ThemeProvider,
} from '../theme';
import { AppText } from './AppText';
import type { BannerAction } from './Banner';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Keeps the snackbar above the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 68;

export interface SnackbarMessage {
  text: string;
  action?: BannerAction;
}

type ShowSnackbar = (message: SnackbarMessage | null) => void;

const SnackbarContext = createContext<ShowSnackbar>(() => {});

/** The returned function replaces the current message. Null hides it. */
export function useSnackbar(): ShowSnackbar {
  return useContext(SnackbarContext);
}

interface SnackbarProps {
  message: SnackbarMessage;
  onHide: () => void;
}

function Snackbar({ message: { text, action }, onHide }: SnackbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.snackbar}>
      <AppText style={styles.text}>{text}</AppText>
      {action && (
        <Touchable
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={styles.action}>
          <AppText variant="bodyStrong" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.lg) + BOTTOM_OFFSET;
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {/* It stays mounted, because it misses a keyboard that opened before it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm}
        style={[styles.container, { bottom }]}>
        {message && (
          <ThemeProvider scheme="dark">
            <Snackbar message={message} onHide={() => setMessage(null)} />
          </ThemeProvider>
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.disabled,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
