import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useActivityFeed} from '../../hooks/useFriendActivity';
import {useFriendRequests, useFriends} from '../../hooks/useFriends';
import {collapseActivity} from '../../utils/friends';
import {useAddFriendAction} from '../Friends/useAddFriendAction';
import {useSaveFromFriend} from '../Friends/useSaveFromFriend';
import {
  EmptyState,
  getPagingProps,
  IconButton,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  TabHeader,
} from '../shared';
import {ActivityRow} from './ActivityRow';
import {SocialOverview} from './SocialOverview';
import {useInviteFriend} from './useInviteFriend';

export function SocialScreen() {
  const {t} = useTranslation();
  const feed = useActivityFeed();
  const friends = useFriends();
  const requests = useFriendRequests();
  const saveFromFriend = useSaveFromFriend();
  const addFriendAction = useAddFriendAction();
  const inviteAction = useInviteFriend();
  const entries = useMemo(() => collapseActivity(feed.data ?? []), [feed.data]);
  const emptyCause = friends.data?.length ? 'quiet' : 'noFriends';
  const refetchAll = () => refreshQueries(feed, friends, requests);

  // No event announces a removed save or an edited rating, and a tab stays mounted.
  const refetchFeed = feed.refetch;
  useFocusEffect(
    useCallback(() => {
      void refetchFeed({cancelRefetch: false});
    }, [refetchFeed]),
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.social')}
        subtitle={t('social.subtitle')}
        actions={<IconButton {...addFriendAction} />}
      />
      <ItemList
        isFullBleed
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <ActivityRow entry={item} onSave={saveFromFriend} />
        )}
        ListHeaderComponent={SocialOverview}
        ListEmptyComponent={
          <QueryContent
            skeleton="card"
            query={{data: feed.data, error: feed.error, refetch: refetchAll}}>
            {() => (
              <EmptyState
                icon="account-multiple-outline"
                title={t(`social.empty.${emptyCause}Title`)}
                message={t(`social.empty.${emptyCause}Message`)}
                action={inviteAction}
              />
            )}
          </QueryContent>
        }
        onRefresh={refetchAll}
        {...getPagingProps(feed)}
      />
    </Screen>
  );
}
