import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconGlyph } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { useRootNavigation } from '../../navigation/routes';

interface UnavailableScreenProps {
  header: ReactElement;
  icon: IconGlyph;
  title: string;
  message: string;
}

/** Replaces a screen that has nothing to work on, and leads back. */
export function UnavailableScreen({
  header,
  ...emptyStateProps
}: UnavailableScreenProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen header={header}>
      <EmptyState {...emptyStateProps}>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
