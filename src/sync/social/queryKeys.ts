import {getSnapshotQueryKey} from '../snapshotCache';
import {friendsSnapshot} from './friendsSnapshot';

export const FRIENDS_QUERY_KEY = getSnapshotQueryKey(friendsSnapshot);

/** Prefix of everything that depends on who the user's friends are. */
export const SOCIAL_QUERY_KEY = ['social'];

/** Prefix of the queries that a friend's new save or rating changes. */
export const FRIEND_ACTIVITY_QUERY_KEY = [...SOCIAL_QUERY_KEY, 'activity'];

/** Prefix of the history and the badge. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];
