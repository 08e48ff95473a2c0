import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../theme';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <Touchable
          aria-label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}>
          <Icon glyph={isRevealed ? EyeOff : Eye} color="textMuted" />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginRight: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
