import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFriends} from '../../hooks/useFriends';
import {useSearchArea} from '../../hooks/useSearchArea';
import type {CityResponse, UserSummary} from '../../types/api';
import type {Category} from '../../types/models';
import {EmptyState, Screen, ScrollContent, StackHeader} from '../shared';
import {QueryContent} from '../Social/QueryContent';
import {AreaPicker, RADIUS_OPTIONS_METERS} from './AreaPicker';
import {GroupPicker} from './GroupPicker';
import {RecommendationResults} from './RecommendationResults';

const DEFAULT_RADIUS_METERS = 3000;

export function RecommendationsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const friendsQuery = useFriends();

  return (
    <Screen>
      <StackHeader title={t('recommendations.title')} />
      <QueryContent query={friendsQuery} skeleton="card">
        {friends =>
          friends.length > 0 ? (
            <RecommendationForm friends={friends} />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title={t('recommendations.noFriendsTitle')}
              message={t('recommendations.noFriendsMessage')}
              action={{
                label: t('recommendations.addFriend'),
                onPress: () => navigation.navigate('AddFriend', {}),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function RecommendationForm({friends}: {friends: UserSummary[]}) {
  const {t} = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [chosenCity, setChosenCity] = useState<CityResponse | null>(null);
  const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
  const [category, setCategory] = useState<Category>();
  const area = useSearchArea(chosenCity);
  const selectedFriends = friends.filter(({id}) => selectedIds.includes(id));
  const widerRadius = RADIUS_OPTIONS_METERS.find(
    meters => meters > radiusMeters,
  );

  function renderResults() {
    if (selectedFriends.length === 0) {
      return (
        <EmptyState
          icon="silverware-fork-knife"
          title={t('recommendations.chooseFriendsTitle')}
          message={t('recommendations.chooseFriendsMessage')}
        />
      );
    }
    if (area.origin === null) {
      return (
        <EmptyState
          icon="map-marker-outline"
          title={t('recommendations.chooseAreaTitle')}
          message={t('recommendations.chooseAreaMessage')}
        />
      );
    }
    return (
      <RecommendationResults
        friends={selectedFriends}
        area={{...area.origin, radius_m: radiusMeters, category}}
        onWiden={widerRadius ? () => setRadiusMeters(widerRadius) : undefined}
      />
    );
  }

  return (
    <ScrollContent>
      <GroupPicker
        friends={friends}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <AreaPicker
        area={area}
        onCityChange={setChosenCity}
        radiusMeters={radiusMeters}
        onRadiusChange={setRadiusMeters}
        category={category}
        onCategoryChange={setCategory}
      />
      {renderResults()}
    </ScrollContent>
  );
}
