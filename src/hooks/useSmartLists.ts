import {useMemo} from 'react';

import {listsSnapshot} from '../sync/lists/listsSnapshot';
import type {SmartRules} from '../types/filters';
import type {PlaceList} from '../types/lists';
import type {SavedPlace} from '../types/models';
import {sortByKey} from '../utils/sorting';
import {useFilteredPlaces} from './useFilteredPlaces';
import {useSavedPlaces} from './useSavedPlaces';
import {useSnapshot} from './useSnapshot';
import {useUserPosition, type UserPosition} from './useUserPosition';

export type SmartList = PlaceList & {smart_rules: SmartRules};

/** Newest first. */
export function useSmartLists(): {smartLists: SmartList[]} {
  const {items} = useSnapshot(listsSnapshot);
  const smartLists = useMemo(
    () =>
      sortByKey(
        items.filter((list): list is SmartList => list.smart_rules !== null),
        list => -Date.parse(list.created_at),
      ),
    [items],
  );
  return {smartLists};
}

export interface SmartListMatches extends UserPosition {
  /** Null while the rules need a position and there is none. */
  matches: SavedPlace[] | null;
}

/** With `prompt`, a proximity rule asks for the location permission. */
export function useSmartListMatches(
  rules: SmartRules,
  {prompt = false} = {},
): SmartListMatches {
  const hasProximityRule = rules.radius_m !== null;
  const {savedPlaces} = useSavedPlaces();
  const {position, status} = useUserPosition({
    prompt: prompt && hasProximityRule,
  });
  const matches = useFilteredPlaces(
    savedPlaces,
    rules,
    hasProximityRule ? position : null,
  );
  return {
    matches: hasProximityRule && position === null ? null : matches,
    position,
    status,
  };
}
