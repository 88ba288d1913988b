import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SearchArea} from '../../hooks/useSearchArea';
import {spacing} from '../../theme';
import type {Place} from '../../types/models';
import {openAddPlaceSheet} from '../CustomPlace/CustomPlaceSheet';
import {AppText, IconTile, ItemList, ListRow, Touchable} from '../shared';
import {SearchResultRow} from './SearchResultRow';

interface SearchResultListProps {
  places: Place[];
  area: SearchArea;
  /** The search text, which names a place that the user adds. */
  text?: string;
  header?: ReactElement | null;
}

/** Results, followed by "Can't find it?" and the data credit. */
export function SearchResultList({
  places,
  area,
  text,
  header,
}: SearchResultListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ItemList
      isFullBleed
      data={places}
      keyExtractor={place => place.id}
      renderItem={({item}) => (
        <SearchResultRow place={item} position={area.userPosition} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <ListRow
            title={t('search.cantFindIt')}
            subtitle={
              text ? t('search.addNamed', {text}) : t('search.addYourself')
            }
            leading={<IconTile icon="map-marker-plus-outline" size={42} />}
            onPress={() =>
              openAddPlaceSheet({name: text, mapCenter: area.origin})
            }
          />
          <Touchable
            role="link"
            style={styles.credit}
            onPress={() => navigation.navigate('Credits')}>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('search.credit')}
            </AppText>
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  credit: {padding: spacing.gutter},
});
