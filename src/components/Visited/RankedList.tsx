import {useMemo} from 'react';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {SavedPlace} from '../../types/models';
import {rankPlaces} from '../../utils/ranking';
import {SavedPlaceRow} from '../SavedPlaces/SavedPlaceRow';
import {ItemList} from '../shared';

export function RankedList({savedPlaces}: {savedPlaces: SavedPlace[]}) {
  const {refresh} = useSavedPlaces();
  const rankedPlaces = useMemo(() => rankPlaces(savedPlaces), [savedPlaces]);

  return (
    <ItemList
      data={rankedPlaces}
      keyExtractor={({savedPlace}) => savedPlace.place.id}
      renderItem={({item}) => (
        <SavedPlaceRow savedPlace={item.savedPlace} rank={item.rank} />
      )}
      onRefresh={refresh}
    />
  );
}
