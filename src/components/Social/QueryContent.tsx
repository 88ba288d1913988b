import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ApiError} from '../../services/apiError';
import {spacing} from '../../theme';
import {Banner, ErrorState, showToast, SkeletonList} from '../shared';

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

/** Pull to refresh: refetches `queries`, and says so if that fails. */
export async function refreshQueries(
  ...queries: {refetch(): Promise<{error: ApiError | null}>}[]
): Promise<void> {
  const results = await Promise.all(queries.map(query => query.refetch()));
  const error = results.find(result => result.error)?.error;
  if (error) {
    showToast({message: error.message});
  }
}

/** The ItemList props that load `query`'s next page at the end of the list. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown>) {
  return {
    onEndReachedThreshold: 1,
    onEndReached() {
      if (query.hasNextPage && !query.isFetchNextPageError) {
        void query.fetchNextPage({cancelRefetch: false});
      }
    },
    ListFooterComponent: <PageFooter query={query} />,
  };
}

function PageFooter({query}: {query: UseInfiniteQueryResult<unknown>}) {
  const {t} = useTranslation();

  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Banner
        message={query.error.message}
        action={{
          label: t('common.retry'),
          onPress: () => query.fetchNextPage(),
        }}
      />
    );
  }
  return query.isFetchingNextPage ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  ) : null;
}

const styles = StyleSheet.create({spinner: {padding: spacing.gutter}});
