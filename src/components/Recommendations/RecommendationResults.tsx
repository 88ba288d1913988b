import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useAuth';
import {useListWrites} from '../../hooks/useListWrites';
import {useRecommendations} from '../../hooks/useRecommendations';
import type {RecommendationQuery} from '../../services/recommendations';
import type {Recommendation, UserSummary} from '../../types/api';
import {
  Banner,
  Button,
  EmptyState,
  QueryContent,
  Section,
  showSaveFailure,
  showToast,
} from '../shared';
import {RecommendationRow} from './RecommendationRow';

interface RecommendationResultsProps {
  friends: UserSummary[];
  area: Omit<RecommendationQuery, 'friend_ids'>;
  /** Undefined at the widest radius. */
  onWiden?: () => void;
  onClearCategory: () => void;
}

export function RecommendationResults({
  friends,
  area,
  onWiden,
  onClearCategory,
}: RecommendationResultsProps) {
  const {t} = useTranslation();
  const group = [useCurrentUser(), ...friends];
  const query = useRecommendations({
    ...area,
    friend_ids: friends.map(({id}) => id),
  });
  const widenAction = onWiden && {
    label: t('recommendations.widen'),
    onPress: onWiden,
  };
  const clearAction = {
    label: t('recommendations.clearCategory'),
    onPress: onClearCategory,
  };
  const overlapLabel = t('recommendations.best', {
    count: friends.length,
    groupSize: group.length,
  });

  return (
    <QueryContent query={query} skeleton="card" isInsideGutter>
      {({items, has_overlap: hasOverlap}) =>
        items.length === 0 ? (
          <EmptyState
            icon="map-marker-radius-outline"
            title={t('recommendations.emptyTitle')}
            message={
              area.category
                ? t('recommendations.noMatchMessage')
                : t('recommendations.emptyMessage')
            }
            action={area.category ? clearAction : widenAction}
          />
        ) : (
          <>
            {!hasOverlap && (
              <Banner
                isRounded
                icon="information-outline"
                message={t('recommendations.noOverlap')}
                action={widenAction}
              />
            )}
            <Section
              label={
                hasOverlap ? overlapLabel : t('recommendations.bestRated')
              }>
              {items.map(item => (
                <RecommendationRow
                  key={item.place.id}
                  recommendation={item}
                  group={group}
                  origin={area}
                />
              ))}
            </Section>
            <SharedListButton items={items} friends={friends} />
          </>
        )
      }
    </QueryContent>
  );
}

interface SharedListButtonProps {
  items: Recommendation[];
  friends: UserSummary[];
}

function SharedListButton({items, friends}: SharedListButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {createList} = useListWrites();
  const [isCreating, setIsCreating] = useState(false);

  async function createSharedList(): Promise<void> {
    setIsCreating(true);
    try {
      const listId = await createList({
        name: t('recommendations.title'),
        description: null,
        visibility: 'private',
        places: items.map(({place}) => place),
        invitees: friends,
      });
      const count = friends.length;
      showToast({message: t('recommendations.listCreated', {count})});
      navigation.navigate('ListDetail', {listId});
    } finally {
      setIsCreating(false);
    }
  }

  return (
    <Button
      variant="secondary"
      icon="playlist-plus"
      label={t('recommendations.makeList')}
      disabled={isCreating}
      onPress={() => createSharedList().catch(showSaveFailure)}
    />
  );
}
