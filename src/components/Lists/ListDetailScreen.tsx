import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useList, useShareLinkListId} from '../../hooks/useLists';
import {spacing} from '../../theme';
import type {PlaceList} from '../../types/lists';
import {canEditItems} from '../../utils/lists';
import {FriendPlaceCard} from '../Friends/FriendPlaceCard';
import {useSaveFromFriend} from '../Friends/useSaveFromFriend';
import {
  EmptyState,
  FloatingButton,
  HeaderIconButton,
  ItemList,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';
import {ListBoundary} from './ListBoundary';
import {ListSummary} from './ListSummary';
import {ReorderableItems} from './ReorderableItems';
import {useListMenu} from './useListMenu';

export function ListDetailScreen({route}: StaticScreenProps<{listId: string}>) {
  return <ListDetail listId={route.params.listId} />;
}

/** The target of a share link. */
export function ListLinkScreen({route}: StaticScreenProps<{token: string}>) {
  return (
    <ListBoundary query={useShareLinkListId(route.params.token)} subject="link">
      {listId => <ListDetail listId={listId} />}
    </ListBoundary>
  );
}

function ListDetail({listId}: {listId: string}) {
  const {t} = useTranslation();
  const query = useList(listId);
  const openListMenu = useListMenu();

  return (
    <ListBoundary query={query}>
      {list => (
        <Screen>
          <StackHeader
            actions={
              <HeaderIconButton
                icon="dots-horizontal"
                label={t('common.more')}
                onPress={() => openListMenu(list)}
              />
            }
          />
          <ListContent list={list} onRefresh={query.refetch} />
        </Screen>
      )}
    </ListBoundary>
  );
}

interface ListContentProps {
  list: PlaceList;
  onRefresh: () => Promise<unknown>;
}

function ListContent({list, onRefresh}: ListContentProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saveFromFriend = useSaveFromFriend();
  const isEditable = canEditItems(list);
  const addAction = {
    label: t('lists.detail.addPlaces'),
    onPress: () => navigation.navigate('AddListPlaces', {listId: list.id}),
  };

  if (list.items.length === 0) {
    return (
      <ScrollContent isFullBleed>
        <View style={styles.summary}>
          <ListSummary list={list} />
        </View>
        <EmptyState
          icon="map-marker-plus-outline"
          tone={isEditable ? 'primary' : 'neutral'}
          title={t('lists.detail.emptyTitle')}
          message={isEditable ? t('lists.detail.emptyMessage') : undefined}
          action={isEditable ? {...addAction, icon: 'plus'} : undefined}
        />
      </ScrollContent>
    );
  }
  if (isEditable) {
    return (
      <>
        <ReorderableItems
          list={list}
          header={<ListSummary list={list} />}
          onRefresh={onRefresh}
        />
        <FloatingButton {...addAction} />
      </>
    );
  }
  return (
    <ItemList
      data={list.items}
      keyExtractor={({place}) => place.id}
      renderItem={({item: {place}}) => (
        <FriendPlaceCard
          place={place}
          rating={null}
          scale={null}
          onSave={() => saveFromFriend(place, list.owner)}
        />
      )}
      ListHeaderComponent={<ListSummary list={list} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.gutter},
});
