import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {useTheme} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {getCityKey, getPlaceCity} from '../../utils/placeGroups';
import {rankPlaces} from '../../utils/ranking';
import {Chip, ChipGroup} from '../shared';
import {TagChips} from '../Tags/TagChips';

export function PlaceChips({savedPlace}: {savedPlace: SavedPlace}) {
  return (
    <ChipGroup>
      <StatusChip savedPlace={savedPlace} />
      <TagChips tagIds={savedPlace.tag_ids} />
    </ChipGroup>
  );
}

/** Shows the place's rank within its city, or its status while it has no rank. */
function StatusChip({savedPlace: {place, status}}: {savedPlace: SavedPlace}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {savedPlaces} = useSavedPlaces();
  const {id, city} = place;
  const cityKey = getCityKey(getPlaceCity(place));
  const rank = useMemo(() => {
    const comparedPlaces = cityKey
      ? savedPlaces.filter(
          other => getCityKey(getPlaceCity(other.place)) === cityKey,
        )
      : savedPlaces;
    return rankPlaces(comparedPlaces).find(
      entry => entry.savedPlace.place.id === id,
    )?.rank;
  }, [savedPlaces, id, cityKey]);

  if (status === 'wishlist') {
    return (
      <Chip
        label={t('placeDetail.onWishlist')}
        icon="bookmark"
        iconColorValue={colors.wishlist}
      />
    );
  }
  if (!rank) {
    return (
      <Chip
        label={t('tabs.visited')}
        icon="check-circle"
        iconColorValue={colors.primary}
      />
    );
  }
  return (
    <Chip
      label={
        city
          ? t('placeDetail.rankInCity', {rank, city})
          : t('placeDetail.rankOverall', {rank})
      }
      icon="trophy-outline"
      isSelected
    />
  );
}
