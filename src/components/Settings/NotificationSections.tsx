import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUpdateNotificationSettings} from '../../hooks/useNotificationSettings';
import {useSnapshot} from '../../hooks/useSnapshot';
import {useEntitySyncStatus} from '../../hooks/useSyncStatus';
import {
  notificationSettingsSnapshot,
  SETTINGS_KEY,
  type NotificationSettings,
} from '../../sync/reminders/reminders';
import {spacing} from '../../theme';
import {Banner, SectionLabel, SkeletonList, SwitchRow} from '../shared';
import {showStorageError} from '../Sync/showStorageError';
import {SyncMarker} from '../Sync/SyncMarker';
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
  const isSynced = useEntitySyncStatus(SETTINGS_KEY) === 'synced';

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
      {!isSynced && (
        <View style={styles.marker}>
          <SyncMarker entityId={SETTINGS_KEY} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {paddingHorizontal: spacing.gutter, paddingTop: spacing.md},
});
