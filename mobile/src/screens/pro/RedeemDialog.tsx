import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { useSnackbar } from '../../components/Snackbar';
import { TextField } from '../../components/TextField';
import { useIsPro } from '../../hooks/useIsPro';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/routes';
import { useRedeemProCodeMutation } from '../../store/accountApi';
import { getErrorMessage } from '../../store/serviceError';

/** Open for as long as it is mounted. It keeps the typed code while the user signs in. */
export function RedeemDialog({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const session = useSession();
  const isPro = useIsPro();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [redeemProCode, redemption] = useRedeemProCodeMutation();
  const needsSignIn = session.status !== 'signedIn';

  async function submitCode(): Promise<void> {
    // A second press of the return key would report the code as already used.
    if (redemption.isLoading) {
      return;
    }
    const { error } = await redeemProCode(code);
    if (!error) {
      showSnackbar({ text: isPro ? 'Pro is extended' : 'Pro is unlocked' });
      onClose();
    } else if (needsSignIn) {
      // On a small phone, the keyboard leaves no room for the sign-in button.
      Keyboard.dismiss();
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (redemption.isError) {
      redemption.reset();
    }
  }

  function openSignIn(): void {
    redemption.reset();
    navigation.navigate('SignIn');
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button
        label={isPro ? 'Extend Pro' : 'Unlock Pro'}
        isLoading={redemption.isLoading}
        onPress={submitCode}
      />
    </ButtonRow>
  );
  return (
    <Dialog
      isVisible={isFocused}
      title="Enter your code"
      hasUnsavedText={code !== ''}
      footer={footer}
      onClose={onClose}>
      <TextField
        label="Access code"
        hint={
          needsSignIn
            ? 'Pro belongs to an account.'
            : `Pro will be added to ${session.account.username}.`
        }
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={code}
        error={redemption.error && getErrorMessage(redemption.error)}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      {needsSignIn && (
        <Button
          label="Sign in or create account"
          variant="tonal"
          size="compact"
          onPress={openSignIn}
        />
      )}
    </Dialog>
  );
}
