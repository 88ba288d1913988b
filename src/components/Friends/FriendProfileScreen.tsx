import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFriends, useUserProfile} from '../../hooks/useFriends';
import {spacing} from '../../theme';
import type {UserProfile} from '../../types/api';
import {getFirstName} from '../../utils/friends';
import {
  AppText,
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';
import {FriendPlaces} from './FriendPlaces';
import {FriendProfileSkeleton} from './FriendProfileSkeleton';
import {RelationshipButtons} from './RelationshipButtons';
import {UserIdentity} from './UserIdentity';
import {UserMenuButton} from './UserMenuButton';

/** Until the server answers, a friend's profile comes from the stored friends. */
function useProfileOrStoredFriend(userId: string) {
  const {data, error, refetch} = useUserProfile(userId);
  const friend = useFriends().data?.find(({id}) => id === userId);
  const storedProfile: UserProfile | undefined = friend && {
    ...friend,
    relationship: 'friend',
  };
  return {data: data ?? storedProfile, error, refetch};
}

/** A friend's places, or for any other user the way to become friends. */
export function FriendProfileScreen({
  route,
}: StaticScreenProps<{userId: string}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useProfileOrStoredFriend(route.params.userId);

  // Checked before the cached profile, which a block or a deletion has made invalid.
  if (query.error?.status === 404) {
    return (
      <Screen>
        <StackHeader hasDivider={false} />
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('friends.profile.unavailableTitle')}
          action={{
            label: t('friends.profile.goBack'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        hasDivider={false}
        actions={query.data && <UserMenuButton user={query.data} />}
      />
      <QueryContent query={query} skeleton={<FriendProfileSkeleton />}>
        {user =>
          user.relationship === 'friend' ? (
            <FriendPlaces friend={user} />
          ) : (
            <ScrollContent contentContainerStyle={styles.stranger}>
              <UserIdentity user={user} />
              <AppText color="textSecondary" align="center">
                {t(`friends.profile.${user.relationship}`, {
                  name: getFirstName(user),
                })}
              </AppText>
              <RelationshipButtons
                user={user}
                relationship={user.relationship}
                size="medium"
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stranger: {alignItems: 'center', gap: spacing.gutter, paddingTop: 0},
});
