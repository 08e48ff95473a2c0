import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSystemColorScheme } from '../../hooks/useSystemColorScheme';
import { ThemeProvider } from '../../theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemeProvider scheme={useSystemColorScheme()}>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Wayprint lost its way"
          message="Something went wrong. Your trips and photos have not been touched.">
          <Button label="Restart" onPress={resetErrorBoundary} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
