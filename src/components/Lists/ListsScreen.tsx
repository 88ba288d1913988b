import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {useLists} from '../../hooks/useLists';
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
import {ListCard} from './ListCard';
import {openListForm} from './ListForm';
import {VISIBILITY_ICONS} from './VisibilityOptions';

type Row =
  | {type: 'section'; key: 'yours' | 'sharedWithYou'}
  | {type: 'list'; key: string; list: PlaceList};

function createSection(
  key: 'yours' | 'sharedWithYou',
  lists: PlaceList[],
): Row[] {
  const rows = lists.map((list): Row => ({type: 'list', key: list.id, list}));
  return rows.length > 0 ? [{type: 'section', key}, ...rows] : [];
}

export function ListsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lists, isLoading, error, refresh} = useLists();
  const rows = [
    ...createSection(
      'yours',
      lists.filter(({role}) => role === 'owner'),
    ),
    ...createSection(
      'sharedWithYou',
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

  function renderContent() {
    if (isLoading) {
      return <SkeletonList rowCount={4} style={styles.section} />;
    }
    if (error) {
      return <ErrorState message={error.message} onRetry={refresh} />;
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="playlist-plus"
          title={t('lists.emptyTitle')}
          message={t('lists.emptyMessage')}
          action={newListAction}
        />
      );
    }
    return (
      <ItemList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item: row}) =>
          row.type === 'section' ? (
            <SectionLabel
              label={t(`lists.${row.key}`)}
              style={styles.section}
            />
          ) : (
            <EditableListCard list={row.list} />
          )
        }
        onRefresh={refresh}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('lists.title')}
        actions={
          rows.length > 0 && (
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

const styles = StyleSheet.create({section: {paddingTop: spacing.gutter}});
