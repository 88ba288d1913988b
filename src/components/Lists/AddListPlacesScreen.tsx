import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useList} from '../../hooks/useLists';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {useSearchArea} from '../../hooks/useSearchArea';
import {useSearchResults} from '../../hooks/useSearchResults';
import {getItemEntityId} from '../../sync/lists/itemOperations';
import {spacing} from '../../theme';
import type {PlaceList} from '../../types/lists';
import type {Place} from '../../types/models';
import {canEditItems, containsPlace} from '../../utils/lists';
import {sortSavedPlaces} from '../../utils/sorting';
import {filterByText} from '../../utils/textFilter';
import {MAX_SEARCH_LENGTH} from '../Search/searchLimits';
import {
  Banner,
  Button,
  EmptyState,
  ItemList,
  PlaceCard,
  Screen,
  SearchField,
  SectionLabel,
  showSaveFailure,
  SkeletonList,
  StackHeader,
} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {ListBoundary} from './ListBoundary';
import {useItemToggle} from './useItemToggle';

/** A string is the key of a section's label. */
type Row = Place | 'saved' | 'results';

function createSection(label: 'saved' | 'results', places: Place[]): Row[] {
  return places.length > 0 ? [label, ...places] : [];
}

/** Adds places to a list from the user's saves and from search. */
export function AddListPlacesScreen({
  route,
}: StaticScreenProps<{listId: string}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useList(route.params.listId);
  const [text, setText] = useState('');

  return (
    <ListBoundary query={query}>
      {list => (
        <Screen isKeyboardAvoiding>
          <StackHeader
            title={list.name}
            hasDivider={false}
            actions={
              <Button
                label={t('common.done')}
                variant="text"
                size="medium"
                onPress={() => navigation.goBack()}
              />
            }
          />
          <SearchField
            placeholder={t('lists.add.placeholder')}
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
          <PlaceChoices list={list} text={text.trim()} />
        </Screen>
      )}
    </ListBoundary>
  );
}

function PlaceChoices({list, text}: {list: PlaceList; text: string}) {
  const {t} = useTranslation();
  const {savedPlaces} = useSavedPlaces();
  const search = useSearchResults(text, useSearchArea(null).origin);

  const rows = useMemo(() => {
    const saved = sortSavedPlaces(
      filterByText(savedPlaces, text),
      'dateAdded',
    ).map(({place}) => place);
    const savedIds = new Set(saved.map(({id}) => id));
    const results = search.places.filter(({id}) => !savedIds.has(id));
    return [
      ...createSection('saved', saved),
      ...createSection('results', results),
    ];
  }, [savedPlaces, search.places, text]);

  if (rows.length === 0 && !search.isLoading && !search.error) {
    const state = text === '' ? 'prompt' : 'noResults';
    return (
      <EmptyState
        icon="magnify"
        title={t(`lists.add.${state}Title`)}
        message={t(`lists.add.${state}Message`)}
      />
    );
  }
  return (
    <ItemList
      isFullBleed
      data={rows}
      extraData={list}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({item: row}) =>
        typeof row === 'string' ? (
          <SectionLabel isInset label={t(`lists.add.${row}`)} />
        ) : (
          <PlaceChoice list={list} place={row} />
        )
      }
      ListHeaderComponent={
        search.error && (
          <Banner
            message={search.error.message}
            action={{label: t('common.retry'), onPress: search.refetch}}
          />
        )
      }
      ListFooterComponent={
        search.isLoading && !search.error ? (
          <SkeletonList variant="row" rowCount={3} />
        ) : null
      }
    />
  );
}

function PlaceChoice({list, place}: {list: PlaceList; place: Place}) {
  const {t} = useTranslation();
  const toggleItem = useItemToggle();
  const isAdded = containsPlace(list, place.id);
  const state = isAdded ? 'added' : 'button';

  return (
    <PlaceCard
      variant="row"
      place={place}
      detail={[place.address, place.city].filter(Boolean).join(', ')}
      context={<SyncMarker entityId={getItemEntityId(list.id, place.id)} />}
      action={
        <Button
          label={t(`lists.add.${state}`)}
          aria-label={t(`lists.add.${state}Named`, {name: place.name})}
          icon={isAdded ? 'check' : 'plus'}
          variant={isAdded ? 'primary' : 'tinted'}
          size="small"
          disabled={!canEditItems(list)}
          onPress={() => toggleItem(list, place).catch(showSaveFailure)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
});
