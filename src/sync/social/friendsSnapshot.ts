import type {UserSummary} from '../../types/api';
import {zUserSummary} from '../../types/api/zod.gen';
import type {SnapshotDefinition} from '../definitions';

/** Stored on the device, so that friends can be counted and invited to a list offline. */
export const friendsSnapshot: SnapshotDefinition<UserSummary> = {
  name: 'friends',
  path: '/friends',
  itemSchema: zUserSummary,
  getKey: friend => friend.id,
};
