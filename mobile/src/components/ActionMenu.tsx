import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';

export type MenuAction = Pick<
  ListRowProps,
  'icon' | 'label' | 'description' | 'isDestructive' | 'onPress'
>;

interface ActionMenuProps {
  title: string;
  /** The button's name for screen readers. */
  label?: string;
  actions: MenuAction[];
}

/** A "more" button that opens a list of actions. */
export function ActionMenu({
  title,
  label = 'More actions',
  actions,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const deferredActionRef = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    setIsOpen(false);
    // iOS refuses to present a dialog or the share sheet until this dialog has left the screen.
    if (Platform.OS === 'ios') {
      deferredActionRef.current = action;
    } else {
      action.onPress();
    }
  }

  function runDeferredAction(): void {
    deferredActionRef.current?.onPress();
    deferredActionRef.current = null;
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <Dialog
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        onDismissed={runDeferredAction}>
        <ListGroup>
          {actions.map(action => (
            <ListRow
              key={action.label}
              {...action}
              hasChevron={false}
              onPress={() => selectAction(action)}
            />
          ))}
        </ListGroup>
        <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}
