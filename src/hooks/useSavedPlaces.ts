import {savedPlacesSnapshot} from '../sync/savedPlaces/savedPlacesSnapshot';
import type {SavedPlace} from '../types/models';
import {useSnapshot, useSnapshotItem, type SnapshotState} from './useSnapshot';

interface SavedPlacesState extends Omit<SnapshotState<SavedPlace>, 'items'> {
  savedPlaces: SavedPlace[];
}

export function useSavedPlaces(): SavedPlacesState {
  const {items, ...state} = useSnapshot(savedPlacesSnapshot);
  return {savedPlaces: items, ...state};
}

export function useSavedPlace(placeId: string): SavedPlace | undefined {
  return useSnapshotItem(savedPlacesSnapshot, placeId);
}
