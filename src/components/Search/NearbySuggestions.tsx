import {useTranslation} from 'react-i18next';
import {useNearbyPlaces} from '../../hooks/useNearbyPlaces';
import type {SearchArea} from '../../hooks/useSearchArea';
import {sortByDistance} from '../../utils/placeSearch';
import {openAddPlaceSheet} from '../CustomPlace/CustomPlaceSheet';
import {Button, EmptyState, SectionLabel, SkeletonList} from '../shared';
import {SearchFailure} from './SearchFailure';
import {SearchResultList} from './SearchResultList';

// The radius within which the server counts an area as covered.
const RADIUS_METERS = 25_000;
const SUGGESTION_COUNT = 20;

interface NearbySuggestionsProps {
  area: SearchArea;
  onChooseCity(): void;
}

/** What Search shows before the user types. */
export function NearbySuggestions({
  area,
  onChooseCity,
}: NearbySuggestionsProps) {
  const {t} = useTranslation();
  const {origin, cityName, isNearUser} = area;
  const {data, error, refetch} = useNearbyPlaces(
    origin && {
      center: origin,
      radiusMeters: RADIUS_METERS,
      limit: SUGGESTION_COUNT,
    },
  );
  const addPlace = () => openAddPlaceSheet({mapCenter: origin});

  if (origin === null) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  if (data === undefined) {
    return error ? (
      <SearchFailure error={error} onRetry={refetch} onAddPlace={addPlace} />
    ) : (
      <SkeletonList variant="row" />
    );
  }
  if (data.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={
          cityName
            ? t('search.uncoveredCityTitle', {city: cityName})
            : t('search.uncoveredTitle')
        }
        message={t('search.uncoveredMessage')}
        action={{
          label: t('customPlace.addTitle'),
          icon: 'plus',
          onPress: addPlace,
        }}>
        <Button
          label={t('search.searchAnotherCity')}
          variant="text"
          onPress={onChooseCity}
        />
      </EmptyState>
    );
  }
  return (
    <SearchResultList
      // The server sorts from the rounded origin, and the rows show exact distances.
      places={isNearUser ? sortByDistance(data, area.userPosition) : data}
      area={area}
      header={
        <SectionLabel
          isInset
          label={isNearUser ? t('search.aroundYou') : t('search.aroundCenter')}
        />
      }
    />
  );
}
