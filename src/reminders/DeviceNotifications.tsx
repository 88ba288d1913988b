import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import {useApi, useAuth, useCurrentUser, useSyncEngine} from '../hooks/useAuth';
import {useNotificationSettings} from '../hooks/useNotificationSettings';
import {useGeofencingPermission} from '../hooks/usePermissions';
import {
  runAccountTask,
  runDeviceTask,
  setMountedAccount,
  stopDeviceNotifications,
} from './deviceTasks';
import {reportPendingArrivals} from './nearby';
import {NearbyReminders} from './NearbyReminders';
import {cancelReviewReminders} from './review';
import {ReviewReminders} from './ReviewReminders';
import {
  useNotificationPresses,
  usePushRegistration,
  useUnreadTracking,
} from './usePushDelivery';

/** Runs push and reminders for the signed-in user. Mount it after the navigator, which presses use. */
export function DeviceNotifications() {
  const platform = usePlatform();
  const {status} = useAuth();

  useEffect(() => {
    if (status === 'signedOut') {
      void runDeviceTask(() => stopDeviceNotifications(platform));
    }
  }, [platform, status]);

  return status === 'signedIn' ? <AccountNotifications /> : null;
}

function AccountNotifications() {
  const user = useCurrentUser();
  const api = useApi();
  const engine = useSyncEngine();

  useEffect(() => {
    setMountedAccount({user, api, engine});
    return () => setMountedAccount(null);
  }, [api, engine, user]);
  usePushRegistration();
  useUnreadTracking();
  useNotificationPresses();

  return <Reminders />;
}

function Reminders() {
  const platform = usePlatform();
  const isPro = useCurrentUser().tier === 'pro';
  const settings = useNotificationSettings();
  const {permission} = useGeofencingPermission();
  const isNearbyEnabled = isPro && settings?.nearby_enabled;
  const isReviewEnabled = isPro && settings?.review_enabled;

  useEffect(() => {
    if (!isNearbyEnabled) {
      void runDeviceTask(() => platform.geofencing.stopMonitoring());
    }
  }, [isNearbyEnabled, platform]);
  useEffect(() => {
    if (!isReviewEnabled) {
      void runDeviceTask(() => cancelReviewReminders(platform.push));
    }
  }, [isReviewEnabled, platform]);
  // As a query, it runs at launch, on reconnection and on foregrounding.
  useQuery({
    queryKey: ['pendingArrivals'],
    queryFn: () =>
      runAccountTask(platform, reportPendingArrivals).then(() => true),
    enabled: isNearbyEnabled === true,
  });

  return (
    <>
      {isNearbyEnabled && permission === 'always' && (
        <NearbyReminders radiusMeters={settings.nearby_radius_m} />
      )}
      {isReviewEnabled && (
        <ReviewReminders delayDays={settings.review_delay_days} />
      )}
    </>
  );
}
