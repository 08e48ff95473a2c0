import type { ReactElement } from 'react';

import type { ServiceError } from '../store/serviceError';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { error?: Partial<ServiceError>; refetch: () => unknown };
  /** One skeleton block per height, in the shape of the content to come. */
  skeletonHeights: number[];
}

/** What a screen shows until its query has data: the error with a retry, or else a skeleton. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps): ReactElement {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </>
  );
}
