import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFilteredPlaces} from '../../hooks/useFilteredPlaces';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {rankPlaces} from '../../utils/ranking';
import {NoFilterResults} from '../Filters/NoFilterResults';
import {RankedFilterChips} from '../Filters/RankedFilterChips';
import {useProFilter} from '../Filters/useProFilter';
import {SavedPlaceRow} from '../SavedPlaces/SavedPlaceRow';
import {ItemList} from '../shared';

/** Ranks count within the chosen city and category. */
export function RankedList({savedPlaces}: {savedPlaces: SavedPlace[]}) {
  const {refresh} = useSavedPlaces();
  const [filter, setFilter] = useProFilter();
  const matches = useFilteredPlaces(savedPlaces, filter);
  const rankedPlaces = useMemo(() => rankPlaces(matches), [matches]);

  return (
    <>
      <View style={styles.chips}>
        <RankedFilterChips
          savedPlaces={savedPlaces}
          filter={filter}
          onChange={setFilter}
        />
      </View>
      {rankedPlaces.length === 0 ? (
        <NoFilterResults onClear={() => setFilter({})} />
      ) : (
        <ItemList
          // A new filter starts at the top.
          key={JSON.stringify(filter)}
          data={rankedPlaces}
          keyExtractor={({savedPlace}) => savedPlace.place.id}
          renderItem={({item}) => (
            <SavedPlaceRow savedPlace={item.savedPlace} rank={item.rank} />
          )}
          onRefresh={refresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({chips: {marginTop: -spacing.sm}});
