import './keyboard.css';

import type { ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  View,
  type ViewStyle,
} from 'react-native';

import { getSettings, subscribeToSettings } from '../phoneSettings';
import { SCREEN_SIZES } from '../screenSizes';

function isKeyboardVisible(): boolean {
  const focusedField = document.querySelector(':is(input[dir], textarea):focus');
  return getSettings().hasScreenKeyboard && focusedField !== null;
}

function emitKeyboardEvent(): void {
  DeviceEventEmitter.emit(isKeyboardVisible() ? 'keyboardDidShow' : 'keyboardDidHide');
}

function applyKeyboardHeight(): void {
  const { hasScreenKeyboard, screenSize } = getSettings();
  const height = hasScreenKeyboard ? SCREEN_SIZES[screenSize].keyboardHeight : 0;
  document.documentElement.style.setProperty('--open-keyboard-height', `${height}px`);
}

/**
 * Covers the bottom of the screen while a text field has the focus, and pads each
 * `KeyboardAvoidingView`, which react-native-web renders as a plain view.
 */
export function emulateKeyboard(): void {
  KeyboardAvoidingView.prototype.render = function (this: KeyboardAvoidingView): ReactElement {
    const offset = Math.min(0, this.props.keyboardVerticalOffset ?? 0);
    const paddingBottom = `calc(var(--keyboard-height) + ${offset}px)`;
    return <View {...this.props} style={[this.props.style, { paddingBottom } as ViewStyle]} />;
  };
  Keyboard.isVisible = isKeyboardVisible;
  Keyboard.addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);
  document.addEventListener('focusin', emitKeyboardEvent);
  document.addEventListener('focusout', emitKeyboardEvent);
  subscribeToSettings(emitKeyboardEvent);
  subscribeToSettings(applyKeyboardHeight);
  applyKeyboardHeight();
}
