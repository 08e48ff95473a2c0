import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useSnackbar } from '../../../components/Snackbar';
import { Touchable } from '../../../components/Touchable';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { getErrorMessage } from '../../../store/serviceError';
import {
  useDismissSuggestionMutation,
  useRestoreSuggestionMutation,
} from '../../../store/suggestionsApi';
import { MIN_TOUCH_TARGET } from '../../../theme';

export function DismissButton({ suggestion }: { suggestion: SuggestedTrip }): ReactElement {
  const showSnackbar = useSnackbar();
  const [dismissSuggestion] = useDismissSuggestionMutation();
  const [restoreSuggestion] = useRestoreSuggestionMutation();

  async function dismissWithUndo(): Promise<void> {
    const { error } = await dismissSuggestion(suggestion);
    const action = { label: 'Undo', onPress: () => restoreSuggestion(suggestion) };
    showSnackbar(
      error ? { text: getErrorMessage(error) } : { text: 'We won’t suggest it again', action },
    );
  }

  return (
    <Touchable
      aria-label={`Dismiss ${suggestion.title}`}
      onPress={dismissWithUndo}
      style={styles.button}>
      <Icon glyph={X} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
