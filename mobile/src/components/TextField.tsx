import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, fonts, MAX_FONT_SCALE, useTheme } from '../theme';
import { Field, type FieldProps, useControlStyles } from './Field';

/** Android shows no keyboard for a field that is focused before its dialog's window is. */
const ANDROID_FOCUS_DELAY_MS = 250;

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children' | 'onFocus'>, Omit<FieldProps, 'children'> {
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  trailing,
  autoFocus = false,
  ref,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (isFocusDelayed) {
      const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocusDelayed]);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          controlStyles.frame,
          isFocused && controlStyles.focused,
          error !== undefined && controlStyles.invalid,
        ]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !isFocusDelayed}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
}));
