import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import {
  type Credentials,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_USERNAME_LENGTH,
  signInSchema,
  signUpSchema,
} from '../../domain/account/credentials';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { useSignInMutation, useSignUpMutation } from '../../store/accountApi';
import { getErrorMessage } from '../../store/serviceError';
import { PasswordField } from './PasswordField';

const MODES = {
  signIn: {
    value: 'signIn',
    label: 'Sign in',
    title: 'Welcome back',
    introduction: 'Sign in to sync your trips and use Pro. Your photos stay on this phone.',
    schema: signInSchema,
    usernameHint: undefined,
    passwordHint: undefined,
    passwordAutoComplete: 'current-password',
  },
  signUp: {
    value: 'signUp',
    label: 'Create account',
    title: 'Join Wayprint',
    introduction: 'A username and a password are all it takes. No email, no phone number.',
    schema: signUpSchema,
    usernameHint: `${MIN_USERNAME_LENGTH} to ${MAX_USERNAME_LENGTH} characters, without spaces.`,
    passwordHint: `${MIN_PASSWORD_LENGTH} characters or more.`,
    passwordAutoComplete: 'new-password',
  },
} as const;

const FIELD_BY_ERROR_CODE: Partial<Record<string, keyof Credentials>> = {
  username_taken: 'username',
  invalid_credentials: 'password',
};

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { account } = useSession();
  const isTyping = useIsKeyboardVisible();
  const [modeName, setModeName] = useState<keyof typeof MODES>('signIn');
  const mode = MODES[modeName];
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();
  const { control, formState, handleSubmit, setError, setFocus, clearErrors } =
    useForm<Credentials>({
      defaultValues: { username: account?.username ?? '', password: '' },
      resolver: zodResolver(mode.schema),
    });

  async function sendCredentials(credentials: Credentials): Promise<void> {
    const { error } = await (modeName === 'signUp' ? signUp(credentials) : signIn(credentials));
    if (error) {
      const field = FIELD_BY_ERROR_CODE[error.code ?? ''] ?? 'root';
      setError(field, { message: getErrorMessage(error) });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function submitForm(): void {
    // On a small phone, the keyboard would cover a field's error.
    Keyboard.dismiss();
    void handleSubmit(sendCredentials)();
  }

  const formError = formState.errors.root?.message;
  const footer = (
    <>
      {formError !== undefined && <FieldError message={formError} />}
      <Button label={mode.label} isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<ScreenHeader variant="modal" title={mode.title} />} footer={footer}>
      {!isTyping && <AppText color="textSecondary">{mode.introduction}</AppText>}
      <SegmentedControl
        label="Sign in or create an account"
        options={Object.values(MODES)}
        value={modeName}
        onChange={nextModeName => {
          setModeName(nextModeName);
          clearErrors();
        }}
      />
      <Controller
        control={control}
        name="username"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Username"
            hint={mode.usernameHint}
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label="Password"
            hint={mode.passwordHint}
            autoComplete={mode.passwordAutoComplete}
            returnKeyType="go"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
          />
        )}
      />
      {modeName === 'signUp' && (
        <Banner
          icon={KeyRound}
          title="Keep your password safe."
          message="With no email, it can’t be reset."
        />
      )}
    </Screen>
  );
}
