import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { PlainIconButton } from '../../../components/PlainIconButton';
import { useSnackbar } from '../../../components/Snackbar';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { getErrorMessage } from '../../../store/serviceError';
import {
  useDismissSuggestionMutation,
  useRestoreSuggestionMutation,
} from '../../../store/suggestionsApi';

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
    <PlainIconButton icon={X} label={`Dismiss ${suggestion.title}`} onPress={dismissWithUndo} />
  );
}
