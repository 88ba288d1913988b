import type {ReactNode} from 'react';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {ErrorState, SkeletonList} from '../shared';

/** Renders `children` once the saved places are known, and the loading or error state before. */
export function SavedPlacesBoundary({children}: {children: ReactNode}) {
  const {isLoading, error, refresh} = useSavedPlaces();

  if (isLoading) {
    return <SkeletonList />;
  }
  return error ? <ErrorState error={error} onRetry={refresh} /> : children;
}
