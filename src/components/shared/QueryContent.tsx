import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ApiError} from '../../services/apiError';
import {spacing} from '../../theme';
import {ErrorState} from './EmptyState';
import {SkeletonList} from './Skeleton';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; error: ApiError | null; refetch(): unknown};
  /** A SkeletonList's variant, or a skeleton of another shape. */
  skeleton?: 'card' | 'row' | ReactElement;
  /** Removes the skeleton's own gutter. */
  isInsideGutter?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, which stays when a refetch fails; or else its error or a skeleton. */
export function QueryContent<Data>({
  query: {data, error, refetch},
  skeleton = 'row',
  isInsideGutter,
  children,
}: QueryContentProps<Data>) {
  if (data !== undefined) {
    return children(data);
  }
  if (error === null) {
    return typeof skeleton === 'string' ? (
      <SkeletonList
        variant={skeleton}
        style={
          isInsideGutter
            ? styles.noGutter
            : skeleton === 'card' && styles.topGap
        }
      />
    ) : (
      skeleton
    );
  }
  return <ErrorState error={error} onRetry={refetch} />;
}

const styles = StyleSheet.create({
  noGutter: {paddingHorizontal: 0},
  topGap: {paddingTop: spacing.md},
});
