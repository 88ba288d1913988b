import {useEffect} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import {useSyncEngine} from '../hooks/useAuth';
import {useActiveEntitlement} from '../hooks/useEntitlements';
import {useSyncSelector} from '../hooks/useSnapshot';
import {useOperations} from '../hooks/useSyncStatus';
import {reviewRemindersSnapshot} from '../sync/reminders/reminders';
import {savedPlacesSnapshot} from '../sync/savedPlaces/savedPlacesSnapshot';
import {runDeviceTask} from './deviceTasks';
import {scheduleReviewReminders} from './review';

/** Returns when a cancelled subscription ends, so that no banner outlasts it with the app closed. */
function useAccessEndTime(): number {
  const entitlement = useActiveEntitlement();
  return entitlement?.expires_at && !entitlement.will_renew
    ? Date.parse(entitlement.expires_at)
    : Infinity;
}

/** Synchronizes the scheduled banners with the saved places. Unmounting leaves them scheduled. */
export function ReviewReminders({delayDays}: {delayDays: number}) {
  const {push} = usePlatform();
  const engine = useSyncEngine();
  const savedPlaces = useSyncSelector(({derived}) =>
    derived.getItems(savedPlacesSnapshot),
  );
  const confirmedSavedPlaces = useSyncSelector(
    ({snapshots}) => snapshots.getSnapshot(savedPlacesSnapshot).items,
  );
  const reminders = useSyncSelector(({derived}) =>
    derived.getItems(reviewRemindersSnapshot),
  );
  const operations = useOperations();
  const accessEndTime = useAccessEndTime();

  useEffect(() => {
    void engine.snapshots.refetch(reviewRemindersSnapshot);
  }, [engine, confirmedSavedPlaces]);

  useEffect(() => {
    let isCurrent = true;
    void runDeviceTask(async () => {
      if (isCurrent) {
        await scheduleReviewReminders(push, {
          savedPlaces,
          confirmedSavedPlaces,
          operations,
          serverReminders: reminders.values(),
          delayDays,
          accessEndTime,
        });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [
    accessEndTime,
    confirmedSavedPlaces,
    delayDays,
    operations,
    push,
    reminders,
    savedPlaces,
  ]);

  return null;
}
