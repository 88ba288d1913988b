import {useTranslation} from 'react-i18next';
import {useUpdateNotificationSettings} from '../../hooks/useNotificationSettings';
import {useSnapshot} from '../../hooks/useSnapshot';
import {
  notificationSettingsSnapshot,
  type NotificationSettings,
} from '../../sync/reminders/reminders';
import {Banner, SectionLabel, SkeletonList, SwitchRow} from '../shared';
import {showStorageError} from '../Sync/showStorageError';
import {PushPermissionBanner} from './PushPermissionBanner';
import {ReminderRows} from './ReminderRows';

export function NotificationSections() {
  const {t} = useTranslation();
  const {
    items: [settings],
    error,
    refresh,
  } = useSnapshot(notificationSettingsSnapshot);
  const updateSettings = useUpdateNotificationSettings();

  function changeSettings(changes: Partial<NotificationSettings>) {
    updateSettings(changes).catch(showStorageError);
  }

  if (!settings) {
    return (
      <>
        <SectionLabel isInset label={t('reminders.notifications.title')} />
        {error ? (
          <Banner
            message={error.message}
            action={{label: t('common.retry'), onPress: refresh}}
          />
        ) : (
          <SkeletonList variant="row" rowCount={4} />
        )}
      </>
    );
  }
  return (
    <>
      <PushPermissionBanner />
      <SectionLabel isInset label={t('reminders.notifications.title')} />
      <SwitchRow
        title={t('reminders.notifications.friendRequests')}
        icon="account-multiple-outline"
        value={settings.friend_requests_enabled}
        onValueChange={value =>
          changeSettings({friend_requests_enabled: value})
        }
      />
      <SwitchRow
        title={t('reminders.notifications.listInvitations')}
        icon="playlist-plus"
        value={settings.list_invitations_enabled}
        onValueChange={value =>
          changeSettings({list_invitations_enabled: value})
        }
      />
      <SectionLabel isInset label={t('reminders.title')} />
      <ReminderRows settings={settings} onChange={changeSettings} />
    </>
  );
}
