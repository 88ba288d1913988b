import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFriendRequests} from '../../hooks/useFriends';
import {spacing} from '../../theme';
import {useFriendsStat} from '../Friends/useFriendsStat';
import {RecommendationsCard} from '../Recommendations/RecommendationsCard';
import {SectionLabel, StatsCard} from '../shared';

/** What Social shows above the feed. */
export function SocialOverview() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const friendsStat = useFriendsStat();
  const requestCount = useFriendRequests().data?.received.length;

  return (
    <View>
      <View style={styles.cards}>
        <StatsCard
          stats={[
            friendsStat,
            {
              label: t('social.requestCount', {count: requestCount ?? 0}),
              value: requestCount,
              onPress: () => navigation.navigate('PendingRequests'),
            },
          ]}
        />
        <RecommendationsCard />
      </View>
      <SectionLabel isInset label={t('social.activity')} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
