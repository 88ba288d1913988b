import type {
  ActivityResponse,
  FriendRating,
  NotificationResponse,
  UserProfile,
} from '../src/types/api';
import {createId, createPlace} from './factories';

export function getTimeAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** A friend, unless `relationship` says otherwise. */
export function createProfile(
  overrides: Partial<UserProfile> = {},
): UserProfile {
  return {
    id: createId(),
    handle: 'maya',
    display_name: 'Maya Reyes',
    avatar_url: null,
    relationship: 'friend',
    ...overrides,
  };
}

export function createFriendRating(
  overrides: Partial<FriendRating> = {},
): FriendRating {
  return {
    user: createProfile(),
    status: 'visited',
    current_rating: 9,
    rating_scale: 'ten',
    last_visited_on: '2025-06-15',
    created_at: getTimeAgo(60),
    ...overrides,
  };
}

export function createActivity(
  overrides: Partial<ActivityResponse> = {},
): ActivityResponse {
  return {
    id: createId(),
    type: 'saved',
    actor: createProfile(),
    place: createPlace(),
    list: null,
    status: 'wishlist',
    rating: null,
    rating_scale: null,
    created_at: getTimeAgo(5),
    ...overrides,
  };
}

/** An unread, unanswered friend request, unless `overrides` say otherwise. */
export function createNotification(
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  const {actor = createProfile({relationship: 'request_received'})} = overrides;
  return {
    id: createId(),
    type: 'friend_request',
    ref_id: overrides.place?.id ?? actor?.id ?? createId(),
    actor,
    place: null,
    list: null,
    resolution: null,
    read_at: null,
    created_at: getTimeAgo(5),
    ...overrides,
  };
}
