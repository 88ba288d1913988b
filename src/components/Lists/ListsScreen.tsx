import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {useLists} from '../../hooks/useLists';
import {useSmartLists, type SmartList} from '../../hooks/useSmartLists';
import {spacing} from '../../theme';
import type {PlaceList} from '../../types/lists';
import {getFirstName} from '../../utils/friends';
import {getActiveUsers, toListPreview} from '../../utils/lists';
import {
  AvatarStrip,
  Button,
  EmptyState,
  ErrorState,
  ItemList,
  Screen,
  SectionLabel,
  SkeletonList,
  StackHeader,
} from '../shared';
import {NewSmartListCard, SmartListCard} from '../SmartLists/SmartListCard';
import {ListCard} from './ListCard';
import {openListForm} from './ListForm';
import {VISIBILITY_ICONS} from './VisibilityOptions';

type Row =
  | {
      type: 'section';
      key: 'lists.yours' | 'lists.sharedWithYou' | 'smartLists.title';
    }
  | {type: 'list'; key: string; list: PlaceList}
  | {type: 'smartList'; key: string; list: SmartList}
  | {type: 'newSmartList'; key: string};

function createSection(
  key: 'lists.yours' | 'lists.sharedWithYou',
  lists: PlaceList[],
): Row[] {
  const rows = lists.map((list): Row => ({type: 'list', key: list.id, list}));
  return rows.length > 0 ? [{type: 'section', key}, ...rows] : [];
}

function createSmartSection(smartLists: SmartList[]): Row[] {
  return [
    {type: 'section', key: 'smartLists.title'},
    ...smartLists.map((list): Row => ({type: 'smartList', key: list.id, list})),
    {type: 'newSmartList', key: 'newSmartList'},
  ];
}

export function ListsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lists, isLoading, error, refresh} = useLists();
  const {smartLists} = useSmartLists();
  const hasLists = lists.length + smartLists.length > 0;
  const rows = [
    ...createSection(
      'lists.yours',
      lists.filter(({role}) => role === 'owner'),
    ),
    ...createSmartSection(smartLists),
    ...createSection(
      'lists.sharedWithYou',
      lists.filter(({role}) => role !== 'owner'),
    ),
  ];
  const newListAction = {
    label: t('lists.new'),
    icon: 'plus',
    onPress: () =>
      openListForm({
        onCreate: listId => navigation.navigate('ListDetail', {listId}),
      }),
  } as const;

  function renderRow({item: row}: {item: Row}) {
    switch (row.type) {
      case 'section':
        return <SectionLabel label={t(row.key)} style={styles.section} />;
      case 'list':
        return <EditableListCard list={row.list} />;
      case 'smartList':
        return <SmartListCard list={row.list} />;
      case 'newSmartList':
        return <NewSmartListCard />;
    }
  }

  function renderContent() {
    if (isLoading) {
      return <SkeletonList rowCount={4} style={styles.section} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (!hasLists) {
      return (
        <EmptyState
          icon="playlist-plus"
          title={t('lists.emptyTitle')}
          message={t('lists.emptyMessage')}
          action={newListAction}>
          <View style={styles.smartListOffer}>
            <NewSmartListCard />
          </View>
        </EmptyState>
      );
    }
    return (
      <ItemList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        onRefresh={refresh}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('lists.title')}
        actions={
          hasLists && (
            <Button variant="tinted" size="small" {...newListAction} />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}

function EditableListCard({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const userId = useCurrentUser().id;
  const isOwner = list.role === 'owner';
  const otherNames = getActiveUsers(list)
    .filter(({id}) => id !== userId)
    .map(user => user.display_name);

  return (
    <ListCard
      preview={toListPreview(list)}
      detail={
        isOwner
          ? t(`lists.visibility.${list.visibility}.label`)
          : t('lists.byOwner', {name: getFirstName(list.owner)})
      }
      detailIcon={isOwner ? VISIBILITY_ICONS[list.visibility] : undefined}
      trailing={otherNames.length > 0 && <AvatarStrip names={otherNames} />}
    />
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: spacing.gutter},
  smartListOffer: {alignSelf: 'stretch', marginTop: spacing.gutter},
});
