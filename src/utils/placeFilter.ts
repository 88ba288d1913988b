// The one implementation behind Filters, Ranked's chips and Smart Lists.
import {subDays} from 'date-fns/subDays';
import type {Position} from '../platform';

import type {SmartRules} from '../types/filters';
import type {SavedPlace} from '../types/models';
import {parseCalendarDate, toCalendarDate} from './calendarDate';
import {getPlaceDistance} from './distance';
import {getCityKey, getPlaceCity} from './placeGroups';
import {getTenPointRating} from './ratings';

/**
 * A place matches if it passes every rule. A missing, null or empty rule passes
 * every place, and a rule with several values passes a place that has any of them.
 */
export interface PlaceFilter extends Partial<SmartRules> {
  /** On the ten-point scale. */
  max_rating?: number | null;
  /** Counts today as the first day. */
  visited_within_days?: number | null;
}

interface FilterContext {
  /** A calendar date. */
  today: string;
  /** Without one, no place passes `radius_m`. */
  position?: Position | null;
}

export const EMPTY_RULES: SmartRules = {
  status: null,
  tag_ids: [],
  cities: [],
  categories: [],
  min_rating: null,
  radius_m: null,
};

type Predicate = (savedPlace: SavedPlace) => boolean;

/** Returns one predicate per rule that is set, cheapest first. */
function createPredicates(
  filter: PlaceFilter,
  {today, position = null}: FilterContext,
): Predicate[] {
  const {status, min_rating, max_rating, visited_within_days, radius_m} =
    filter;
  const categories = new Set(filter.categories);
  const tagIds = new Set(filter.tag_ids);
  const cityKeys = new Set(filter.cities?.map(getCityKey));
  const predicates: Predicate[] = [];

  if (status) {
    predicates.push(saved => saved.status === status);
  }
  if (categories.size > 0) {
    predicates.push(saved => categories.has(saved.place.category));
  }
  if (min_rating || max_rating) {
    predicates.push(saved => {
      const rating = getTenPointRating(saved);
      return (
        rating !== null &&
        rating >= (min_rating ?? rating) &&
        rating <= (max_rating ?? rating)
      );
    });
  }
  if (tagIds.size > 0) {
    predicates.push(saved => saved.tag_ids.some(id => tagIds.has(id)));
  }
  if (visited_within_days) {
    const firstDate = toCalendarDate(
      subDays(parseCalendarDate(today), visited_within_days - 1),
    );
    predicates.push(saved =>
      saved.visits.some(visit => visit.visited_on >= firstDate),
    );
  }
  if (cityKeys.size > 0) {
    predicates.push(saved =>
      cityKeys.has(getCityKey(getPlaceCity(saved.place))),
    );
  }
  if (radius_m) {
    predicates.push(
      saved =>
        (getPlaceDistance(saved.place, position) ?? Infinity) <= radius_m,
    );
  }
  return predicates;
}

/** Keeps the order of `savedPlaces`. */
export function filterPlaces(
  savedPlaces: readonly SavedPlace[],
  filter: PlaceFilter,
  context: FilterContext,
): SavedPlace[] {
  return createPredicates(filter, context).reduce(
    (matches, predicate) => matches.filter(predicate),
    [...savedPlaces],
  );
}

/** A rating range counts as one rule. */
export function countRules(filter: PlaceFilter): number {
  return [
    filter.status,
    filter.categories?.length,
    filter.tag_ids?.length,
    filter.cities?.length,
    filter.min_rating ?? filter.max_rating,
    filter.visited_within_days,
    filter.radius_m,
  ].filter(Boolean).length;
}
