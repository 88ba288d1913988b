import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {cachePlaces} from './usePlace';
import type {Place} from '../types/models';

/** Returns a function that opens Place Detail, which then needs no connection. */
export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    place => {
      cachePlaces(queryClient, [place]);
      navigation.navigate('PlaceDetail', {placeId: place.id});
    },
    [navigation, queryClient],
  );
}
