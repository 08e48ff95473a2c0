import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useRootNavigation } from '../navigation/routes';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is left with text that would be lost. */
export function DiscardGuard({ hasUnsavedText, title, message }: DiscardGuardProps): ReactElement {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
