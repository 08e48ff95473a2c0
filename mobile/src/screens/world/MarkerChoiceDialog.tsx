import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';

export type MarkerChoice = ListRowProps & { id: string };

interface MarkerChoiceDialogProps {
  choices: MarkerChoice[];
  onClose: () => void;
}

/** Lists the trips or pins that share one marker at every zoom. */
export function MarkerChoiceDialog({ choices, onClose }: MarkerChoiceDialogProps): ReactElement {
  return (
    <Dialog isVisible title="At this place" onClose={onClose}>
      <ListGroup>
        {choices.map(({ id, onPress, ...rowProps }) => (
          <ListRow
            key={id}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
