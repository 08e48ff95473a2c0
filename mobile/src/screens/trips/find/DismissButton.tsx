import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { PlainIconButton } from '../../../components/PlainIconButton';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { useEditFeedback } from '../../../hooks/useEditFeedback';
import {
  useDismissSuggestionMutation,
  useRestoreSuggestionMutation,
} from '../../../store/suggestionsApi';

export function DismissButton({ suggestion }: { suggestion: SuggestedTrip }): ReactElement {
  const showEditResult = useEditFeedback();
  const [dismissSuggestion] = useDismissSuggestionMutation();
  const [restoreSuggestion] = useRestoreSuggestionMutation();

  async function dismissWithUndo(): Promise<void> {
    showEditResult(await dismissSuggestion(suggestion), {
      text: 'We won’t suggest it again',
      undoEdit: () => restoreSuggestion(suggestion),
    });
  }

  return (
    <PlainIconButton icon={X} label={`Dismiss ${suggestion.title}`} onPress={dismissWithUndo} />
  );
}
