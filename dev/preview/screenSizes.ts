export const SCREEN_SIZES = {
  small: {
    width: 320,
    height: 568,
    keyboardHeight: 253,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  medium: {
    width: 390,
    height: 844,
    keyboardHeight: 336,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  large: {
    width: 430,
    height: 932,
    keyboardHeight: 346,
    insets: { top: 59, right: 0, bottom: 34, left: 0 },
  },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
