import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUpdateNotificationSettings} from '../../hooks/useNotificationSettings';
import {useSnapshot} from '../../hooks/useSnapshot';
import {
  notificationSettingsSnapshot,
  type NotificationSettings,
} from '../../sync/reminders/reminders';
import {spacing} from '../../theme';
import {
  Banner,
  SectionLabel,
  showSaveFailure,
  SkeletonList,
  SwitchRow,
} from '../shared';
import {PushPermissionBanner} from './PushPermissionBanner';
import {ReminderRows} from './ReminderRows';
import {SettingSyncMarker} from './SettingSyncMarker';

export function NotificationSections() {
  const {t} = useTranslation();
  const {
    items: [settings],
    error,
    refresh,
  } = useSnapshot(notificationSettingsSnapshot);
  const updateSettings = useUpdateNotificationSettings();

  function changeSettings(changes: Partial<NotificationSettings>) {
    updateSettings(changes).catch(showSaveFailure);
  }

  if (!settings) {
    return (
      <>
        <SectionLabel isInset label={t('reminders.notifications.title')} />
        {error ? (
          <View style={styles.failure}>
            <Banner
              isRounded
              message={error.message}
              action={{label: t('common.retry'), onPress: refresh}}
            />
          </View>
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
        context={<SettingSyncMarker name="friend_requests_enabled" />}
        icon="account-multiple-outline"
        value={settings.friend_requests_enabled}
        onValueChange={value =>
          changeSettings({friend_requests_enabled: value})
        }
      />
      <SwitchRow
        title={t('reminders.notifications.listInvitations')}
        context={<SettingSyncMarker name="list_invitations_enabled" />}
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

const styles = StyleSheet.create({
  failure: {paddingTop: spacing.xs, paddingHorizontal: spacing.gutter},
});
