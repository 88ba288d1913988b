import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {usePushPermission} from '../../hooks/usePermissions';
import {Banner} from '../shared';

/** Offers notifications, on the screens where they are first useful, until they are allowed. */
export function PushPermissionBanner() {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const {permission, requestPermission} = usePushPermission();

  async function allowNotifications() {
    // Android reports "denied" before its first prompt too, so the prompt is always tried.
    if (!(await requestPermission()) && permission === 'denied') {
      await links.openSettings();
    }
  }

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="bell-outline"
      tone={permission === 'denied' ? 'warning' : 'neutral'}
      message={t('reminders.notifications.permission')}
      action={{
        label: t('reminders.notifications.allow'),
        onPress: allowNotifications,
      }}
    />
  );
}
