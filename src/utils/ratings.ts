import type {RatingScale, SavedPlace, Tier, Visit} from '../types/models';

type CurrentRating = Pick<SavedPlace, 'current_rating' | 'rating_scale'>;

export function getTierScale(tier: Tier): RatingScale {
  return tier === 'pro' ? 'ten' : 'five';
}

export function toTenPoint(rating: number, scale: RatingScale): number {
  return scale === 'five' ? rating * 2 : rating;
}

export function convertRating(
  rating: number,
  fromScale: RatingScale,
  toScale: RatingScale,
): number {
  const tenPointRating = toTenPoint(rating, fromScale);
  return toScale === 'ten' ? tenPointRating : Math.ceil(tenPointRating / 2);
}

/** Returns the current rating on the scale that all comparisons use. */
export function getTenPointRating({
  current_rating: rating,
  rating_scale: scale,
}: CurrentRating): number | null {
  return rating === null || scale === null ? null : toTenPoint(rating, scale);
}

/** Orders by `visited_on`, then `created_at`, newest first. */
export function sortVisits(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (a, b) =>
      Date.parse(b.visited_on) - Date.parse(a.visited_on) ||
      Date.parse(b.created_at) - Date.parse(a.created_at),
  );
}

/** Returns the rating of the newest rated visit, in the scale it was entered in. */
export function getCurrentRating(visits: readonly Visit[]): CurrentRating {
  const visit = sortVisits(visits).find(({rating}) => rating !== null);
  return {
    current_rating: visit?.rating ?? null,
    rating_scale: visit?.rating_scale ?? null,
  };
}
