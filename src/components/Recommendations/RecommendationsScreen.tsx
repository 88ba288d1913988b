import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFriends} from '../../hooks/useFriends';
import {useSearchArea} from '../../hooks/useSearchArea';
import type {CityResponse, UserSummary} from '../../types/api';
import type {Category} from '../../types/models';
import {convertToMeters} from '../../utils/distance';
import {useAddFriendAction} from '../Friends/useAddFriendAction';
import {openCityPicker} from '../Search/AreaChip';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';
import {AreaPicker, RADIUS_OPTIONS} from './AreaPicker';
import {GroupPicker} from './GroupPicker';
import {RecommendationResults} from './RecommendationResults';

const DEFAULT_RADIUS = 3;

export function RecommendationsScreen() {
  const {t} = useTranslation();
  const addFriendAction = useAddFriendAction();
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
              action={addFriendAction}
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
  const [radius, setRadius] = useState(DEFAULT_RADIUS);
  const [category, setCategory] = useState<Category>();
  const area = useSearchArea(chosenCity);
  const selectedFriends = friends.filter(({id}) => selectedIds.includes(id));
  const widerRadius = RADIUS_OPTIONS.find(option => option > radius);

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
          action={{
            label: t('search.chooseCity'),
            onPress: () => openCityPicker({area, onCityChange: setChosenCity}),
          }}
        />
      );
    }
    return (
      <RecommendationResults
        friends={selectedFriends}
        area={{...area.origin, radius_m: convertToMeters(radius), category}}
        onWiden={widerRadius ? () => setRadius(widerRadius) : undefined}
        onClearCategory={() => setCategory(undefined)}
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
        radius={radius}
        onRadiusChange={setRadius}
        category={category}
        onCategoryChange={setCategory}
      />
      {renderResults()}
    </ScrollContent>
  );
}
