import type {StaticScreenProps} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useList} from '../../hooks/useLists';
import type {PlaceList} from '../../types/lists';
import {getPlacePosition} from '../../utils/mapPins';
import {PlacesMap} from '../Map/PlacesMap';
import {Banner, Screen, StackHeader} from '../shared';
import {ListBoundary} from './ListBoundary';

export function ListMapScreen({route}: StaticScreenProps<{listId: string}>) {
  return (
    <ListBoundary query={useList(route.params.listId)}>
      {list => <ListMap list={list} />}
    </ListBoundary>
  );
}

function ListMap({list: {name, items}}: {list: PlaceList}) {
  const {t} = useTranslation();
  const places = useMemo(() => items.map(({place}) => place), [items]);
  const missingCount = places.filter(place => !getPlacePosition(place)).length;

  return (
    <Screen>
      <StackHeader title={name} />
      {missingCount > 0 && (
        <Banner
          tone="neutral"
          icon="map-marker-off-outline"
          message={t('lists.map.missing', {count: missingCount})}
        />
      )}
      <PlacesMap places={places} style={styles.map} />
    </Screen>
  );
}

const styles = StyleSheet.create({map: {flex: 1}});
