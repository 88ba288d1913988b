import type {CurrentUser, Place, SavedPlace, Visit} from '../src/types/models';
import {getCurrentRating, sortVisits} from '../src/utils/ratings';

const CREATED_AT = '2025-01-01T12:00:00+00:00';

let idCount = 0;

/** Returns a valid UUID that is unique within the test file. */
export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  const isPro = overrides.tier === 'pro';
  return {
    id: createId(),
    email: 'ann@example.com',
    handle: 'ann',
    display_name: 'Ann',
    avatar_url: null,
    tier: 'free',
    pro_source: isPro ? 'lifetime' : 'none',
    pro_expires_at: null,
    saved_place_limit: isPro ? null : 50,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  const id = createId();
  return {
    id,
    provider_id: `test:${id}`,
    name: 'Karl Fazer Café',
    lat: 60.1686,
    lng: 24.9477,
    address: 'Kluuvikatu 3',
    city: 'Helsinki',
    country_code: 'FI',
    category: 'cafe',
    website: null,
    phone: null,
    ...overrides,
  };
}

/** A `rating` is in stars unless `rating_scale` says otherwise. */
export function createVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: createId(),
    visited_on: '2025-01-01',
    rating: null,
    rating_scale: overrides.rating ? 'five' : null,
    note: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

/** The status and the current rating follow from `visits`. */
export function createSavedPlace({
  visits = [],
  ...overrides
}: Partial<SavedPlace> = {}): SavedPlace {
  return {
    id: createId(),
    place: createPlace(),
    status: visits.length > 0 ? 'visited' : 'wishlist',
    note: null,
    source_note: null,
    ...getCurrentRating(visits),
    visits: sortVisits(visits),
    tag_ids: [],
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

/** Returns a visited place with one visit. `rating` is in stars unless `visit` says otherwise. */
export function createRatedPlace(
  name: string,
  rating: number | null,
  visit = {},
) {
  return createSavedPlace({
    place: createPlace({name}),
    visits: [createVisit({rating, ...visit})],
  });
}
