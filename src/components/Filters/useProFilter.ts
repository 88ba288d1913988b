import {useState} from 'react';
import {useProAccess} from '../../hooks/useProAccess';
import type {PlaceFilter} from '../../utils/placeFilter';

const EMPTY_FILTER: PlaceFilter = {};

/** Filter state that stops applying when Pro lapses, so a locked filter never hides places. */
export function useProFilter(): [PlaceFilter, (filter: PlaceFilter) => void] {
  const {isPro} = useProAccess();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  return [isPro ? filter : EMPTY_FILTER, setFilter];
}
