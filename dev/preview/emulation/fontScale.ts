import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { getSettings, subscribeToSettings } from '../phoneSettings';

/** What `Text` and `TextInput` are in react-native-web. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function getScaledStyle(props: TextProps): TextStyle | null {
  // A browser cannot shrink text to fit, so such text keeps its size.
  if (props.allowFontScaling === false || props.adjustsFontSizeToFit) return null;
  const scale = `min(var(--font-scale, 1), ${props.maxFontSizeMultiplier || 'infinity'})`;
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  return {
    fontSize: fontSize && `calc(${fontSize}px * ${scale})`,
    lineHeight: lineHeight && `calc(${lineHeight}px * ${scale})`,
  } as TextStyle;
}

function applyFontScale(): void {
  const { fontScale } = getSettings();
  if (fontScale === Dimensions.get('window').fontScale) return;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Makes text and `useWindowDimensions` follow `fontScale`, which react-native-web fixes at 1. */
export function emulateFontScale(): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
  }
  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getSettings().fontScale;
  });
  subscribeToSettings(applyFontScale);
  applyFontScale();
}
