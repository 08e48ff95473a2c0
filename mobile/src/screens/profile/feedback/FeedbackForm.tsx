import Send from 'lucide-react-native/icons/send';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { useSnackbar } from '../../../components/Snackbar';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { feedbackTextSchema, MAX_FEEDBACK_LENGTH } from '../../../domain/feedback';
import { formatNumber } from '../../../domain/format';
import { getValidationMessage } from '../../../domain/validation';
import { useNetworkStatus } from '../../../hooks/useNetworkStatus';
import {
  useGetDiagnosticsQuery,
  useQueueFeedbackMutation,
  useSaveUnsentFeedbackTextMutation,
} from '../../../store/feedbackApi';
import { getErrorMessage } from '../../../store/serviceError';
import { createThemedStyles, radii, spacing } from '../../../theme';

const SYSTEM_NAME = `${Platform.OS} ${Platform.Version}`;

interface FeedbackFormProps {
  header: ReactNode;
  initialText: string;
  /** Shown under the form. */
  children: ReactNode;
}

export function FeedbackForm({ header, initialText, children }: FeedbackFormProps): ReactElement {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { isOnline } = useNetworkStatus();
  const [text, setText] = useState(initialText);
  const [hasDiagnostics, setHasDiagnostics] = useState(false);
  const diagnosticsQuery = useGetDiagnosticsQuery(SYSTEM_NAME, { skip: !hasDiagnostics });
  const diagnostics = diagnosticsQuery.currentData ?? null;
  const [saveUnsentText] = useSaveUnsentFeedbackTextMutation();
  const [queueFeedback, queueing] = useQueueFeedbackMutation();
  const lengthError = text.trim() ? getValidationMessage(feedbackTextSchema, text) : undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    queueing.reset();
    void saveUnsentText(nextText);
  }

  async function sendMessage(): Promise<void> {
    Keyboard.dismiss();
    const { error } = await queueFeedback({ text, diagnostics });
    if (!error) {
      changeText('');
      setHasDiagnostics(false);
      showSnackbar({
        text: isOnline ? 'Thank you for writing' : 'We’ll send it once you’re online',
      });
    }
  }

  const footer = (
    <Button
      label="Send"
      icon={Send}
      isLoading={queueing.isLoading || diagnosticsQuery.isFetching}
      onPress={sendMessage}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <TextField
        label="Your message"
        placeholder="A question, an idea, or something that went wrong"
        hint={`${formatNumber(text.length)} of ${formatNumber(MAX_FEEDBACK_LENGTH)} characters`}
        multiline
        value={text}
        error={queueing.error ? getErrorMessage(queueing.error) : lengthError}
        onChangeText={changeText}
      />
      <Card style={styles.attachment}>
        <SwitchRow
          label="Attach diagnostics"
          description="Versions and counts. No places, dates or photos."
          value={hasDiagnostics}
          onChange={setHasDiagnostics}
        />
        {diagnosticsQuery.error && <FieldError message={getErrorMessage(diagnosticsQuery.error)} />}
        {diagnostics !== null && (
          <AppText variant="mono" color="textSecondary" style={styles.diagnostics}>
            {diagnostics}
          </AppText>
        )}
      </Card>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  attachment: { gap: spacing.md, paddingVertical: spacing.md },
  diagnostics: {
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
