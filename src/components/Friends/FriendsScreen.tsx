import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFriends} from '../../hooks/useFriends';
import {spacing} from '../../theme';
import {filterUsers} from '../../utils/friends';
import {
  EmptyState,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  SearchField,
  StackHeader,
} from '../shared';
import {AddFriendButton} from './AddFriendButton';
import {UserRow} from './UserRow';

export function FriendsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useFriends();
  const [text, setText] = useState('');

  return (
    <Screen isKeyboardAvoiding>
      <StackHeader
        title={t('friends.title')}
        actions={<AddFriendButton variant="plain" />}
      />
      <QueryContent query={query}>
        {friends =>
          friends.length === 0 ? (
            <EmptyState
              icon="account-multiple-outline"
              title={t('friends.emptyTitle')}
              message={t('friends.emptyMessage')}
              action={{
                label: t('friends.add.placeholder'),
                icon: 'magnify',
                onPress: () => navigation.navigate('AddFriend', {}),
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
