import {useCurrentUser} from '../../hooks/useAuth';
import type {RatingScale} from '../../types/models';
import {convertRating, getTierScale} from '../../utils/ratings';
import {RatingBadge} from '../shared';

interface OwnRatingProps {
  rating: number | null;
  /** The scale that `rating` was entered in. */
  scale: RatingScale | null;
  size?: 'regular' | 'large';
}

/** Shows one of the user's own ratings in the scale of their current tier. */
export function OwnRating({rating, scale, size}: OwnRatingProps) {
  const tierScale = getTierScale(useCurrentUser().tier);
  if (rating === null || scale === null) {
    return null;
  }
  return (
    <RatingBadge
      rating={convertRating(rating, scale, tierScale)}
      scale={tierScale}
      size={size}
    />
  );
}
