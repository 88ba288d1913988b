import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFriendSavedPlaces} from '../../hooks/useFriendActivity';
import {spacing} from '../../theme';
import type {FriendSavedPlace, UserSummary} from '../../types/api';
import {
  getFirstName,
  sortByFriendRating,
  sortByLastVisit,
} from '../../utils/friends';
import {FriendLists} from '../Lists/FriendLists';
import {
  EmptyState,
  ItemList,
  QueryContent,
  refreshQueries,
  SegmentedControl,
  StatsCard,
} from '../shared';
import {FriendPlaceCard} from './FriendPlaceCard';
import {UserIdentity} from './UserIdentity';
import {useSaveFromFriend} from './useSaveFromFriend';

type Segment = 'wishlist' | 'visited' | 'ranked';

const EMPTY_ICONS = {
  wishlist: 'bookmark-outline',
  visited: 'check-circle-outline',
  ranked: 'trophy-outline',
} as const;

function groupBySegment(
  saves: FriendSavedPlace[],
): Record<Segment, FriendSavedPlace[]> {
  const visited = saves.filter(({status}) => status === 'visited');
  return {
    wishlist: saves.filter(({status}) => status === 'wishlist'),
    visited: sortByLastVisit(visited),
    ranked: sortByFriendRating(visited),
  };
}

/** A friend's Wishlist, Visited, Ranked and Lists, read-only. */
export function FriendPlaces({friend}: {friend: UserSummary}) {
  const {t} = useTranslation();
  const query = useFriendSavedPlaces(friend.id);
  const saveFromFriend = useSaveFromFriend();
  const [segment, setSegment] = useState<Segment | 'lists'>('wishlist');
  const segments = useMemo(
    () => query.data && groupBySegment(query.data),
    [query.data],
  );

  function getRank(save: FriendSavedPlace, index: number) {
    if (segment !== 'ranked') {
      return undefined;
    }
    return save.current_rating === null ? null : index + 1;
  }

  const header = (
    <View style={styles.header}>
      <UserIdentity user={friend} />
      <StatsCard
        stats={[
          {label: t('tabs.wishlist'), value: segments?.wishlist.length},
          {label: t('tabs.visited'), value: segments?.visited.length},
        ]}
      />
      <SegmentedControl
        options={[
          {value: 'wishlist', label: t('tabs.wishlist')},
          {value: 'visited', label: t('tabs.visited')},
          {value: 'ranked', label: t('friends.profile.ranked')},
          {value: 'lists', label: t('lists.title')},
        ]}
        value={segment}
        onChange={setSegment}
      />
    </View>
  );

  if (segment === 'lists') {
    return <FriendLists friend={friend} header={header} />;
  }
  return (
    <ItemList
      data={segments?.[segment]}
      keyExtractor={save => save.place.id}
      renderItem={({item, index}) => (
        <FriendPlaceCard
          place={item.place}
          rating={item.current_rating}
          scale={item.rating_scale}
          rank={getRank(item, index)}
          onSave={() => saveFromFriend(item.place, friend)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton="card" isInsideGutter>
          {() => (
            <EmptyState
              icon={EMPTY_ICONS[segment]}
              tone="neutral"
              title={t(`friends.profile.empty.${segment}`, {
                name: getFirstName(friend),
              })}
            />
          )}
        </QueryContent>
      }
      onRefresh={() => refreshQueries(query)}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
