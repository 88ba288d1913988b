import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {useUserPosition} from '../../hooks/useUserPosition';
import {spacing} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {sortSavedPlaces, type SortOrder} from '../../utils/sorting';
import {filterByText} from '../../utils/textFilter';
import {ChipBar, ItemList, SearchField} from '../shared';
import {DistanceSortBanner} from './DistanceSortBanner';
import {NoMatchesState} from './NoMatchesState';
import {SavedPlaceRow} from './SavedPlaceRow';
import {SortChip} from './SortChip';

interface SavedPlaceBrowserProps {
  savedPlaces: SavedPlace[];
  hasFloatingButton?: boolean;
}

/** The find field, sort control and list that Wishlist and Visited share. */
export function SavedPlaceBrowser({
  savedPlaces,
  hasFloatingButton,
}: SavedPlaceBrowserProps) {
  const {t} = useTranslation();
  const {refresh} = useSavedPlaces();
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
  const visiblePlaces = useMemo(
    () => filterByText(sortedPlaces, filterText),
    [sortedPlaces, filterText],
  );
  const isDistanceUnknown =
    order === 'distance' &&
    !position &&
    (positionStatus === 'denied' || positionStatus === 'unavailable');

  return (
    <>
      <SearchField
        icon="text-search"
        placeholder={t('savedPlaces.find')}
        value={text}
        onChangeText={setText}
        style={styles.findField}
      />
      <ChipBar>
        <SortChip value={order} onChange={setOrder} />
      </ChipBar>
      {isDistanceUnknown && (
        <DistanceSortBanner isDenied={positionStatus === 'denied'} />
      )}
      {visiblePlaces.length === 0 ? (
        <NoMatchesState text={filterText} onClear={() => setText('')} />
      ) : (
        <ItemList
          // A new order starts at the top.
          key={order}
          data={visiblePlaces}
          keyExtractor={savedPlace => savedPlace.place.id}
          renderItem={({item}) => (
            <SavedPlaceRow savedPlace={item} position={position} />
          )}
          hasFloatingButton={hasFloatingButton}
          onRefresh={refresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  findField: {marginHorizontal: spacing.gutter, marginBottom: 2},
});
