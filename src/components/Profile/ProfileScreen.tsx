import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {spacing} from '../../theme';
import {ListsRow} from '../Lists/ListsLinks';
import {PlanCard} from '../Pro/PlanCard';
import {SettingsButton} from '../Settings/SettingsButton';
import {Screen, ScrollContent, TabHeader} from '../shared';
import {InviteFriendRow} from '../Social/InviteFriendRow';
import {TagsRow} from '../Tags/TagsRow';
import {ProfileIdentity} from './ProfileIdentity';
import {ProfileStats} from './ProfileStats';
import {TopPlaces} from './TopPlaces';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {handle} = useCurrentUser();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.profile')}
        subtitle={`@${handle}`}
        actions={<SettingsButton />}
      />
      <ScrollContent isFullBleed>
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
