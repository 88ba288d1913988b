import type {ReactNode} from 'react';
import type {ApiError} from '../../services/apiError';
import {ErrorState} from './EmptyState';
import {SkeletonList} from './Skeleton';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; error: ApiError | null; refetch(): unknown};
  skeleton?: 'card' | 'row';
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, which stays when a refetch fails; or else its error or a skeleton. */
export function QueryContent<Data>({
  query: {data, error, refetch},
  skeleton = 'row',
  children,
}: QueryContentProps<Data>) {
  if (data !== undefined) {
    return children(data);
  }
  if (error === null) {
    return <SkeletonList variant={skeleton} />;
  }
  return (
    <ErrorState
      icon={error.isConnectionError ? 'cloud-off-outline' : undefined}
      message={error.message}
      onRetry={refetch}
    />
  );
}
