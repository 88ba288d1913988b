import {useTranslation} from 'react-i18next';
import type {SearchArea} from '../../hooks/useSearchArea';
import {useSearchResults} from '../../hooks/useSearchResults';
import {openAddPlaceSheet} from '../CustomPlace/CustomPlaceSheet';
import {Banner, EmptyState, SkeletonList} from '../shared';
import {SearchFailure} from './SearchFailure';
import {SearchResultList} from './SearchResultList';

interface SearchResultsProps {
  text: string;
  area: SearchArea;
}

export function SearchResults({text, area}: SearchResultsProps) {
  const {t} = useTranslation();
  const {places, isLoading, error, refetch} = useSearchResults(
    text,
    area.origin,
  );
  const addPlace = () =>
    openAddPlaceSheet({name: text, mapCenter: area.origin});

  if (places.length > 0) {
    return (
      <>
        {error && (
          <Banner
            tone="neutral"
            icon="bookmark-outline"
            message={
              error.isConnectionError
                ? t('search.offlineMatches')
                : t('search.failedMatches')
            }
            action={{label: t('common.retry'), onPress: refetch}}
          />
        )}
        {!error && area.isUncovered && (
          <Banner
            tone="neutral"
            icon="map-marker-off-outline"
            message={t('search.uncoveredBanner')}
            action={{label: t('customPlace.addTitle'), onPress: addPlace}}
          />
        )}
        <SearchResultList places={places} area={area} text={text} />
      </>
    );
  }
  if (error) {
    return (
      <SearchFailure error={error} onRetry={refetch} onAddPlace={addPlace} />
    );
  }
  if (isLoading) {
    return <SkeletonList variant="row" />;
  }
  return (
    <EmptyState
      icon="map-search-outline"
      title={t('search.cantFindIt')}
      message={
        area.isUncovered
          ? t('search.uncoveredMessage')
          : t('search.noResultsMessage', {text})
      }
      action={{
        label: t('customPlace.addTitle'),
        icon: 'plus',
        onPress: addPlace,
      }}
    />
  );
}
