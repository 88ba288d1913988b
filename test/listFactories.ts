import type {UserSummary} from '../src/types/api';
import type {ListItem, PlaceList} from '../src/types/lists';
import {createId, createPlace} from './factories';

const CREATED_AT = '2025-01-01T12:00:00+00:00';

export function createUserSummary(
  overrides: Partial<UserSummary> = {},
): UserSummary {
  return {
    id: createId(),
    handle: 'maya',
    display_name: 'Maya Reyes',
    avatar_url: null,
    ...overrides,
  };
}

export function createItems(...names: string[]): ListItem[] {
  return names.map(name => ({place: createPlace({name}), added_by: null}));
}

export function createList(overrides: Partial<PlaceList> = {}): PlaceList {
  return {
    id: createId(),
    name: 'Date night',
    description: null,
    visibility: 'private',
    share_url: null,
    is_smart: false,
    smart_rules: null,
    role: 'owner',
    owner: createUserSummary(),
    members: [],
    items: [],
    revision: 1,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}
