// The system's answers, read again whenever the app returns from the system settings.
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../context/PlatformProvider';
import type {GeofencingPermission, PushPermission} from '../platform';

interface PermissionState<Permission> {
  permission: Permission | undefined;
  /** Prompts if the system still allows it, and resolves to whether the feature can work. */
  requestPermission(): Promise<boolean>;
}

const PUSH_QUERY_KEY = ['permissions', 'push'];
const GEOFENCING_QUERY_KEY = ['permissions', 'geofencing'];

export function usePushPermission(): PermissionState<PushPermission> {
  const {push} = usePlatform();
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: PUSH_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await push.register().catch(() => false);
    await queryClient.invalidateQueries({queryKey: PUSH_QUERY_KEY});
    return isGranted;
  }

  return {permission, requestPermission};
}

export function useGeofencingPermission(): PermissionState<GeofencingPermission> {
  const {t} = useTranslation();
  const {geofencing} = usePlatform();
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: GEOFENCING_QUERY_KEY,
    queryFn: () => geofencing.getPermission(),
  });

  async function requestPermission(): Promise<boolean> {
    const answer = await geofencing
      .requestPermission({
        title: t('reminders.locationRationale.title'),
        message: t('reminders.locationRationale.message'),
        continueLabel: t('location.rationale.continue'),
      })
      .catch(() => 'denied');
    await queryClient.invalidateQueries({queryKey: GEOFENCING_QUERY_KEY});
    return answer === 'always';
  }

  return {permission, requestPermission};
}
