import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFriends} from '../../hooks/useFriends';
import {spacing} from '../../theme';
import {filterUsers} from '../../utils/friends';
import {
  EmptyState,
  HeaderIconButton,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  SearchField,
  StackHeader,
} from '../shared';
import {useAddFriendAction} from './useAddFriendAction';
import {UserRow} from './UserRow';

export function FriendsScreen() {
  const {t} = useTranslation();
  const addFriendAction = useAddFriendAction();
  const query = useFriends();
  const [text, setText] = useState('');

  return (
    <Screen isKeyboardAvoiding>
      <StackHeader
        title={t('friends.title')}
        actions={<HeaderIconButton {...addFriendAction} />}
      />
      <QueryContent query={query}>
        {friends =>
          friends.length === 0 ? (
            <EmptyState
              icon="account-multiple-outline"
              title={t('friends.emptyTitle')}
              message={t('friends.emptyMessage')}
              action={{
                ...addFriendAction,
                label: t('friends.add.placeholder'),
                icon: 'magnify',
              }}
            />
          ) : (
            <>
              <SearchField
                value={text}
                onChangeText={setText}
                placeholder={t('friends.filter')}
                style={styles.filter}
              />
              <ItemList
                isFullBleed
                data={filterUsers(friends, text)}
                keyExtractor={friend => friend.id}
                renderItem={({item}) => <UserRow user={item} />}
                ListEmptyComponent={
                  <EmptyState
                    icon="account-search-outline"
                    title={t('friends.noMatchTitle')}
                    action={{
                      label: t('common.clear'),
                      variant: 'secondary',
                      onPress: () => setText(''),
                    }}
                  />
                }
                onRefresh={() => refreshQueries(query)}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
});
