import {useOperations} from '../../hooks/useSyncStatus';
import {
  SETTINGS_KEY,
  updateSettingsOperation,
  type NotificationSettings,
} from '../../sync/reminders/reminders';
import {SyncMarker} from '../Sync/SyncMarker';

/** Marks a setting's row while an operation in the outbox changes that setting. */
export function SettingSyncMarker({name}: {name: keyof NotificationSettings}) {
  const isUnsent = useOperations().some(
    ({type, payload}) =>
      type === updateSettingsOperation.type &&
      name in (payload as Partial<NotificationSettings>),
  );
  return isUnsent && <SyncMarker entityId={SETTINGS_KEY} />;
}
