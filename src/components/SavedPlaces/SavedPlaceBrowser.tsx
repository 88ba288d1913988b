import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFilteredPlaces} from '../../hooks/useFilteredPlaces';
import {useProAccess} from '../../hooks/useProAccess';
import {useTags} from '../../hooks/useTags';
import {useUserPosition} from '../../hooks/useUserPosition';
import {spacing, useIsLargeText} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {sortSavedPlaces, type SortOrder} from '../../utils/sorting';
import {filterByText} from '../../utils/textFilter';
import {FiltersChip} from '../Filters/FiltersChip';
import {NoFilterResults} from '../Filters/NoFilterResults';
import {ProChip} from '../Filters/ProChip';
import {useProFilter} from '../Filters/useProFilter';
import {ChipBar, SearchField} from '../shared';
import {DistanceSortBanner} from './DistanceSortBanner';
import {NoMatchesState} from './NoMatchesState';
import {SavedPlaceList} from './SavedPlaceList';
import {SortChip} from './SortChip';

interface SavedPlaceBrowserProps {
  savedPlaces: SavedPlace[];
  hasFloatingButton?: boolean;
}

/** The find field, sort, filters and list that Wishlist and Visited share. */
export function SavedPlaceBrowser({
  savedPlaces,
  hasFloatingButton,
}: SavedPlaceBrowserProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {isPro} = useProAccess();
  const {tags} = useTags();
  const [filter, setFilter] = useProFilter();
  const [isGroupingChosen, setIsGroupingChosen] = useState(false);
  const isGroupedByCity = isPro && isGroupingChosen;
  const [text, setText] = useState('');
  const [order, setOrder] = useState<SortOrder>('dateAdded');
  const {position, status: positionStatus} = useUserPosition({
    prompt: order === 'distance',
  });
  const filterText = useDeferredValue(text.trim());

  const sortedPlaces = useMemo(
    () => sortSavedPlaces(savedPlaces, order, position),
    [savedPlaces, order, position],
  );
  const textMatches = useMemo(
    () => filterByText(sortedPlaces, filterText, tags),
    [sortedPlaces, filterText, tags],
  );
  const visiblePlaces = useFilteredPlaces(textMatches, filter);
  const isDistanceUnknown =
    order === 'distance' &&
    !position &&
    (positionStatus === 'denied' || positionStatus === 'unavailable');

  return (
    <>
      <SearchField
        icon="text-search"
        placeholder={
          isLargeText ? t('savedPlaces.findShort') : t('savedPlaces.find')
        }
        value={text}
        onChangeText={setText}
        style={styles.findField}
      />
      <ChipBar>
        <SortChip value={order} onChange={setOrder} />
        <FiltersChip
          savedPlaces={textMatches}
          filter={filter}
          onChange={setFilter}
        />
        <ProChip
          feature="cities"
          label={t('filters.byCity')}
          icon="city-variant-outline"
          isSelected={isGroupedByCity}
          onPress={() => setIsGroupingChosen(!isGroupedByCity)}
        />
      </ChipBar>
      {isDistanceUnknown && (
        <DistanceSortBanner isDenied={positionStatus === 'denied'} />
      )}
      {textMatches.length === 0 ? (
        <NoMatchesState text={filterText} onClear={() => setText('')} />
      ) : visiblePlaces.length === 0 ? (
        <NoFilterResults onClear={() => setFilter({})} />
      ) : (
        <SavedPlaceList
          savedPlaces={visiblePlaces}
          order={order}
          position={position}
          isGroupedByCity={isGroupedByCity}
          hasFloatingButton={hasFloatingButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  findField: {marginHorizontal: spacing.gutter, marginBottom: 2},
});
