import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useSnackbar } from '../../components/Snackbar';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/routes';
import { useRedeemProCodeMutation } from '../../store/accountApi';
import { getErrorMessage } from '../../store/serviceError';

/** Open for as long as it is mounted. It keeps the typed code while the user signs in. */
export function RedeemDialog({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [redeemProCode, redemption] = useRedeemProCodeMutation();
  const needsSignIn = session.status !== 'signedIn';

  async function submitCode(): Promise<void> {
    const { error } = await redeemProCode(code);
    if (!error) {
      showSnackbar({ text: 'Pro is unlocked' });
      onClose();
    }
  }

  function openSignIn(): void {
    redemption.reset();
    navigation.navigate('SignIn');
  }

  return (
    <Dialog isVisible={isFocused} title="Enter your code" onClose={onClose}>
      <TextField
        label="Access code"
        hint={
          needsSignIn
            ? 'Pro belongs to an account, so it works on all your phones.'
            : `Pro will be added to ${session.account.username}.`
        }
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={code}
        error={redemption.error && getErrorMessage(redemption.error)}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      <Button label="Unlock Pro" isLoading={redemption.isLoading} onPress={submitCode} />
      {needsSignIn && (
        <Button label="Sign in or create account" variant="tonal" onPress={openSignIn} />
      )}
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
