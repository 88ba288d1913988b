import type {SmartRules, Tag} from '../src/types/filters';
import {EMPTY_RULES} from '../src/utils/placeFilter';
import {createId} from './factories';

const CREATED_AT = '2025-01-01T12:00:00+00:00';

export function createTag(name: string, overrides: Partial<Tag> = {}): Tag {
  return {
    id: createId(),
    name,
    color: 'red',
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

/** Returns Smart List rules that restrict only by `overrides`. */
export function createRules(overrides: Partial<SmartRules> = {}): SmartRules {
  return {...EMPTY_RULES, ...overrides};
}
