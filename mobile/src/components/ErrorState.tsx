import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getErrorMessage, type ServiceError } from '../store/serviceError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Partial<ServiceError>;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title="We couldn’t open this" message={getErrorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
