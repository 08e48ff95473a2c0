import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useRootNavigation } from '../../../navigation/routes';

/** A postcard is not stored, so leaving with text that was never exported asks first. */
export function DiscardGuard({ hasUnexportedText }: { hasUnexportedText: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnexportedText, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard this postcard?"
      message="You haven’t exported what you wrote."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
