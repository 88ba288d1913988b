import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {useFriends} from '../../hooks/useFriends';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {spacing} from '../../theme';
import {ListsRow} from '../Lists/ListsLinks';
import {PlanCard} from '../Pro/PlanCard';
import {SettingsButton} from '../Settings/SettingsButton';
import {refreshQueries, Screen, ScrollContent, TabHeader} from '../shared';
import {useRefreshProps} from '../shared/useRefreshProps';
import {InviteFriendRow} from '../Social/InviteFriendRow';
import {TagsRow} from '../Tags/TagsRow';
import {ProfileIdentity} from './ProfileIdentity';
import {ProfileStats} from './ProfileStats';
import {TopPlaces} from './TopPlaces';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {handle} = useCurrentUser();
  const {refresh} = useSavedPlaces();
  const friends = useFriends();
  const refreshProps = useRefreshProps(() =>
    Promise.all([refresh(), refreshQueries(friends)]),
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.profile')}
        subtitle={`@${handle}`}
        actions={<SettingsButton />}
      />
      <ScrollContent
        isFullBleed
        refreshControl={<RefreshControl {...refreshProps} />}>
        <View style={styles.cards}>
          <ProfileIdentity />
          <ProfileStats />
          <PlanCard />
          <TopPlaces />
        </View>
        <ListsRow />
        <TagsRow />
        <InviteFriendRow />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
