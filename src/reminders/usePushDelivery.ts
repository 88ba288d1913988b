import {StackActions} from '@react-navigation/native';
import {
  focusManager,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {z} from 'zod';

import {openNotificationTarget} from '../components/Notifications/openNotificationTarget';
import {usePlatform} from '../context/PlatformProvider';
import {useApi} from '../hooks/useAuth';
import {useUnreadCount} from '../hooks/useNotifications';
import {usePushPermission} from '../hooks/usePermissions';
import {navigationRef} from '../navigation/navigationRef';
import {markNotificationRead} from '../services/notifications';
import {markRemindersRead, registerPushDevice} from '../services/reminders';
import {NOTIFICATIONS_QUERY_KEY} from '../sync/social/queryKeys';
import {zNotificationType} from '../types/api/zod.gen';
import {runAccountTask, runDeviceTask} from './deviceTasks';
import {takeNewNotifications} from './socialCheck';

const zPressData = z.object({
  type: zNotificationType,
  ref_id: z.string(),
  /** A reminder's banner has none, because the device raises it. */
  notification_id: z.string().optional(),
});

/** Registers the device once notifications are allowed. Never prompts. */
export function usePushRegistration(): void {
  const api = useApi();
  const {push} = usePlatform();
  const {permission} = usePushPermission();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => push.onToken(setToken), [push]);
  useEffect(() => {
    if (permission === 'granted') {
      void runDeviceTask(() => push.register());
    }
  }, [permission, push]);

  // As a query, it is repeated on reconnection and foregrounding until it succeeds.
  useQuery({
    queryKey: ['pushDevice', token],
    queryFn:
      token === null
        ? skipToken
        : () => registerPushDevice(api, token).then(() => true),
    staleTime: Infinity,
  });
}

/** Keeps the icon's badge, and Android's record of what the user has seen, current. */
export function useUnreadTracking(): void {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const unreadCount = useUnreadCount();
  const {push} = platform;

  useEffect(
    () =>
      push.onMessage(() =>
        queryClient.invalidateQueries({queryKey: NOTIFICATIONS_QUERY_KEY}),
      ),
    [push, queryClient],
  );
  useEffect(() => {
    function updateDevice(): void {
      if (unreadCount === undefined || !focusManager.isFocused()) {
        return;
      }
      void runDeviceTask(() => push.setBadgeCount(unreadCount));
      if (Platform.OS === 'android' && unreadCount > 0) {
        void runAccountTask(platform, account =>
          // Without a connection they stay unseen, and the next check shows them.
          takeNewNotifications(account).then(
            () => {},
            () => {},
          ),
        );
      }
    }
    updateDevice();
    // A push can change the badge while the app is in the background.
    return focusManager.subscribe(updateDevice);
  }, [platform, push, unreadCount]);
}

/** Opens a pressed notification's target and marks it read, also after a cold start. */
export function useNotificationPresses(): void {
  const api = useApi();
  const {push} = usePlatform();
  const queryClient = useQueryClient();
  const {mutate: markRead} = useMutation({
    mutationFn: ({notification_id, ref_id}: z.infer<typeof zPressData>) =>
      notification_id
        ? markNotificationRead(api, notification_id)
        : markRemindersRead(api, ref_id),
    networkMode: 'online',
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: NOTIFICATIONS_QUERY_KEY}),
  });

  useEffect(
    () =>
      push.onPress(data => {
        const target = zPressData.safeParse(data).data;
        if (target) {
          markRead(target);
          // The targets are inside the tabs, which the Paywall or a legal page can cover.
          navigationRef.dispatch(StackActions.popTo('Tabs'));
          openNotificationTarget(target);
        }
      }),
    [markRead, push],
  );
}
