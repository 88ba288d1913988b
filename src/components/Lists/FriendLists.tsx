import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFriendLists} from '../../hooks/useLists';
import type {UserSummary} from '../../types/api';
import {getFirstName} from '../../utils/friends';
import {EmptyState, ItemList, QueryContent, refreshQueries} from '../shared';
import {ListCard} from './ListCard';

interface FriendListsProps {
  friend: UserSummary;
  header: ReactElement;
}

/** The Lists segment of Friend Profile. */
export function FriendLists({friend, header}: FriendListsProps) {
  const {t} = useTranslation();
  const query = useFriendLists(friend.id);

  return (
    <ItemList
      data={query.data}
      keyExtractor={preview => preview.id}
      renderItem={({item}) => <ListCard preview={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton="card" isInsideGutter>
          {() => (
            <EmptyState
              icon="format-list-bulleted"
              tone="neutral"
              title={t('lists.friendEmpty', {name: getFirstName(friend)})}
            />
          )}
        </QueryContent>
      }
      onRefresh={() => refreshQueries(query)}
    />
  );
}
