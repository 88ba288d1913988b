import {useOpenPlace} from '../../hooks/useOpenPlace';
import type {Position} from '../../platform';
import {useIsLargeText, type Tone} from '../../theme';
import type {ReasonKind, Recommendation} from '../../types/api';
import {formatDistance, getPlaceDistance} from '../../utils/distance';
import {AvatarStrip, ContextLine, PlaceCard, type IconName} from '../shared';

const REASON_STYLES: Record<ReasonKind, {icon: IconName; tone: Tone}> = {
  wishlist: {icon: 'bookmark', tone: 'wishlist'},
  rating: {icon: 'star', tone: 'primary'},
  poor_rating: {icon: 'thumb-down-outline', tone: 'warning'},
};

interface RecommendationRowProps {
  recommendation: Recommendation;
  group: {id: string; display_name: string}[];
  origin: Position;
}

export function RecommendationRow({
  recommendation: {place, reason, reason_kind, supporter_ids},
  group,
  origin,
}: RecommendationRowProps) {
  const openPlace = useOpenPlace();
  const isLargeText = useIsLargeText();
  const distanceMeters = getPlaceDistance(place, origin);
  const supporterNames = group
    .filter(({id}) => supporter_ids.includes(id))
    .map(member => member.display_name);

  return (
    <PlaceCard
      place={place}
      detail={distanceMeters === null ? '' : formatDistance(distanceMeters)}
      context={
        <ContextLine
          {...REASON_STYLES[reason_kind]}
          text={reason}
          numberOfLines={4}
        />
      }
      trailing={!isLargeText && <AvatarStrip names={supporterNames} />}
      onPress={() => openPlace(place)}
    />
  );
}
