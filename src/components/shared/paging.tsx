import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Banner} from './Banner';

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
