import {useTranslation} from 'react-i18next';
import {usePlaceSearch} from '../../hooks/usePlaceSearch';
import type {Coordinates} from '../../utils/distance';
import {EmptyState, ErrorState, ItemList, SkeletonList} from '../shared';
import {SearchResultRow} from './SearchResultRow';

interface SearchResultsProps {
  text: string;
  position: Coordinates | null;
}

export function SearchResults({text, position}: SearchResultsProps) {
  const {t} = useTranslation();
  const {places, isLoading, error, refetch} = usePlaceSearch(text, position);

  if (error?.isConnectionError) {
    return (
      <ErrorState
        icon="cloud-off-outline"
        title={t('search.offlineTitle')}
        message={t('search.offlineMessage')}
        onRetry={refetch}
      />
    );
  }
  if (error) {
    return <ErrorState message={error.message} onRetry={refetch} />;
  }
  if (places.length === 0) {
    return isLoading ? (
      <SkeletonList variant="row" />
    ) : (
      <EmptyState
        icon="map-search-outline"
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage', {text})}
      />
    );
  }
  return (
    <ItemList
      isFullBleed
      data={places}
      keyExtractor={place => place.id}
      renderItem={({item}) => (
        <SearchResultRow place={item} position={position} />
      )}
    />
  );
}
