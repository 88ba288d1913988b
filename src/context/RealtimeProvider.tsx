import {
  focusManager,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore, type PropsWithChildren} from 'react';

import {useApi, useAuth, useSyncEngine} from '../hooks/useAuth';
import {useIsOnline} from '../hooks/useIsOnline';
import {useRefreshList} from '../hooks/useLists';
import {connectRealtime} from '../services/realtime';
import {createRefetchQueue} from '../services/refetchQueue';
import {customPlacesSnapshot} from '../sync/customPlaces/customPlaces';
import {listsSnapshot} from '../sync/lists/listsSnapshot';
import {replacedTextsSnapshot} from '../sync/replacedTexts/replacedTexts';
import {savedPlacesSnapshot} from '../sync/savedPlaces/savedPlacesSnapshot';
import {getSnapshotQueryKey} from '../sync/snapshotCache';
import {
  FRIEND_ACTIVITY_QUERY_KEY,
  FRIENDS_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  SOCIAL_QUERY_KEY,
} from '../sync/social/queryKeys';
import {tagsSnapshot} from '../sync/tags/tagsSnapshot';
import type {RealtimeEvent} from '../types/api';
import {usePlatform} from './PlatformProvider';

/** What each event makes stale. A new connection refetches all of it. */
const STALE_QUERY_KEYS: Partial<Record<RealtimeEvent['type'], QueryKey[]>> = {
  'notification.created': [NOTIFICATIONS_QUERY_KEY],
  'notification.read': [NOTIFICATIONS_QUERY_KEY],
  'friendship.changed': [
    FRIENDS_QUERY_KEY,
    SOCIAL_QUERY_KEY,
    getSnapshotQueryKey(listsSnapshot),
  ],
  'activity.created': [FRIEND_ACTIVITY_QUERY_KEY],
  'saved_places.changed': [
    getSnapshotQueryKey(savedPlacesSnapshot),
    getSnapshotQueryKey(tagsSnapshot),
    getSnapshotQueryKey(customPlacesSnapshot),
    getSnapshotQueryKey(replacedTextsSnapshot),
  ],
};

function RealtimeConnection() {
  const api = useApi();
  const {config, socket} = usePlatform();
  const {social} = useSyncEngine();
  const queryClient = useQueryClient();
  const refreshList = useRefreshList();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    const refetchQueries = createRefetchQueue(queryClient);
    return connectRealtime({
      api,
      apiUrl: config.apiUrl,
      socket,
      onConnect: () =>
        Object.values(STALE_QUERY_KEYS).flat().forEach(refetchQueries),
      onEvent: event => {
        if (event.type === 'friendship.changed') {
          // It may be a block, and a query that no screen shows is not refetched.
          social.evictUsers(new Set([event.user_id]), 'inactive');
        }
        if ('list_id' in event) {
          void refreshList(event.list_id);
        } else {
          STALE_QUERY_KEYS[event.type]?.forEach(refetchQueries);
        }
      },
    });
  }, [
    api,
    config.apiUrl,
    isForeground,
    isOnline,
    queryClient,
    refreshList,
    social,
    socket,
  ]);

  return null;
}

/** Keeps queries current while a user is signed in and the app is open and online. */
export function RealtimeProvider({children}: PropsWithChildren) {
  const {status} = useAuth();
  return (
    <>
      {status === 'signedIn' && <RealtimeConnection />}
      {children}
    </>
  );
}
